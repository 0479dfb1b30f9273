import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { COMPLETE, PASSWORD, QUESTIONS, uniqueName } from './support/samples.js';
import { sharedSite } from './support/sharedSite.js';

const site = sharedSite();

const AWKWARD = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, -(2 ** 53), 1e300, [], [[]], [null], {}, { a: {} }],
  ...['', ' ', '5', '\0', '\ud800', '\u{10ffff}', '%', "'; --", '__proto__', 'constructor', '9999-99-99'],
  ...['1000-01-01', '2999-12-31', 'ﷺ'.repeat(64), '한'.repeat(500), 'x'.repeat(3000)],
  Array.from({ length: 250 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(' '),
];
const awkward = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2 }),
);
const inUrl = (value) =>
  encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed());

/** Every place in a body, as a list of keys, the body itself included. */
const placesIn = (value) => [
  [],
  ...Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) =>
    placesIn(inner).map((place) => [key, ...place]),
  ),
];

function replacedAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replacedAt(value[key], rest, replacement) });
}

let routes;

/** A request that is good for each route, so that one bad part at a time gets as deep as it can. */
beforeAll(async () => {
  const { supervisor, checklist } = site;
  const draft = await site.draftIndent(supervisor);
  const picking = await supervisor.post(`/indents/${(await site.readyIndent(supervisor)).id}/start`);
  const [{ itemId, locationCode }] = draft.lines;
  const ids = {
    users: site.otherPicker.id,
    items: (await site.item()).id,
    locations: (await site.admin.post('/locations', { code: 'SPARE', zone: 'Main' })).id,
    templates: checklist.id,
    runs: (await site.draft(supervisor, checklist)).id,
    indents: draft.id,
  };
  const bodies = {
    auth: () => ({ username: site.picker.username, password: PASSWORD }),
    users: () => ({ username: uniqueName('user'), displayName: 'Ana', role: 'picker', password: PASSWORD }),
    items: () => ({ code: uniqueName('SKU'), description: 'Pin', unit: 'box', active: true }),
    locations: () => ({ code: uniqueName('BIN'), zone: 'Main' }),
    templates: () => ({ name: 'Check', version: 1, questions: QUESTIONS.slice(1, 3) }),
    runs: () => ({
      id: randomUUID(),
      templateId: checklist.id,
      templateVersion: 1,
      indentId: picking.id,
      answers: COMPLETE,
      revision: 1,
    }),
    indents: () => ({
      ...{
        number: uniqueName('IND'),
        destination: 'Dock',
        priority: 'low',
        checklistTemplateId: checklist.id,
      },
      ...{ assigneeId: supervisor.id, pickedQty: 1, short: true, shortReason: 'Torn' },
      lines: [{ itemId, locationCode, requestedQty: 1 }],
    }),
  };

  const { paths } = await site.nobody.get('/openapi.json');
  routes = Object.entries(paths)
    .filter(([path]) => path !== '/auth/logout')
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { parameters = [], description = '', requestBody }]) => {
        const subject = path.split('/')[1];
        const id = path.includes('lines') ? picking.id : ids[subject];
        const good = { id, version: 1, lineId: picking.lines[0].id };
        const names = parameters.map(({ name }) => name);
        function pathWith(change) {
          const filled = path.replace(/{(\w+)}/g, (_, name) => inUrl({ ...good, ...change }[name]));
          const query = Object.entries({ q: 'ab', ...change }).map(
            ([name, value]) => `${name}=${inUrl(value)}`,
          );
          return `${filled}?${query.join('&')}`;
        }
        const user = description.includes('admin') ? site.admin : supervisor;
        const send = (body, change) => user.send(method.toUpperCase(), pathWith(change), body);
        return { name: `${method} ${path}`, method, names, send, body: requestBody && bodies[subject] };
      }),
    );
});

function expectNoFault(route, { status, body }) {
  const isSound = status < 400 || (status < 500 && typeof body.code === 'string' && body.message.length > 0);
  expect({ route: route.name, status, isSound }).toEqual({ route: route.name, status, isSound: true });
}

// Each of these sends about 2,000 requests.
const SWEEP_LIMIT_MS = 180_000;

test(
  'no value anywhere in a body is a fault of the server',
  async () => {
    const isSound = (route) =>
      fc.asyncProperty(fc.constantFrom(...placesIn(route.body())), awkward, async (place, value) =>
        expectNoFault(route, await route.send(JSON.stringify(replacedAt(route.body(), place, value)))),
      );
    await Promise.all(
      routes.filter(({ body }) => body).map((route) => fc.assert(isSound(route), { seed: 6, numRuns: 100 })),
    );
  },
  SWEEP_LIMIT_MS,
);

test(
  'no value in a path or a query is a fault of the server',
  async () => {
    for (const route of routes) {
      for (const name of route.names) {
        const replies = await Promise.all(
          AWKWARD.map((value) => route.send(route.body?.(), { [name]: value })),
        );
        for (const reply of replies) expectNoFault(route, reply);
      }
    }
  },
  SWEEP_LIMIT_MS,
);

test.each([
  ['cut short', '{"answers": {', 400],
  ['not JSON', '<html>', 400],
  ['aimed at the prototype', '{"__proto__": {"role": "admin"}}', 400],
  ['over 2 MiB', JSON.stringify({ padding: 'x'.repeat(2 * 1024 * 1024) }), 413],
])('a body that is %s is refused by every route that writes', async (_, body, status) => {
  for (const route of routes.filter(({ method }) => method !== 'get')) {
    const reply = await route.send(body);
    expect([route.name, reply.status, reply.body.code]).toEqual([
      route.name,
      status,
      status === 413 ? 'too_large' : 'bad_request',
    ]);
  }
});

test.each([
  ['nested 200,000 deep', '['.repeat(200_000) + ']'.repeat(200_000)],
  ['a number too large to hold', '1e999'],
])('an answer that is %s is refused', async (_, value) => {
  const reply = await site.picker.put('/runs/1', `{"revision": 1, "answers": {"charge": ${value}}}`, 400);
  expect(reply.code).toBe('bad_request');
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/runs/%E0%A4%A', 400, 'bad_request'],
  ['/runs/a%00b', 400, 'bad_request'],
])('%s is refused in the usual form', async (path, status, code) => {
  expect(await site.picker.get(path, status)).toEqual({ code, message: expect.any(String) });
});
