// Builds the Android and iOS release bundles, compiles them to Hermes bytecode,
// and fails if one contains development or test code.
import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const APP_SOURCE_PATTERN = /^(index\.js$|app\.json$|package\.json$|src\/)/;
const TEST_FILE_PATTERN = /\.(test|spec)\.|(^|\/)__(tests|mocks)__\//;

function resolvePackageFile(packageName, ...segments) {
  const require = createRequire(import.meta.url);
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function runCommand(executablePath, commandArguments) {
  return promisify(execFile)(executablePath, commandArguments, {
    cwd: PROJECT_ROOT,
  });
}

async function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundles', platform);
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return {bundlePath, sourceMapPath};
}

async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    'hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

/** Lists the bundled files outside node_modules, relative to the project root. */
function listProjectSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return (
    sources
      // Metro's generated modules, such as __prelude__, have no path.
      .filter(source => path.isAbsolute(source))
      .map(source => path.relative(PROJECT_ROOT, source))
      .filter(source => !source.startsWith('node_modules/'))
  );
}

function validateProjectSources(platform, sources) {
  if (!sources.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js`);
  }
  const forbiddenSources = sources.filter(
    source =>
      !APP_SOURCE_PATTERN.test(source) || TEST_FILE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development or test files: ${forbiddenSources.join(', ')}`,
    );
  }
}

async function checkBundle(platform) {
  const {bundlePath, sourceMapPath} = await buildBundle(platform);
  const sources = listProjectSources(sourceMapPath);
  validateProjectSources(platform, sources);

  const sizeMegabytes = statSync(await compileBytecode(bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${sources.length} app files, no development or test code, ${sizeMegabytes.toFixed(1)} MB of bytecode`,
  );
}

await Promise.all(['android', 'ios'].map(checkBundle));
