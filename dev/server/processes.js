const {execFile, spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const readline = require('node:readline');
const {promisify} = require('node:util');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/server');
const GO_PACKAGES = [
  './cmd/api',
  './cmd/worker',
  'github.com/johannesboyne/gofakes3/cmd/gofakes3',
];

/** Builds the API, the worker and the S3 stand-in. Go skips what is current. */
async function buildBinaries() {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  try {
    await promisify(execFile)(
      'go',
      ['build', '-o', OUTPUT_DIRECTORY + path.sep, ...GO_PACKAGES],
      {
        cwd: path.join(PROJECT_DIRECTORY, 'server'),
        // On the same file system each binary appears by an atomic rename, so
        // parallel test processes can build and run at once.
        env: {...process.env, GOTMPDIR: OUTPUT_DIRECTORY},
      },
    );
  } catch (error) {
    if (error.code === 'ENOENT') {
      throw new Error('Go is not on PATH: install Go 1.26 or later.');
    }
    throw error;
  }
}

/**
 * Starts a binary from buildBinaries and waits for its ready line.
 *
 * @param {string} name
 * @param {object} options
 * @param {string[]} [options.args]
 * @param {Object<string, string>} [options.env] Added to this process's.
 * @param {RegExp} options.readyPattern
 * @param {(name: string, line: string) => void} [options.onLog]
 * @returns {Promise<{pid: number, readyMatch: string[], stop: (signal?: string) => Promise<void>}>}
 */
async function startBinary(name, {args = [], env, readyPattern, onLog}) {
  const child = spawn(path.join(OUTPUT_DIRECTORY, name), args, {
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const closed = once(child, 'close').finally(() =>
    process.off('exit', killChild),
  );

  const readyMatch = await new Promise((resolve, reject) => {
    let startupLines = [];
    const handleLine = line => {
      onLog?.(name, line);
      startupLines?.push(line);
      const match = startupLines && readyPattern.exec(line);
      if (match) {
        startupLines = null;
        resolve(match);
      }
    };
    readline.createInterface(child.stdout).on('line', handleLine);
    readline.createInterface(child.stderr).on('line', handleLine);
    closed.then(() => {
      reject(new Error(`${name} did not start: ${startupLines?.join(' ')}`));
    }, reject);
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await closed;
  }
  return {pid: child.pid, readyMatch, stop};
}

module.exports = {PROJECT_DIRECTORY, buildBinaries, startBinary};
