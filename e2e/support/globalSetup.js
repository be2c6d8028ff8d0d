const {startBackend} = require('../../dev/server');
const {API_PORT, MAILBOX_PORT, PREVIEW_URL} = require('./ports');

/** Starts the Go API on a database of its own. Playwright calls the returned function at the end. */
module.exports = async function setUpBackend() {
  const backend = await startBackend({
    apiPort: API_PORT,
    mailboxPort: MAILBOX_PORT,
    corsOrigins: [PREVIEW_URL],
  });
  return backend.stop;
};
