import { once } from 'node:events';
import { createServer } from 'node:http';
import { connectTo } from '../../services/api';
import { createHttp } from '../../services/api/http';

let answer;
let serverUrl;
const server = createServer((request, reply) => answer(reply, request));
const json = (status, body) => (reply) =>
  reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const html = (status) => (reply) =>
  reply.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Wi-Fi</h1>');
const api = () => connectTo({ serverUrl, token: 'secret' });

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close().closeAllConnections());

test('a call carries the token, and an id stays one segment of the path', async () => {
  answer = (reply, { url, headers }) => json(200, { id: url, token: headers.authorization })(reply);
  expect(await api().getRun('../users?x')).toEqual({ id: '/runs/..%2Fusers%3Fx', token: 'Bearer secret' });
});

test.each([
  ['a page with status 200', html(200)],
  ['a page with status 401', html(401)],
  ["a proxy's error page", html(502)],
  ["someone else's JSON", json(200, { portal: true })],
])('%s counts as no answer from our server', async (_, reply) => {
  answer = reply;
  await expect(api().saveRun('run', {})).rejects.toMatchObject({ status: 0, unreachable: true });
  await expect(api().discardRun('run')).rejects.toMatchObject({ status: 0, unreachable: true });
});

test.each([
  [409, true],
  [429, false],
  [503, false],
])('our own %d is a definite answer: %s', async (status, definite) => {
  answer = json(status, { code: 'some_code', message: 'In words' });
  await expect(api().getRun('run')).rejects.toMatchObject({ status, definite, message: 'In words' });
});

test('calls wait 15 seconds, and a time-out says what happened', async () => {
  answer = () => {};
  const http = createHttp({ serverUrl });
  expect(http.defaults.timeout).toBe(15_000);
  await expect(http.get('/runs', { timeout: 20 })).rejects.toThrow('The server took too long to answer');
});
