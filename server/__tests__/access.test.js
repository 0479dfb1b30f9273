import { withDatabase } from '../database/open.js';
import { guardRoutes } from '../http/access.js';
import { readStorage } from '../settings.js';
import { caller } from './support/caller.js';
import { sharedSite } from './support/sharedSite.js';
import { withBareApp } from './support/withBareApp.js';

const site = sharedSite();

const ROLES = ['picker', 'supervisor', 'admin'];
const ANYONE = ['nobody', ...ROLES];
const FLOOR = ['picker', 'supervisor'];
const OFFICE = ['supervisor', 'admin'];

const WHO_GETS_IN = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'POST /auth/login': ANYONE,
  'GET /auth/me': ROLES,
  'POST /auth/logout': ROLES,
  'GET /users': OFFICE,
  'POST /users': ['admin'],
  'GET /users/{id}': ['admin'],
  'PUT /users/{id}': ['admin'],
  'GET /items': OFFICE,
  'POST /items': ['admin'],
  'GET /items/{id}': ['admin'],
  'PUT /items/{id}': ['admin'],
  'GET /locations': OFFICE,
  'POST /locations': ['admin'],
  'GET /locations/{id}': ['admin'],
  'PUT /locations/{id}': ['admin'],
  'GET /templates': ROLES,
  'GET /templates/{id}/versions/{version}': ROLES,
  'POST /templates': ['admin'],
  'PUT /templates/{id}': ['admin'],
  'GET /runs': FLOOR,
  'POST /runs': FLOOR,
  'GET /runs/{id}': FLOOR,
  'PUT /runs/{id}': FLOOR,
  'DELETE /runs/{id}': FLOOR,
  'POST /runs/{id}/review': FLOOR,
  'POST /runs/{id}/submit': FLOOR,
  'GET /indents': FLOOR,
  'POST /indents': ['supervisor'],
  'GET /indents/{id}': FLOOR,
  'PUT /indents/{id}': ['supervisor'],
  'POST /indents/{id}/release': ['supervisor'],
  'POST /indents/{id}/cancel': ['supervisor'],
  'POST /indents/{id}/assign': ['supervisor'],
  'POST /indents/{id}/start': FLOOR,
  'PUT /indents/{id}/lines/{lineId}': FLOOR,
  'POST /indents/{id}/complete': FLOOR,
  'GET /search': FLOOR,
  'GET /progress': FLOOR,
};

test('the table has a row for every route that the server describes, and no other', async () => {
  const { paths } = await site.nobody.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(described.sort()).toEqual(Object.keys(WHO_GETS_IN).sort());
});

// No body is sent and no such record exists, so this also shows that sign-in and role are checked first.
test.each(Object.entries(WHO_GETS_IN))('%s lets in %j and nobody else', async (name, allowed) => {
  const [method, path] = name.replace(/{\w+}/g, '1').split(' ');
  const outcomes = [];
  for (const who of ANYONE) {
    const user = path === '/auth/logout' && who !== 'nobody' ? await site.user(who) : site[who];
    const { status } = await user.send(method, path);
    outcomes.push([401, 403, 500].includes(status) ? status : 'in');
  }
  expect(outcomes).toEqual(
    ANYONE.map((who) => (allowed.includes(who) ? 'in' : who === 'nobody' ? 401 : 403)),
  );
});

test('a route that declares nothing refuses everyone', async () => {
  const askAsEach = (url) => Promise.all(ANYONE.map((who) => caller(url, site[who].token).send('GET', '/')));
  const replies = await withDatabase(readStorage(site.env), (database) =>
    withBareApp({ arrange: (app) => guardRoutes(app, database) }, askAsEach),
  );
  expect(replies.map(({ status }) => status)).toEqual([401, 403, 403, 403]);
});
