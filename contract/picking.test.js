import { randomUUID } from 'node:crypto';
import { allPages } from '../app/services/api/http';
import { QUESTIONS } from '../app/test-utils/samples';
import { onBothServers, refusalOf } from './support/onBothServers';

const LOCATIONS = ['A-10-1', 'A-2-10', 'A-03-2', 'A-2-2', 'Z-99'];

const idsOf = (rows) => rows.map(({ id }) => id);

onBothServers((site) => {
  let item;
  let supervisor;
  let picker;
  let colleague;
  beforeAll(async () => {
    item = await site.admin.createItem({ code: '00123', description: 'Café filters' });
    for (const code of LOCATIONS) await site.admin.createLocation({ code, zone: 'Main' });
    supervisor = await site.user('supervisor');
  });
  beforeEach(async () => {
    [picker, colleague] = [await site.user('picker'), await site.user('picker')];
  });

  const draftOf = ({ at = ['A-2-2'], ...header } = {}) => ({
    number: `IND-${randomUUID().slice(0, 8)}`,
    destination: 'Dock 1',
    priority: 'normal',
    lines: at.map((locationCode) => ({ itemId: item.id, locationCode, requestedQty: 5 })),
    ...header,
  });
  const draft = (fields) => supervisor.createIndent(draftOf(fields));
  const ready = async (fields) => supervisor.releaseIndent((await draft(fields)).id);
  const started = async (fields) => picker.startIndent((await ready(fields)).id);

  test('a new indent has these fields, with its lines in walking order', async () => {
    const { lines, ...indent } = await draft({
      number: ' N-1 ',
      at: ['A-10-1', 'a-2-10', 'A-03-2', 'A-2-2'],
    });
    expect(indent).toEqual({
      id: expect.any(String),
      number: 'N-1',
      destination: 'Dock 1',
      priority: 'normal',
      status: 'draft',
      assigneeId: null,
      assigneeDisplayName: null,
      checklistTemplateId: null,
      lineCount: 4,
      createdBy: supervisor.id,
      createdAt: expect.stringMatching(/Z$/),
      releasedAt: null,
      pickedAt: null,
      searchTokens: expect.arrayContaining(['n-1', 'a032', 'cafe']),
    });
    expect(lines.map((line) => line.locationCode)).toEqual(['A-2-2', 'A-2-10', 'A-03-2', 'A-10-1']);
    expect(lines[0]).toMatchObject({
      indentId: indent.id,
      itemId: item.id,
      itemCode: '00123',
      itemDescription: 'Café filters',
      requestedQty: 5,
      pickedQty: null,
      short: false,
      shortReason: null,
    });
  });

  test('a draft that breaks a rule is refused with the field and line at fault', async () => {
    const { id, number } = await draft();
    expect(await refusalOf(draft({ number: number.toLowerCase() }))).toMatchObject({
      code: 'duplicate',
      field: 'number',
    });
    expect(await refusalOf(draft({ checklistTemplateId: randomUUID() }))).toMatchObject({
      status: 422,
      field: 'checklistTemplateId',
    });
    expect(await refusalOf(supervisor.updateIndent(id, draftOf({ at: ['A-2-2', 'Q-1'] })))).toMatchObject({
      status: 422,
      problems: [{ index: 1, field: 'locationCode' }],
    });
    expect(await supervisor.updateIndent(id, draftOf({ number, at: [] }))).toMatchObject({ lineCount: 0 });
    expect(await refusalOf(supervisor.releaseIndent(id))).toMatchObject({ status: 422, field: 'lines' });
  });

  test('a picker sees ready indents, high priority first, and neither drafts nor the work of others', async () => {
    const [hidden, normal, high, taken] = [
      await draft(),
      await ready(),
      await ready({ priority: 'high' }),
      await started(),
    ];
    const listed = idsOf(await allPages(colleague.listIndents));
    expect(listed.filter((id) => idsOf([hidden, normal, high, taken]).includes(id))).toEqual(
      idsOf([high, normal]),
    );
    for (const { id } of [hidden, taken])
      expect(await refusalOf(colleague.getIndent(id))).toMatchObject({ status: 403 });
    expect(idsOf((await picker.listIndents({ status: 'picking' })).items)).toEqual([taken.id]);
    expect(await refusalOf(picker.createIndent(draftOf()))).toMatchObject({ status: 403 });
  });

  test('the first to start takes the indent, and a cancelled one cannot be started', async () => {
    const indent = await started();
    expect(await picker.startIndent(indent.id)).toEqual(indent);
    expect(await refusalOf(colleague.startIndent(indent.id))).toMatchObject({
      status: 409,
      message: 'Already taken by another user',
    });
    const cancelled = await supervisor.cancelIndent((await ready()).id);
    expect(await refusalOf(picker.startIndent(cancelled.id))).toMatchObject({ code: 'wrong_status' });
  });

  test('complete needs every line picked or short with a reason, and is final', async () => {
    const { id, lines } = await started();
    const save = (pick) => picker.saveLine(id, lines[0].id, pick);
    expect(await refusalOf(save({ pickedQty: 6 }))).toMatchObject({ status: 422, field: 'pickedQty' });
    expect(await save({ pickedQty: 0, short: true, shortReason: ' ' })).toMatchObject({ resolvedCount: 0 });
    expect(await refusalOf(picker.completeIndent(id))).toMatchObject({ status: 422 });

    const short = { pickedQty: 0, short: true, shortReason: 'Bin empty ' };
    expect(await save(short)).toMatchObject({ line: short, resolvedCount: 1 });
    const picked = await picker.completeIndent(id);
    expect(picked.status).toBe('picked');
    expect(await picker.completeIndent(id)).toEqual(picked);
    expect(await refusalOf(save({ pickedQty: 5 }))).toMatchObject({ code: 'wrong_status' });
  });

  test('a handover keeps the quantities, and the first picker may write no more', async () => {
    const { id, lines } = await started();
    await picker.saveLine(id, lines[0].id, { pickedQty: 2 });
    expect(await refusalOf(supervisor.assignIndent(id, null))).toMatchObject({ status: 422 });
    expect(await supervisor.assignIndent(id, colleague.id)).toMatchObject({
      assigneeDisplayName: colleague.displayName,
      lines: [{ pickedQty: 2 }],
    });
    expect(await refusalOf(picker.saveLine(id, lines[0].id, { pickedQty: 5 }))).toMatchObject({
      status: 403,
    });
  });

  test('search finds indents by number and lines by location or item, within the chosen field', async () => {
    const indent = await ready({ number: 'FIND-7', at: ['A-03-2'] });
    const line = expect.objectContaining({ id: indent.lines[0].id, indentNumber: 'FIND-7' });
    for (const q of ['a-03', 'a032', '001', 'CAFE a-03'])
      expect((await picker.search({ q })).lines).toContainEqual(line);
    expect(await picker.search({ q: 'find7' })).toMatchObject({ indents: [{ id: indent.id }], lines: [] });
    expect(await picker.search({ q: 'a-03', field: 'item' })).toEqual({
      indents: [],
      lines: [],
      capped: false,
    });
    expect(await refusalOf(picker.search({ q: ' a ' }))).toMatchObject({ status: 400 });
  });

  test('search stops at 50 results, and leaves out what the user may not see', async () => {
    await draft({ at: Array(51).fill('Z-99') });
    const { lines, capped } = await supervisor.search({ q: 'z-99' });
    expect([lines.length, capped]).toEqual([50, true]);
    expect((await picker.search({ q: 'z-99' })).lines).toEqual([]);
  });

  test('progress gives a picker their own counts, and a supervisor each user too', async () => {
    const { ready: before } = await picker.getProgress();
    const { id, lines } = await started();
    await picker.saveLine(id, lines[0].id, { pickedQty: 5 });
    await picker.completeIndent(id);
    await Promise.all([started(), ready()]);
    const template = await site.admin.createTemplate({ name: 'Dispatch check', questions: QUESTIONS });
    await picker.createRun({ id: randomUUID(), templateId: template.id, templateVersion: 1 });

    const own = { picking: 1, picked: 1, drafts: 1, submitted: 0 };
    expect(await picker.getProgress()).toEqual({ ready: before + 1, ...own });
    expect(await colleague.getProgress()).toMatchObject({ ready: before + 1, picking: 0, picked: 0 });
    const { users } = await supervisor.getProgress();
    expect(users).toContainEqual({ id: picker.id, displayName: picker.displayName, ...own });
    expect(idsOf(users)).not.toContain(site.admin.id);
  });
});
