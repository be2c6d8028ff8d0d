const {startBinary} = require('./processes');

const BUCKET = 'awning-photos';

/**
 * Starts gofakes3, and returns the S3_* variables that point at it.
 *
 * @param {string} [databasePath] The file for the photos. Default: in memory.
 */
async function startPhotoStorage(databasePath) {
  const backendArgs = databasePath
    ? ['-backend', 'bolt', '-bolt.db', databasePath]
    : ['-backend', 'memory'];
  const {readyMatch, stop} = await startBinary('gofakes3', {
    args: [...backendArgs, '-host', '127.0.0.1:0', '-initialbucket', BUCKET],
    readyPattern: /using port: (\d+)/,
  });
  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${readyMatch[1]}`,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: 'development',
    S3_SECRET_ACCESS_KEY: 'development',
  };
  return {env, stop};
}

module.exports = {startPhotoStorage};
