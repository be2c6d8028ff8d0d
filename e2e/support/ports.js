const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5190);
const API_PORT = PREVIEW_PORT + 1;
const MAILBOX_PORT = PREVIEW_PORT + 2;

module.exports = {
  PREVIEW_PORT,
  API_PORT,
  MAILBOX_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  MAILBOX_URL: `http://127.0.0.1:${MAILBOX_PORT}`,
};
