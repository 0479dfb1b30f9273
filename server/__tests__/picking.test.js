import { sharedSite } from './support/sharedSite.js';

const site = sharedSite();

const ready = () => site.readyIndent(site.supervisor, { locations: ['A-1', 'A-2'] });
const start = (user, { id }, status) => user.post(`/indents/${id}/start`, undefined, status);
const started = async () => start(site.picker, await ready());
const complete = (user, { id }, status) => user.post(`/indents/${id}/complete`, undefined, status);
const pick = (user, { id, indentId }, body, status) =>
  user.put(`/indents/${indentId}/lines/${id}`, body, status);
const assign = ({ id }, assigneeId, status) =>
  site.supervisor.post(`/indents/${id}/assign`, { assigneeId }, status);

describe('start', () => {
  test('gives the indent to the first picker, who may repeat it; the next is told that it is taken', async () => {
    const indent = await started();
    const { id: assigneeId, displayName: assigneeDisplayName } = site.picker;
    expect(indent).toMatchObject({ status: 'picking', assigneeId, assigneeDisplayName });
    expect(await start(site.picker, indent)).toEqual(indent);
    expect(await start(site.otherPicker, indent, 409)).toEqual({
      code: 'already_taken',
      message: 'Already taken by another user',
    });
    await site.otherPicker.get(`/indents/${indent.id}`, 403);
  });

  test('is refused on a draft, and on an indent cancelled since the picker saw it', async () => {
    const draft = await site.draftIndent(site.supervisor);
    await start(site.picker, draft, 403);
    expect((await start(site.supervisor, draft, 409)).code).toBe('wrong_status');
    const cancelled = await site.supervisor.post(`/indents/${(await ready()).id}/cancel`);
    expect((await start(site.picker, cancelled, 409)).code).toBe('wrong_status');
    await start(site.picker, { id: 'unknown' }, 404);
  });
});

describe('a line', () => {
  test.each([
    [{ pickedQty: 5, short: false, shortReason: null }, 1],
    [{ pickedQty: 0, short: true, shortReason: 'Bin empty' }, 1],
    [{ pickedQty: 2, short: false, shortReason: null }, 0],
    [{ pickedQty: 2, short: true, shortReason: '  ' }, 0],
    [{ pickedQty: null, short: true, shortReason: 'Bin empty' }, 0],
  ])('stores %j, which resolves %i', async (body, resolvedCount) => {
    const indent = await started();
    const line = { ...indent.lines[0], ...body, updatedAt: expect.any(String) };
    expect(await pick(site.picker, line, body)).toEqual({ line, resolvedCount });
    expect((await site.picker.get(`/indents/${indent.id}`)).lines).toEqual([line, indent.lines[1]]);
  });

  test('counts once however often it is saved, and not at all once it is undone', async () => {
    const { lines } = await started();
    const counts = [];
    for (const [index, pickedQty] of [
      [0, 5],
      [0, 5],
      [1, 5],
      [0, 2],
      [0, null],
    ]) {
      counts.push((await pick(site.picker, lines[index], { pickedQty })).resolvedCount);
    }
    expect(counts).toEqual([1, 1, 2, 1, 1]);
  });

  test.each([
    [6, 422],
    [-1, 422],
    [1.5, 400],
    ['5', 400],
  ])('refuses a quantity of %j', async (pickedQty, status) => {
    expect((await pick(site.picker, (await started()).lines[0], { pickedQty }, status)).field).toBe(
      'pickedQty',
    );
  });

  test('is written by the assignee alone, and only through its own indent', async () => {
    const [line] = (await started()).lines;
    for (const stranger of [site.otherPicker, site.supervisor])
      await pick(stranger, line, { pickedQty: 5 }, 403);
    const othersIndent = await start(site.otherPicker, await ready());
    const refusal = await pick(
      site.otherPicker,
      { ...line, indentId: othersIndent.id },
      { pickedQty: 5 },
      404,
    );
    expect(refusal.code).toBe('not_found');
  });
});

test('complete waits for every line, is for the assignee, and leaves the indent read-only', async () => {
  const indent = await started();
  const [first, second] = indent.lines;
  await pick(site.picker, first, { pickedQty: 5 });
  await pick(site.picker, second, { pickedQty: 2, short: true });
  await complete(site.picker, indent, 422);
  await pick(site.picker, second, { pickedQty: 2, short: true, shortReason: 'Damaged' });
  await complete(site.supervisor, indent, 403);

  const picked = await complete(site.picker, indent);
  expect(picked).toMatchObject({ status: 'picked', pickedAt: expect.any(String) });
  expect(await complete(site.picker, indent)).toEqual(picked);
  const refusals = [
    await pick(site.picker, first, { pickedQty: 4 }, 409),
    await start(site.picker, indent, 409),
    await assign(indent, site.otherPicker.id, 409),
  ];
  expect(refusals).toMatchObject(Array(3).fill({ code: 'wrong_status' }));
});

describe('assigning', () => {
  test('a ready indent is a suggestion: it lets nobody pick yet, and anyone may start', async () => {
    const indent = await assign(await ready(), site.picker.id);
    expect(indent).toMatchObject({ status: 'ready', assigneeId: site.picker.id });
    await pick(site.picker, indent.lines[0], { pickedQty: 5 }, 409);
    await complete(site.picker, indent, 409);
    expect((await start(site.otherPicker, indent)).assigneeId).toBe(site.otherPicker.id);
  });

  test('nobody withdraws a suggestion, but cannot leave an indent in picking unowned', async () => {
    expect((await assign(await assign(await ready(), site.picker.id), null)).assigneeId).toBeNull();
    await assign(await started(), null, 422);
  });

  test('an indent in picking hands it over with its quantities', async () => {
    const indent = await started();
    await pick(site.picker, indent.lines[0], { pickedQty: 5 });
    await assign(indent, site.otherPicker.id);
    await pick(site.picker, indent.lines[1], { pickedQty: 5 }, 403);
    expect((await pick(site.otherPicker, indent.lines[1], { pickedQty: 5 })).resolvedCount).toBe(2);
  });

  test('takes only an active picker or supervisor', async () => {
    const [indent, gone] = [await ready(), await site.user('picker')];
    await site.admin.put(`/users/${gone.id}`, { active: false });
    for (const id of [gone.id, site.admin.id, 'unknown']) {
      expect((await assign(indent, id, 422)).field).toBe('assigneeId');
    }
  });
});
