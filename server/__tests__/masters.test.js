import { idsOf, sharedSite, times } from './support/sharedSite.js';

const site = sharedSite();

describe.each([
  ['/items', 'description', { unit: 'each' }],
  ['/locations', 'zone', {}],
])('%s', (path, detail, defaults) => {
  const add = (code, status = 201) => site.admin.post(path, { code, [detail]: 'Plain' }, status);
  const found = async (user, q) => idsOf((await user.get(`${path}?q=${encodeURIComponent(q)}`)).items);

  test('a code is trimmed, keeps its spelling and zeros, and is unique whatever its case', async () => {
    expect(await add(' 007-Äb ')).toEqual({
      id: expect.any(String),
      code: '007-Äb',
      [detail]: 'Plain',
      active: true,
      ...defaults,
    });
    expect(await add('007-äB', 409)).toMatchObject({ code: 'duplicate', field: 'code' });
  });

  test('a blank value is refused by name, and a number is not taken for a code', async () => {
    expect(await site.admin.post(path, { code: 'K1', [detail]: ' ' }, 422)).toMatchObject({
      code: 'invalid',
      field: detail,
      message: 'Required',
    });
    await add(5, 400);
  });

  test('the limit on a code counts characters, not code units', async () => {
    expect((await add('😀'.repeat(64))).code).toHaveLength(128);
    await add('😀'.repeat(65), 400);
  });

  test('a change touches only the fields named, and search follows it', async () => {
    const record = await add('OLD-1');
    expect(await site.admin.put(`${path}/${record.id}`, { code: 'NEW-1' })).toEqual({
      ...record,
      code: 'NEW-1',
    });
    expect(await found(site.admin, 'old')).toEqual([]);
    expect(await found(site.admin, 'new1')).toEqual([record.id]);
    await site.admin.put(`${path}/${(await add('OTHER')).id}`, { code: 'new-1' }, 409);
    await site.admin.put(`${path}/unknown`, { active: false }, 404);
  });

  test('only an administrator gets inactive ones', async () => {
    const { id } = await add('GONE');
    await site.admin.put(`${path}/${id}`, { active: false });
    expect([await found(site.admin, 'gone'), await found(site.supervisor, 'gone')]).toEqual([[id], []]);
  });

  test('pages hold 50 by default, and together hold each record once, by code', async () => {
    const added = await times(55, (index) => add(`PAGE-${100 + index}`));
    expect((await site.admin.get(`${path}?q=page`)).items).toHaveLength(50);
    expect(await site.admin.all(`${path}?q=page&limit=7`)).toEqual(added);
    expect((await site.admin.get(`${path}?q=page&limit=55`)).next).toBeNull();
  });

  test.each(['limit=0', 'limit=201', 'limit=1.5', 'limit=ten', 'cursor=nonsense', 'cursor=', 'q=a&q=b'])(
    'a list refuses %s',
    async (query) => expect((await site.admin.get(`${path}?${query}`, 400)).code).toBe('bad_request'),
  );
});

test('an item is found by every word typed, from its code or its description', async () => {
  const { id } = await site.item({ code: '00123', description: 'Café filters', unit: 'box' });
  await site.item({ description: 'Oil filters' });
  expect(idsOf((await site.supervisor.get('/items?q=filt+001+CAFE')).items)).toEqual([id]);
});
