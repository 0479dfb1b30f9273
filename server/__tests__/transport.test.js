import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { secureTransport } from '../http/transport.js';
import { caller } from './support/caller.js';
import { startServer } from './support/serverProcess.js';
import { sharedSite } from './support/sharedSite.js';
import { withBareApp } from './support/withBareApp.js';

const site = sharedSite();

test.each(['/health', '/runs', '/users', '/nowhere'])(
  'the reply to %s is never stored or sniffed',
  async (path) => {
    const { headers } = await site.picker.send('GET', path);
    expect([headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
      'no-store',
      'nosniff',
    ]);
  },
);

test.each([
  ['HTTPS through it', 200, '192.0.2.1', 'https'],
  ['plain HTTP through it', 403, '192.0.2.1', 'http'],
  ['a request that goes round it', 403, '192.0.2.50', 'https'],
  ['a check from the same machine', 200, '127.0.0.1', 'http'],
])('behind a proxy, %s gets %i', async (_, status, peer, protocol) => {
  const proxies = ['192.0.2.1'];
  function arrange(app) {
    secureTransport(app, { proxies });
    app.server.on('connection', (socket) => Object.defineProperty(socket, 'remoteAddress', { value: peer }));
  }
  const headers = { 'x-forwarded-for': '192.0.2.99', 'x-forwarded-proto': protocol };
  const reply = await withBareApp({ options: { trustProxy: proxies }, arrange }, (url) =>
    caller(url).send('GET', '/', undefined, headers),
  );
  expect(reply.status).toBe(status);
});

test('with its own certificate the server speaks HTTPS, and tells browsers to keep to it', async () => {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => join(site.dataDir, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'pipe' });

  const server = await startServer({ ...site.storage.env, TLS_CERT, TLS_KEY });
  const [reply] = await once(
    get(`${server.url}/health`, { ca: readFileSync(TLS_CERT), agent: false }),
    'response',
  );
  reply.resume();
  expect(await server.stop()).toBe(0);
  expect([reply.statusCode, reply.headers['strict-transport-security']]).toEqual([200, 'max-age=15552000']);
});
