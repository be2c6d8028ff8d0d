// `npm run dev`: the API, the worker, their stand-ins, Metro and the preview.
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import concurrently from 'concurrently';
import {DEFAULT_DATABASE_URL} from './server/database.js';
import {startBackend} from './server/index.js';
import {PROJECT_DIRECTORY} from './server/processes.js';

const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');
const DEFAULT_REDIS_PORT = 6379;

function readUrl(variableName, defaultUrl) {
  const url = process.env[variableName] || defaultUrl;
  if (!URL.canParse(url)) {
    throw new Error(`${variableName} must be a URL such as ${defaultUrl}`);
  }
  return url;
}

function readSettings() {
  const envPath = path.join(PROJECT_DIRECTORY, '.env');
  if (fs.existsSync(envPath)) {
    process.loadEnvFile(envPath);
  }
  const {env} = process;
  return {
    databaseUrl: readUrl('DATABASE_URL', DEFAULT_DATABASE_URL),
    redisUrl: readUrl('REDIS_URL', `redis://localhost:${DEFAULT_REDIS_PORT}`),
    apiPort: Number(env.API_PORT || 8080),
    previewPort: Number(env.PREVIEW_PORT || 5173),
    jwtSecret: env.JWT_SECRET || readOrCreateJwtSecret(),
  };
}

// The secret is kept in a file, so that a restart signs nobody out.
function readOrCreateJwtSecret() {
  const secretPath = path.join(STATE_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretPath)) {
    fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

async function isRedisListening(redisUrl) {
  const {hostname, port} = new URL(redisUrl);
  const socket = net.connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    await once(socket, 'connect', {signal: AbortSignal.timeout(3000)});
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

// Routine request lines would push the sign-in codes off the screen.
function printServerLog(name, line) {
  if (!line.includes('"level":"INFO"')) {
    console.log(`[${name}] ${line}`);
  }
}

async function startWorkerIfPossible(backend, redisUrl) {
  if (await isRedisListening(redisUrl)) {
    await backend.startWorker(redisUrl);
  } else {
    console.log(
      `The worker is off: no Redis at ${new URL(redisUrl).host}. Start it, or set REDIS_URL.`,
    );
  }
}

/** Resolves once both have exited. `concurrently` passes signals on to them. */
function runBundlers(backend) {
  const previewEnv = {
    VITE_API_BASE_URL: backend.apiBaseUrl,
    VITE_MAILBOX_URL: backend.mailbox.url,
  };
  return concurrently(
    [
      {name: 'metro', command: 'npx react-native start'},
      {name: 'preview', command: 'npx vite', env: previewEnv},
    ],
    {cwd: PROJECT_DIRECTORY, prefix: 'name'},
  ).result.catch(() => {
    // Each exit code is already printed under its name.
    process.exitCode = 1;
  });
}

async function main() {
  fs.mkdirSync(STATE_DIRECTORY, {recursive: true});
  const {redisUrl, previewPort, ...backendSettings} = readSettings();
  console.log('[api] Starting. The first build can take a few minutes.');
  const backend = await startBackend({
    ...backendSettings,
    corsOrigins: ['localhost', '127.0.0.1'].map(
      host => `http://${host}:${previewPort}`,
    ),
    photoDatabasePath: path.join(STATE_DIRECTORY, 'photos.db'),
    onMessage: ({to, code}) =>
      console.log(`[mail] Sign-in code for ${to}: ${code}`),
    onLog: printServerLog,
  });
  try {
    console.log(`[api] ${backend.apiBaseUrl}`);
    await startWorkerIfPossible(backend, redisUrl);
    await runBundlers(backend);
  } finally {
    await backend.stop();
  }
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
