import { updateRun } from '../runs/queries.js';
import { idsOf, inDatabase, sharedSite } from './support/sharedSite.js';

const site = sharedSite({ SITE_TIMEZONE: 'Asia/Kolkata' });

const runs = {};
let otherChecklist;
let indent;

beforeAll(async () => {
  const { picker, otherPicker, checklist } = site;
  otherChecklist = await site.template();
  indent = await site.readyIndent(site.supervisor);
  const linked = { indentId: indent.id };

  // Kolkata is five and a half hours ahead, so its 6 January starts at 18:30 UTC on the 5th.
  const history = {
    lastOfThe5th: ['2026-01-05T18:29:59.999Z', await site.submitted(picker, checklist)],
    firstOfThe6th: [
      '2026-01-05T18:30:00.000Z',
      await site.submitted(otherPicker, checklist, undefined, linked),
    ],
    oldDraft: ['2026-01-06T05:00:00.000Z', await site.draft(picker, checklist, { charge: 4 }, linked)],
    lastOfThe6th: ['2026-01-06T18:29:59.999Z', await site.submitted(picker, otherChecklist)],
    firstOfThe7th: ['2026-01-06T18:30:00.000Z', await site.submitted(picker, checklist)],
    othersDraft: ['2026-01-08T05:00:00.000Z', await site.draft(otherPicker, otherChecklist)],
  };
  await inDatabase(site, async ({ db }) => {
    for (const [name, [time, { id, submittedAt }]] of Object.entries(history)) {
      await updateRun(db, id, { updatedAt: time, submittedAt: submittedAt && time });
      runs[id] = name;
    }
  });
});

const listed = async (user, query) => (await user.all(`/runs?limit=2&${query}`)).map(({ id }) => runs[id]);

test("a supervisor gets everyone's, latest change first, drafts among the submitted", async () => {
  expect(await listed(site.supervisor, '')).toEqual(Object.values(runs).reverse());
});

test("a picker gets their own, and may not ask for another's", async () => {
  expect(await listed(site.otherPicker, '')).toEqual(['othersDraft', 'firstOfThe6th']);
  await site.otherPicker.get(`/runs?userId=${site.picker.id}`, 403);
});

test('listed runs are whole', async () => {
  const { items } = await site.picker.get(`/runs?status=draft&userId=${site.picker.id}`);
  expect(items).toEqual([await site.picker.get(`/runs/${items[0].id}`)]);
  expect(items[0]).toMatchObject({ answers: { charge: 4 }, indentNumber: indent.number });
});

test('filters narrow the list, alone and together', async () => {
  const find = (query) => listed(site.supervisor, query);
  expect(await find('status=draft')).toEqual(['othersDraft', 'oldDraft']);
  expect(await find(`userId=${site.supervisor.id}`)).toEqual([]);
  expect(await find(`templateId=${otherChecklist.id}`)).toEqual(['othersDraft', 'lastOfThe6th']);
  expect(await find(`indentId=${indent.id}`)).toEqual(['oldDraft', 'firstOfThe6th']);
  expect(await find(`indentId=${indent.id}&userId=${site.picker.id}`)).toEqual(['oldDraft']);
  expect(await find(`status=submitted&templateId=${site.checklist.id}&userId=${site.picker.id}`)).toEqual([
    'firstOfThe7th',
    'lastOfThe5th',
  ]);
});

test.each([
  ['from=2026-01-06&to=2026-01-06', ['lastOfThe6th', 'firstOfThe6th']],
  ['from=2026-01-07', ['firstOfThe7th']],
  ['to=2026-01-06', ['lastOfThe6th', 'firstOfThe6th', 'lastOfThe5th']],
  ['from=2026-01-07&to=2026-01-06', []],
  ['from=2026-01-01&status=draft', []],
])("%s goes by the site's days of submission", async (query, expected) => {
  expect(await listed(site.supervisor, query)).toEqual(expected);
});

test.each(['from=2026-02-30', 'to=06/01/2026', 'status=discarded', 'cursor=x'])(
  '%s is refused',
  async (query) => {
    expect((await site.supervisor.get(`/runs?${query}`, 400)).code).toBe('bad_request');
  },
);

test('runs changed at the same instant are each listed once across pages', async () => {
  const user = await site.user('picker');
  const made = [];
  for (const make of ['draft', 'submitted', 'draft', 'submitted', 'submitted']) {
    made.push(await site[make](user, site.checklist));
  }
  await inDatabase(site, async ({ db, now }) => {
    for (const { id, submittedAt } of made)
      await updateRun(db, id, { updatedAt: now, submittedAt: submittedAt && now });
  });
  expect(idsOf(await user.all('/runs?limit=1')).sort()).toEqual(idsOf(made).sort());
});
