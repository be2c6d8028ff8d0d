const {once} = require('node:events');
const http = require('node:http');
const {simpleParser} = require('mailparser');
const {SMTPServer} = require('smtp-server');

/**
 * @typedef {object} Message
 * @property {string} to
 * @property {string} code
 * @property {string} subject
 * @property {string} text
 * @property {string} html
 * @property {string} receivedAt
 */

async function listenOnLoopback(server, port) {
  server.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server.address().port;
}

/**
 * Starts an SMTP sink that delivers nothing, and an HTTP endpoint that returns
 * the latest message: `GET /` or `GET /?to=address`, or null if there is none.
 *
 * @param {object} options
 * @param {number} options.httpPort
 * @param {string[]} options.corsOrigins The pages that may read the endpoint.
 * @param {(message: Message) => void} [options.onMessage]
 */
async function startMailbox({httpPort, corsOrigins, onMessage}) {
  const messages = [];

  /** @returns {Message | undefined} */
  function getLatestMessage(recipient) {
    const address = recipient?.trim().toLowerCase();
    return messages.findLast(message => !address || message.to === address);
  }

  async function storeMessage(stream, session) {
    const {subject, text, html} = await simpleParser(stream);
    const message = {
      to: session.envelope.rcptTo[0].address,
      code: /\d{6}/.exec(text)?.[0],
      subject,
      text,
      html,
      receivedAt: new Date().toISOString(),
    };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  // Without a listener, a connection reset by a killed API would be thrown.
  smtpServer.on('error', () => {});

  const httpServer = http.createServer((request, response) => {
    const {searchParams} = new URL(request.url, 'http://127.0.0.1');
    const message = getLatestMessage(searchParams.get('to'));
    if (corsOrigins.includes(request.headers.origin)) {
      response.setHeader('Access-Control-Allow-Origin', request.headers.origin);
    }
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Cache-Control': 'no-store',
    });
    response.end(JSON.stringify(message ?? null));
  });

  const url = `http://127.0.0.1:${await listenOnLoopback(httpServer, httpPort)}`;
  const smtpPort = await listenOnLoopback(smtpServer.server, 0);

  async function stop() {
    httpServer.closeAllConnections();
    await new Promise(resolve => httpServer.close(resolve));
    await new Promise(resolve => smtpServer.close(resolve));
  }
  return {url, smtpPort, getLatestMessage, stop};
}

module.exports = {startMailbox};
