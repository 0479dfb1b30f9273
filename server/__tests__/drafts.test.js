import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { sharedSite } from './support/sharedSite.js';

const site = sharedSite();

const draft = (answers, fields) => site.draft(site.picker, site.checklist, answers, fields);
const save = ({ id, revision }, fields, status) =>
  site.picker.put(`/runs/${id}`, { revision, ...fields }, status);
const creation = (fields) => ({
  id: randomUUID(),
  templateId: site.checklist.id,
  templateVersion: 1,
  ...fields,
});

describe('creating a draft', () => {
  test('gives the whole run, and ignores the fields that the server owns', async () => {
    const owned = { status: 'submitted', userId: site.otherPicker.id, reviewedAt: '2020', revision: 9 };
    const sent = creation(owned);
    const run = await site.picker.post('/runs', sent, 201);
    expect(run).toEqual({
      ...creation({ id: sent.id }),
      templateName: site.checklist.name,
      questionCount: 4,
      indentId: null,
      indentNumber: null,
      userId: site.picker.id,
      userDisplayName: site.picker.displayName,
      status: 'draft',
      answers: {},
      revision: 1,
      epoch: expect.any(String),
      reviewedAt: null,
      submittedAt: null,
      updatedAt: expect.stringMatching(/Z$/),
    });
    expect(await site.picker.get(`/runs/${run.id}`)).toEqual(run);
  });

  test('again gives its owner the stored run unchanged, and anyone else a refusal', async () => {
    const run = await draft({ charge: 1 });
    const repeat = creation({ id: run.id, answers: { charge: 2 } });
    expect(await site.picker.post('/runs', repeat, 200)).toEqual(run);
    await site.supervisor.post('/runs', repeat, 403);
  });

  test.each([
    [{ id: 'not-a-uuid' }, 400],
    [{ templateVersion: '1' }, 400],
    [{ templateId: 'unknown' }, 422],
    [{ templateVersion: 2 }, 422],
    [{ indentId: 'unknown' }, 422],
    [{ answers: { unasked: true } }, 422],
  ])('with %j is refused with %i', async (fields, status) => {
    expect((await site.picker.send('POST', '/runs', creation(fields))).status).toBe(status);
  });
});

describe('saving', () => {
  test('replaces the answers and raises the revision by one', async () => {
    const saved = await save(await draft({ charge: 5, brakes: true }), { answers: { brakes: false } });
    expect([saved.answers, saved.revision]).toEqual([{ brakes: false }, 2]);
    expect(await site.picker.get(`/runs/${saved.id}`)).toEqual(saved);
  });

  test('the same answers in another order changes nothing, whatever the revision', async () => {
    const run = await draft({ charge: 5, brakes: true });
    expect(await save(run, { answers: { brakes: true, charge: 5 }, revision: 40, epoch: 'other' })).toEqual(
      run,
    );
  });

  test.each([{ revision: 2 }, { epoch: 'other' }])('with %j is stale, and carries the run', async (named) => {
    const run = await draft({ charge: 5 });
    expect(await save(run, { answers: {}, ...named }, 409)).toEqual({
      code: 'stale',
      message: expect.any(String),
      run,
    });
  });

  test('keeps invalid, blank and mistyped answers as they are, and refuses an unasked one', async () => {
    const answers = { charge: '5', truck: ' FL-09 ', brakes: 1, remarks: '  ' };
    const saved = await save(await draft(), { answers });
    expect(saved.answers).toEqual(answers);
    await save(saved, { answers: { unasked: true } }, 422);
  });

  test('keeps any text and any number exactly', async () => {
    const codeUnits = fc
      .array(fc.integer({ min: 1, max: 0xffff }))
      .map((units) => String.fromCharCode(...units));
    const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
    const awkward = [
      '',
      '<b>x</b>',
      "'; --",
      '\\u0000',
      '\ud83d',
      '\u2028"\\\n',
      '😀'.repeat(2000),
      0,
      false,
    ];
    let run = await draft();
    const roundTrips = fc.asyncProperty(fc.oneof(codeUnits, number), async (remarks) => {
      run = await save(run, { answers: { remarks } });
      expect((await site.picker.get(`/runs/${run.id}`)).answers).toEqual({ remarks });
    });
    await fc.assert(roundTrips, { seed: 1, numRuns: 60, examples: awkward.map((value) => [value]) });
  });

  test.each([[null], [[]], [{}]])('refuses %j as an answer', async (charge) => {
    expect((await save(await draft(), { answers: { charge } }, 400)).code).toBe('bad_request');
  });

  test('refuses an answer that is too long, or holds a NUL, in words for a picker', async () => {
    const run = await draft();
    expect(await save(run, { answers: { remarks: 'x'.repeat(2001) } }, 400)).toMatchObject({
      field: 'remarks',
      message: 'An answer is too long. Use 2000 characters or fewer.',
    });
    for (const remarks of ['a\0b', '\\\0']) {
      expect((await save(run, { answers: { remarks } }, 400)).message).toMatch(/type it again/);
    }
  });

  test("works for question ids that are also an object's own vocabulary", async () => {
    const ids = ['constructor', 'toString', 'toJSON', 'length', '0'];
    const questions = ids.map((id) => ({ id, text: id, type: 'text', required: true }));
    const template = await site.template({ questions });
    const { id } = await site.draft(site.picker, template);
    expect((await site.picker.post(`/runs/${id}/submit`, {}, 422)).missing).toEqual(ids);
    const answers = Object.fromEntries(ids.map((name) => [name, 'yes']));
    expect((await site.submitted(site.picker, template, answers)).answers).toEqual(answers);
  });
});

describe('linking an indent', () => {
  test('takes any released one, stays when left out, and is undone by null', async () => {
    const { id: indentId, number } = await site.readyIndent(site.supervisor);
    await site.otherPicker.post(`/indents/${indentId}/start`);
    const linked = await save(await draft(), { answers: {}, indentId });
    expect(linked).toMatchObject({ indentId, indentNumber: number, revision: 2 });
    const kept = await save(linked, { answers: { charge: 1 } });
    expect(kept).toMatchObject({ indentId, indentNumber: number });
    const unlinked = await save(kept, { answers: kept.answers, indentId: null });
    expect(unlinked).toMatchObject({ indentId: null, indentNumber: null, revision: 4 });
    expect(await site.picker.get(`/runs/${unlinked.id}`)).toEqual(unlinked);
  });

  test('refuses one that was never released', async () => {
    const { id: indentId } = await site.draftIndent(site.supervisor);
    expect((await save(await draft(), { answers: {}, indentId }, 422)).field).toBe('indentId');
  });
});

test('a supervisor may read any run, but only its owner writes it', async () => {
  const run = await draft();
  const path = `/runs/${run.id}`;
  expect(await site.supervisor.get(path)).toEqual(run);
  await site.otherPicker.get(path, 403);
  for (const stranger of [site.otherPicker, site.supervisor]) {
    await stranger.put(path, { answers: {}, revision: 1 }, 403);
    await stranger.post(`${path}/review`, { revision: 1 }, 403);
    await stranger.post(`${path}/submit`, {}, 403);
    await stranger.delete(path, 403);
  }
  await site.picker.get(`/runs/${randomUUID()}`, 404);
});

describe('discarding', () => {
  test('needs the current revision and epoch, if they are named', async () => {
    const run = await draft();
    for (const query of ['revision=2', 'revision=1&epoch=other']) {
      expect(await site.picker.delete(`/runs/${run.id}?${query}`, 409)).toMatchObject({ code: 'stale', run });
    }
    await site.picker.delete(`/runs/${run.id}?revision=1&epoch=${run.epoch}`, 204);
  });

  test('is for good: a repeat succeeds, lists leave it out, and every other route answers 410', async () => {
    const { id } = await draft({ charge: 3 });
    await site.picker.delete(`/runs/${id}`, 204);
    await site.picker.delete(`/runs/${id}?revision=9`, 204);
    expect((await site.picker.all('/runs?limit=200')).filter((run) => run.id === id)).toEqual([]);

    const refusals = [
      await site.picker.get(`/runs/${id}`, 410),
      await site.picker.post('/runs', creation({ id }), 410),
      await save({ id, revision: 1 }, { answers: { charge: 3 } }, 410),
      await site.picker.post(`/runs/${id}/review`, { revision: 1 }, 410),
      await site.picker.post(`/runs/${id}/submit`, {}, 410),
    ];
    const run = { id, status: 'discarded', answers: { charge: 3 } };
    expect(refusals).toMatchObject(Array(5).fill({ code: 'discarded', run }));
  });
});
