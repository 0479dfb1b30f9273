import { updateHeader } from '../indents/queries.js';
import { readProgress } from '../progress/queries.js';
import { updateRun } from '../runs/queries.js';
import { siteDay } from '../siteDays.js';
import { inDatabase, sitesPerTest, times } from './support/sharedSite.js';

const open = sitesPerTest();

const NONE = { picking: 0, picked: 0, drafts: 0, submitted: 0 };
const row = ({ id, displayName }, counts) => ({ id, displayName, ...NONE, ...counts });

async function staffedSite() {
  const site = await open();
  const picker = await site.user('picker', { username: 'ana' });
  const supervisor = await site.user('supervisor', { username: 'ben' });
  return { site, picker, supervisor, template: await site.template() };
}

test("a picker gets the ready pool and their own counts, a supervisor the team's and each person's", async () => {
  const { site, picker, supervisor, template } = await staffedSite();
  expect(await picker.get('/progress')).toEqual({ ready: 0, ...NONE });

  const [taken] = await times(4, () => site.readyIndent(supervisor));
  await supervisor.post(`/indents/${taken.id}/start`);
  await site.draftIndent(supervisor);
  await site.pickedIndent(supervisor, picker);
  const [discarded] = await times(3, () => site.draft(picker, template));
  await picker.delete(`/runs/${discarded.id}`);
  await site.submitted(picker, template);
  await site.submitted(supervisor, template);

  const own = { picking: 0, picked: 1, drafts: 2, submitted: 1 };
  expect(await picker.get('/progress')).toEqual({ ready: 3, ...own });
  expect(await supervisor.get('/progress')).toEqual({
    ...{ ready: 3, picking: 1, picked: 1, drafts: 2, submitted: 2 },
    users: [row(picker, own), row(supervisor, { picking: 1, submitted: 1 })],
  });
});

test('a deactivated user is listed only while they have work to show', async () => {
  const { site, picker, supervisor, template } = await staffedSite();
  await site.draft(picker, template);
  for (const { id } of [picker, await site.user('picker')])
    await site.admin.put(`/users/${id}`, { active: false });
  expect((await supervisor.get('/progress')).users).toEqual([row(picker, { drafts: 1 }), row(supervisor)]);
});

test("finished work counts on the site's day, and open work whatever its age", async () => {
  const { site, picker, supervisor, template } = await staffedSite();
  const indent = await site.pickedIndent(supervisor, picker);
  const [submitted, draft] = [await site.submitted(picker, template), await site.draft(picker, template)];

  const oneInTheMorningInKolkata = '2026-01-05T19:30:00.000Z';
  const counts = await inDatabase(site, async ({ db }) => {
    await updateHeader(db, { ...indent, pickedAt: oneInTheMorningInKolkata });
    await updateRun(db, submitted.id, { submittedAt: oneInTheMorningInKolkata });
    await updateRun(db, draft.id, { updatedAt: '2020-01-01T00:00:00.000Z' });
    const at = (now, timeZone) => readProgress({ db, user: picker, now }, timeZone);
    return [
      await at('2026-01-06T18:29:00.000Z', 'Asia/Kolkata'),
      await at('2026-01-06T18:30:00.000Z', 'Asia/Kolkata'),
      await at('2026-01-06T06:00:00.000Z', 'UTC'),
    ];
  });
  expect(counts).toMatchObject([1, 0, 0].map((done) => ({ picked: done, submitted: done, drafts: 1 })));
});

test.each([
  ['Europe/London', '2026-03-29', '2026-03-29T00:00:00.000Z', '2026-03-29T23:00:00.000Z'],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z', '2026-09-07T03:00:00.000Z'],
  ['Pacific/Auckland', '2026-12-31', '2026-12-30T11:00:00.000Z', '2026-12-31T11:00:00.000Z'],
])('a day in %s on %s follows its clocks', (timeZone, date, start, end) => {
  expect(siteDay(date, timeZone)).toEqual({ start, end });
});
