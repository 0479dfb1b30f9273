import { idsOf, sharedSite, sitesPerTest } from './support/sharedSite.js';

const site = sharedSite();
const open = sitesPerTest();

const draft = (fields) => site.draftIndent(site.supervisor, fields);
const move = ({ id }, name, status) => site.supervisor.post(`/indents/${id}/${name}`, undefined, status);
const replace = (indent, fields, status) =>
  site.supervisor.put(`/indents/${indent.id}`, { ...indent, ...fields }, status);

describe('a draft', () => {
  test('is trimmed, copies its masters, and ignores the fields that the server owns', async () => {
    const indent = await draft({
      number: ' 0042-a ',
      destination: " <b>x</b> '; -- ",
      status: 'ready',
      checklistTemplateId: site.checklist.id,
      locations: ['Z-1'],
      item: { code: 'P7', description: 'Pin' },
    });
    expect(indent).toEqual({
      id: expect.any(String),
      number: '0042-a',
      destination: "<b>x</b> '; --",
      priority: 'normal',
      status: 'draft',
      assigneeId: null,
      assigneeDisplayName: null,
      checklistTemplateId: site.checklist.id,
      lineCount: 1,
      createdBy: site.supervisor.id,
      createdAt: expect.stringMatching(/Z$/),
      releasedAt: null,
      pickedAt: null,
      searchTokens: ['0042-a', '0042a', '0042', 'a', 'z-1', 'z1', 'z', '1', 'p7', 'pin'],
      lines: [
        {
          id: expect.any(String),
          indentId: indent.id,
          itemId: expect.any(String),
          itemCode: 'P7',
          itemDescription: 'Pin',
          locationCode: 'Z-1',
          requestedQty: 5,
          pickedQty: null,
          short: false,
          shortReason: null,
          updatedAt: indent.createdAt,
        },
      ],
    });

    await site.admin.put(`/items/${indent.lines[0].itemId}`, { code: 'P8', description: 'Peg' });
    expect(await site.supervisor.get(`/indents/${indent.id}`)).toEqual(indent);
  });

  test('has its lines in walking order, spelt as in the master', async () => {
    const { lines } = await draft({ locations: ['A-10-1', 'A-2-10', 'A-03-2', 'A-2-2', 'a-2-2'] });
    expect(lines.map((line) => line.locationCode)).toEqual(['A-2-2', 'A-2-2', 'A-2-10', 'A-03-2', 'A-10-1']);
  });

  test('is replaced whole', async () => {
    const indent = await draft({ locations: ['B-1', 'B-2'], checklistTemplateId: site.checklist.id });
    const lines = [{ ...indent.lines[1], requestedQty: 1_000_000 }];
    expect(await replace(indent, { priority: 'high', lines, checklistTemplateId: undefined })).toMatchObject({
      priority: 'high',
      checklistTemplateId: null,
      lineCount: 1,
      lines: [{ locationCode: 'B-2', requestedQty: 1_000_000 }],
    });
    await replace({ ...indent, id: 'unknown' }, {}, 404);
  });

  test('takes 500 lines and no more', async () => {
    const indent = await draft({ locations: Array(500).fill('C-1') });
    expect(indent.lineCount).toBe(500);
    await replace(indent, { lines: [...indent.lines, indent.lines[0]] }, 400);
  });

  test('has a number that is unique whatever its letter case', async () => {
    const number = (await draft()).number.toLowerCase();
    expect(await replace(await draft(), { number }, 409)).toMatchObject({
      code: 'duplicate',
      field: 'number',
    });
  });

  test.each([
    ['number', ' ', 422],
    ['destination', '', 422],
    ['checklistTemplateId', 'unknown', 422],
    ['priority', 'urgent', 400],
  ])('with a bad %s is refused by name', async (field, value, status) => {
    expect((await replace(await draft(), { [field]: value }, status)).field).toBe(field);
  });

  test.each([
    ['requestedQty', 0, 422],
    ['itemId', 'unknown', 422],
    ['locationCode', 'unknown', 422],
    ['requestedQty', 1.5, 400],
    ['requestedQty', '5', 400],
    ['requestedQty', 1_000_001, 400],
  ])('with a line whose %s is %j is refused by name, and stays as it was', async (field, value, status) => {
    const indent = await draft();
    const [line] = indent.lines;
    expect((await replace(indent, { lines: [line, { ...line, [field]: value }] }, status)).field).toBe(field);
    expect(await site.supervisor.get(`/indents/${indent.id}`)).toEqual(indent);
  });

  test('names each line whose item or location is deactivated', async () => {
    const indent = await draft({ locations: ['SHUT-1'] });
    const [location] = (await site.admin.get('/locations?q=shut')).items;
    await site.admin.put(`/locations/${location.id}`, { active: false });
    await site.admin.put(`/items/${indent.lines[0].itemId}`, { active: false });
    expect((await replace(indent, {}, 422)).problems).toEqual([
      { index: 0, field: 'itemId', message: 'This item is deactivated' },
      { index: 0, field: 'locationCode', message: 'This location is deactivated' },
    ]);
  });
});

describe('release and cancel', () => {
  test('release needs a line, shows the indent to pickers, and ends its editing', async () => {
    expect((await move(await draft({ lines: [] }), 'release', 422)).field).toBe('lines');
    const indent = await draft();
    await site.picker.get(`/indents/${indent.id}`, 403);
    const ready = await move(indent, 'release');
    expect(ready).toEqual({ ...indent, status: 'ready', releasedAt: expect.any(String) });
    expect(await site.picker.get(`/indents/${indent.id}`)).toEqual(ready);
    expect((await move(ready, 'release', 409)).code).toBe('wrong_status');
    expect((await replace(ready, {}, 409)).code).toBe('wrong_status');
  });

  test('a draft or ready indent can be cancelled, once, and one in picking cannot', async () => {
    for (const indent of [await draft(), await site.readyIndent(site.supervisor)]) {
      expect((await move(indent, 'cancel')).status).toBe('cancelled');
      await site.picker.get(`/indents/${indent.id}`, 403);
      for (const name of ['cancel', 'release', 'start']) await move(indent, name, 409);
    }
    const started = await move(await site.readyIndent(site.supervisor), 'start');
    expect((await move(started, 'cancel', 409)).code).toBe('wrong_status');
  });
});

test('lists put open work by priority and age, the rest latest first, and show a picker only their share', async () => {
  const own = await open();
  const [supervisor, picker] = [await own.user('supervisor'), await own.user('picker')];
  const ready = [];
  for (const priority of ['low', 'normal', 'high', 'normal', 'high']) {
    ready.push(await own.readyIndent(supervisor, { priority }));
  }
  const picked = [await own.pickedIndent(supervisor, picker), await own.pickedIndent(supervisor, picker)];
  const othersPicked = await own.pickedIndent(supervisor, supervisor);
  const drafts = [await own.draftIndent(supervisor, { priority: 'high' }), await own.draftIndent(supervisor)];

  const list = async (user, query) => idsOf(await user.all(`/indents?limit=2&${query}`));
  const inTurn = [2, 4, 1, 3, 0].map((index) => ready[index]);
  const latest = [picked[1], picked[0]];
  expect(await list(picker, 'status=ready')).toEqual(idsOf(inTurn));
  expect(await list(picker, 'status=picked')).toEqual(idsOf(latest));
  expect(await list(picker, 'status=draft')).toEqual([]);
  expect(await list(picker, '')).toEqual(idsOf([...inTurn, ...latest]));
  expect(await list(supervisor, '')).toEqual(
    idsOf([...inTurn, drafts[1], drafts[0], othersPicked, ...latest]),
  );

  const { lines, searchTokens, ...header } = picked[1];
  expect((await picker.get('/indents?status=picked&limit=1')).items).toEqual([header]);
});

test('a list gives back awkward text as it was typed', async () => {
  const own = await open();
  const destination = '"],\\ <b>\u0001\n\u{1f4e6} \'; --';
  const supervisor = await own.user('supervisor');
  await own.readyIndent(supervisor, { number: '{"a":1}', destination });
  expect((await supervisor.get('/indents')).items).toMatchObject([{ number: '{"a":1}', destination }]);
});
