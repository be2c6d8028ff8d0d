// The real API with local stand-ins for SMTP and S3, for `npm run dev`, tests
// and benchmarks. CommonJS, so that Node, Jest and Playwright can all load it.
const {randomBytes} = require('node:crypto');
const {
  createDatabaseIfMissing,
  dropDatabase,
  generateTestDatabaseUrl,
  resolveDatabaseUrl,
} = require('./database');
const {startMailbox} = require('./mailbox');
const {startPhotoStorage} = require('./photoStorage');
const {buildBinaries, startBinary} = require('./processes');

// Every local sign-in comes from the same IP address.
const SIGN_IN_REQUEST_LIMIT = '1000000';

/**
 * Builds and starts the backend on loopback. Ports default to free ones.
 *
 * @param {object} [options]
 * @param {string} [options.databaseUrl] Created if missing, and kept. Default:
 *   a new database that stop() drops.
 * @param {number} [options.apiPort]
 * @param {number} [options.mailboxPort]
 * @param {string[]} [options.corsOrigins]
 * @param {string} [options.jwtSecret] Default: random.
 * @param {string} [options.photoDatabasePath] Default: photos stay in memory.
 * @param {Object<string, string>} [options.env] Overrides server variables.
 * @param {(message: import('./mailbox').Message) => void} [options.onMessage]
 * @param {(name: string, line: string) => void} [options.onLog]
 */
async function startBackend(options = {}) {
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }
  try {
    return {...(await startServices(options, cleanups)), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}

async function startServices(options, cleanups) {
  const {apiPort = 0, mailboxPort = 0, corsOrigins = [], onLog} = options;
  const databaseUrl = resolveDatabaseUrl(
    options.databaseUrl ?? generateTestDatabaseUrl(),
  );
  await createDatabaseIfMissing(databaseUrl);
  if (!options.databaseUrl) {
    cleanups.push(() => dropDatabase(databaseUrl));
  }
  await buildBinaries();

  const mailbox = await startMailbox({
    httpPort: mailboxPort,
    corsOrigins,
    onMessage: options.onMessage,
  });
  cleanups.push(mailbox.stop);
  const photoStorage = await startPhotoStorage(options.photoDatabasePath);
  cleanups.push(photoStorage.stop);

  const env = {
    DATABASE_URL: databaseUrl,
    HTTP_ADDR: `127.0.0.1:${apiPort}`,
    JWT_SECRET: options.jwtSecret ?? randomBytes(32).toString('hex'),
    CORS_ORIGINS: corsOrigins.join(','),
    CODE_REQUESTS_PER_ADDRESS: SIGN_IN_REQUEST_LIMIT,
    SIGN_IN_REQUESTS_PER_IP: SIGN_IN_REQUEST_LIMIT,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(mailbox.smtpPort),
    SMTP_FROM: 'Awning <sign-in@awning.test>',
    SMTP_TLS: 'none',
    SMTP_USERNAME: '',
    ...photoStorage.env,
    ...options.env,
  };
  const startApi = () =>
    startBinary('api', {env, readyPattern: /"address":"(.+?)"/, onLog});
  let api = await startApi();
  cleanups.push(() => api.stop());
  // A restart reuses the port that the first start was given.
  env.HTTP_ADDR = api.readyMatch[1];
  const apiBaseUrl = `http://${env.HTTP_ADDR}`;

  return {
    apiBaseUrl,
    databaseUrl,
    mailbox,
    getApiPid: () => api.pid,
    killApi: () => api.stop('SIGKILL'),
    async restartApi() {
      await api.stop();
      api = await startApi();
    },
    async startWorker(redisUrl) {
      const worker = await startBinary('worker', {
        env: {...env, REDIS_URL: redisUrl},
        readyPattern: /worker started/,
        onLog,
      });
      cleanups.push(worker.stop);
    },
    /** @returns {Promise<{userId: string, token: string, currency: ?string}>} */
    async signIn(email) {
      await postJson(`${apiBaseUrl}/auth/code`, {email});
      const {code} = mailbox.getLatestMessage(email);
      const response = await postJson(`${apiBaseUrl}/auth/verify`, {
        email,
        code,
      });
      return response.json();
    },
  };
}

async function postJson(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url}: ${response.status} ${await response.text()}`);
  }
  return response;
}

module.exports = {startBackend};
