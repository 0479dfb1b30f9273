import * as fc from 'fast-check';
import { lineTexts, matchesSearch } from '../../rules/search.js';
import { idsOf, sharedSite } from './support/sharedSite.js';

const site = sharedSite();

const find = (user, q, field) => user.get(`/search?${new URLSearchParams({ q, ...(field && { field }) })}`);
const ready = (fields) => site.readyIndent(site.supervisor, fields);
const NOTHING = { indents: [], lines: [], capped: false };

describe('an indent numbered WX/77 with café filters at A-03-2 and B-9', () => {
  let indent;
  beforeAll(async () => {
    const item = { code: '00123', description: 'Café filters 50%' };
    indent = await ready({ number: 'WX/77', locations: ['A-03-2', 'B-9'], item });
  });

  test.each([
    ['a-03', ['A-03-2']],
    ['a032', ['A-03-2']],
    ['001', ['A-03-2', 'B-9']],
    ['cafe', ['A-03-2', 'B-9']],
    [' FÍLT  b-9 ', ['B-9']],
    ['50%', ['A-03-2', 'B-9']],
    ['a-03 b-9', []],
    ['123', []],
    ['c%', []],
    ['caf_', []],
    ['wx cafe', []],
    ["'; --", []],
    ['\u0301\u0301', []],
  ])('is found by "%s" at %j', async (q, locations) => {
    const { indents, lines } = await find(site.picker, q);
    expect([indents, lines.map((line) => line.locationCode)]).toEqual([[], locations]);
  });

  test('is found by its number, without its lines', async () => {
    const { lines, searchTokens, ...header } = indent;
    for (const q of ['wx', 'WX77', '77 wx/']) {
      expect(await find(site.picker, q)).toEqual({ ...NOTHING, indents: [header] });
    }
  });

  test('is found only in the field chosen, each line whole and with its number', async () => {
    const lines = [{ ...indent.lines[0], indentNumber: 'WX/77' }];
    expect(await find(site.picker, 'a-03', 'location')).toEqual({ ...NOTHING, lines });
    expect(await find(site.picker, 'a-03', 'item')).toEqual(NOTHING);
    expect(await find(site.picker, 'a-03', 'number')).toEqual(NOTHING);
    expect(await find(site.picker, 'filters a-03', 'item')).toEqual(NOTHING);
  });

  test('is still found by the wording that its lines keep after the item is renamed', async () => {
    await site.admin.put(`/items/${indent.lines[0].itemId}`, { description: 'Teabags' });
    expect((await find(site.picker, 'filters')).lines).toHaveLength(2);
    expect(await find(site.picker, 'teabags')).toEqual(NOTHING);
  });
});

test.each(['q=a', 'q=+a+', 'q=😀', '', 'q=ab&field=zone'])('"%s" is refused', async (query) => {
  expect((await site.picker.get(`/search?${query}`, 400)).code).toBe('bad_request');
});

test('a number is found by all of its words, and not by words from two numbers', async () => {
  const [first] = [await ready({ number: 'ORDER-41-N' }), await ready({ number: 'ORDER-42-S' })];
  const numbered = async (q) => idsOf((await find(site.picker, q, 'number')).indents);
  expect(await numbered('order 41')).toEqual([first.id]);
  expect(await numbered('order 41 s')).toEqual([]);
  expect(await numbered('order 43')).toEqual([]);
});

test('a pasted description of 250 words finds its item and its line', async () => {
  const description = Array.from({ length: 250 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(
    ' ',
  );
  const { lines } = await ready({ item: { description } });
  const { items } = await site.supervisor.get(`/items?q=${description}`);
  expect(idsOf(items)).toEqual([lines[0].itemId]);
  expect(idsOf((await find(site.picker, description)).lines)).toEqual(idsOf(lines));
});

test('saving a draft rebuilds what it is found by', async () => {
  const draft = await site.draftIndent(site.supervisor, { number: 'FORMER', locations: ['FORMER-1'] });
  await site.supervisor.put(`/indents/${draft.id}`, { ...draft, number: 'LATTER', lines: [] });
  expect(await find(site.supervisor, 'former')).toEqual(NOTHING);
  expect(idsOf((await find(site.supervisor, 'latter')).indents)).toEqual([draft.id]);
});

test('a user finds only what they may see, as the indent moves', async () => {
  const { id } = await site.draftIndent(site.supervisor, { number: 'MOVING', locations: ['MOVING-1'] });
  async function hits() {
    const results = await Promise.all(
      [site.picker, site.otherPicker, site.supervisor].map((user) => find(user, 'moving')),
    );
    return results.map(({ indents, lines }) => indents.length + lines.length);
  }
  expect(await hits()).toEqual([0, 0, 2]);
  await site.supervisor.post(`/indents/${id}/release`);
  expect(await hits()).toEqual([2, 2, 2]);
  await site.picker.post(`/indents/${id}/start`);
  expect(await hits()).toEqual([2, 0, 2]);
  await site.supervisor.post(`/indents/${id}/assign`, { assigneeId: site.otherPicker.id });
  expect(await hits()).toEqual([0, 2, 2]);
});

test('results stop at 50 in all, open work first, and say whether there are more', async () => {
  const open = await ready({
    number: 'CAP-OPEN',
    locations: Array(49).fill('CAP-2'),
    item: { code: 'CAP-ITEM' },
  });
  expect((await find(site.picker, 'cap')).capped).toBe(false);

  await site.pickedIndent(site.supervisor, site.picker, { locations: ['CAP-1'] });
  const { indents, lines, capped } = await find(site.picker, 'cap');
  expect([idsOf(indents), idsOf(lines), capped]).toEqual([[open.id], idsOf(open.lines), true]);
});

test('the index finds exactly the lines that the matching rule does', async () => {
  const text = (minLength) =>
    fc
      .string({ unit: fc.constantFrom(...'qQé-_%ß ｑ𝐪'), minLength, maxLength: 7 })
      .filter((typed) => Array.from(typed.trim()).length >= minLength);
  const lines = [];
  for (const [index, [description, location]] of fc
    .sample(fc.tuple(text(2), text(2)), { seed: 4, numRuns: 25 })
    .entries()) {
    const item = { code: `#${index}`, description };
    lines.push(...(await ready({ item, locations: [`${location} ${index}`] })).lines);
  }

  const agrees = fc.asyncProperty(
    text(2),
    fc.constantFrom('item', 'location', undefined),
    async (q, field) => {
      const expected = lines.filter((line) => matchesSearch(q, lineTexts(line, field)));
      const found = (await find(site.picker, q, field)).lines.filter((line) => line.itemCode.startsWith('#'));
      expect(idsOf(found).sort()).toEqual(idsOf(expected).sort());
    },
  );
  await fc.assert(agrees, { seed: 4, numRuns: 200 });
});
