import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';

const PORTAL_PAGE =
  '<html><body>Accept the terms to use Market Wi-Fi</body></html>';

async function forwardRequest(request, targetUrl) {
  const {method, url, headers} = request;
  const upstreamRequest = http.request(targetUrl + url, {
    method,
    headers,
    agent: false,
  });
  request.pipe(upstreamRequest);
  const [upstream] = await once(upstreamRequest, 'response');
  const {'transfer-encoding': transferEncoding, ...responseHeaders} =
    upstream.headers;
  return {
    status: upstream.statusCode,
    headers: responseHeaders,
    body: await buffer(upstream),
  };
}

/**
 * A loopback HTTP proxy to the API. `proxy.getFault(path)` chooses what happens to a request:
 * - `portal`: a captive portal answers 200 with HTML, and the API gets nothing;
 * - `reset`: the API answers, and the connection is destroyed after half of the body;
 * - `truncate`: the API answers, and half of the body arrives as if it were all of it.
 */
export async function startFaultProxy(targetUrl) {
  const server = http.createServer(async (request, response) => {
    const fault = proxy.getFault(request.url.split('?')[0]);
    if (fault === 'portal') {
      response.writeHead(200, {'Content-Type': 'text/html'}).end(PORTAL_PAGE);
      return;
    }
    const {status, headers, body} = await forwardRequest(request, targetUrl);
    const sentBody = fault ? body.subarray(0, body.length >> 1) : body;
    const {length} = fault === 'reset' ? body : sentBody;
    response.writeHead(status, {...headers, 'content-length': length});
    response.write(sentBody, () => fault === 'reset' && response.destroy());
    if (fault !== 'reset') {
      response.end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    getFault: () => null,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return proxy;
}
