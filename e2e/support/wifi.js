import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

const LOGIN_PAGE = '/wifi-login';
const loginPage = (reply) =>
  reply.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>');

const TROUBLES = {
  'answers 200 with HTML': loginPage,
  redirects: (reply) => reply.writeHead(302, { location: LOGIN_PAGE }).end(),
  hangs() {},
};

export const PORTAL_TROUBLES = Object.keys(TROUBLES);

/**
 * A network between a handheld and the site, on loopback. `trouble` is one of PORTAL_TROUBLES or null. After
 * `loseReplyTo`, the first matching request arrives, and from then on nothing passes until `dead` is cleared.
 */
export async function openWifi(site) {
  const wifi = { trouble: null, dead: false, seen: [] };
  let doomed = null;

  const server = createServer((request, reply) => {
    const line = `${request.method} ${request.url}`;
    wifi.seen.push(line);
    if (request.url === LOGIN_PAGE) return loginPage(reply);
    if (wifi.trouble) return TROUBLES[wifi.trouble](reply);
    if (wifi.dead) return reply.destroy();

    const isDoomed = doomed?.test(line);
    if (isDoomed) [doomed, wifi.dead] = [null, true];
    const { method, headers } = request;
    const onward = forward(site.url + request.url, { method, headers }, (answer) =>
      isDoomed ? reply.destroy() : answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward.on('error', () => reply.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(wifi, {
    url: `http://127.0.0.1:${server.address().port}`,
    loseReplyTo: (pattern) => (doomed = pattern),
    close: () => server.close().closeAllConnections(),
  });
}
