import { COMPLETE } from './support/samples.js';
import { sharedSite } from './support/sharedSite.js';

const site = sharedSite();

const draft = (answers) => site.draft(site.picker, site.checklist, answers);
const review = ({ id, revision }, status) => site.picker.post(`/runs/${id}/review`, { revision }, status);
const submit = ({ id, revision }, status) => site.picker.post(`/runs/${id}/submit`, { revision }, status);
const save = ({ id, revision }, answers, status) =>
  site.picker.put(`/runs/${id}`, { answers, revision }, status);

test('review marks even an incomplete draft, and moves its time but not its revision', async () => {
  const run = await draft({});
  const reviewed = await review(run);
  expect(reviewed).toEqual({ ...run, reviewedAt: expect.any(String), updatedAt: reviewed.reviewedAt });
});

test('review and submit name the revision that was shown', async () => {
  const shown = await draft({});
  const run = await review(await save(shown, COMPLETE));
  expect(await review(shown, 409)).toMatchObject({ code: 'stale', run });
  expect(await submit(shown, 409)).toMatchObject({ code: 'stale', run });
  await site.picker.post(`/runs/${run.id}/submit`, { revision: run.revision, epoch: 'other' }, 409);
});

test('a complete draft is not submitted unreviewed, and no field in a body reviews it', async () => {
  const { id } = await draft({});
  const reviewedAt = new Date().toISOString();
  await site.picker.put(`/runs/${id}`, { answers: COMPLETE, revision: 1, reviewedAt, status: 'submitted' });
  expect(await site.picker.post(`/runs/${id}/submit`, { reviewedAt }, 422)).toMatchObject({
    code: 'not_submittable',
    missing: [],
    invalid: [],
    reviewed: false,
  });
});

test('any change after review, even one undone, needs a new review; a save that changes nothing does not', async () => {
  const reviewed = await review(await draft(COMPLETE));
  expect(await save(reviewed, COMPLETE)).toEqual(reviewed);
  const undone = await save(await save(reviewed, { ...COMPLETE, charge: 1 }), COMPLETE);
  expect((await submit(undone, 422)).reviewed).toBe(false);
  expect((await submit(await review(undone))).status).toBe('submitted');
});

test.each([
  ['nothing answered', {}, ['brakes', 'charge', 'truck'], []],
  ['a required answer of spaces', { ...COMPLETE, truck: '  ' }, ['truck'], []],
  ['a number out of range', { ...COMPLETE, charge: 101 }, ['charge'], ['charge']],
  [
    'answers of the wrong type',
    { ...COMPLETE, charge: '5', brakes: 'yes' },
    ['brakes', 'charge'],
    ['brakes', 'charge'],
  ],
  ['a choice that is no option', { ...COMPLETE, truck: 'FL-09' }, ['truck'], ['truck']],
  ['an optional text that is too long', { ...COMPLETE, remarks: 'x'.repeat(501) }, [], ['remarks']],
])('%s blocks submit, which names the questions and loses nothing', async (_, answers, missing, invalid) => {
  const run = await review(await draft(answers));
  expect(await submit(run, 422)).toMatchObject({ missing, invalid, reviewed: true });
  expect(await site.picker.get(`/runs/${run.id}`)).toEqual(run);
});

test('No and 0 are answers, and submit needs no body', async () => {
  const run = await review(await draft({ ...COMPLETE, brakes: false, charge: 0 }));
  const submitted = await site.picker.post(`/runs/${run.id}/submit`, '');
  const { submittedAt } = submitted;
  expect(submittedAt >= run.reviewedAt).toBe(true);
  expect(submitted).toEqual({ ...run, status: 'submitted', submittedAt, updatedAt: submittedAt });
});

test('a submitted run never changes: repeats succeed, and anything else is refused with the run', async () => {
  const run = await site.submitted(site.picker, site.checklist);
  expect(await submit(run)).toEqual(run);
  expect(await save(run, COMPLETE)).toEqual(run);
  expect((await submit({ ...run, revision: 2 }, 409)).code).toBe('stale');

  const refusals = [
    await save({ ...run, revision: 2 }, {}, 409),
    await review(run, 409),
    await site.picker.delete(`/runs/${run.id}`, 409),
  ];
  expect(refusals).toMatchObject(Array(3).fill({ code: 'already_submitted', run }));
});
