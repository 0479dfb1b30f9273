import { randomUUID } from 'node:crypto';
import { connectTo } from '../app/services/api';
import { allPages } from '../app/services/api/http';
import { COMPLETE, QUESTIONS } from '../app/test-utils/samples';
import { createStandIn } from '../app/test-utils/standIn';
import { onBothServers, refusalOf } from './support/onBothServers';

test('the stand-in has each function of the client, and no other', () => {
  const namesOf = (calls) => Object.keys(calls).sort();
  expect(namesOf(createStandIn().connect({}))).toEqual(
    namesOf(connectTo({ serverUrl: 'https://warehouse.test' })),
  );
});

onBothServers((site) => {
  let picker;
  let template;
  beforeEach(async () => {
    picker = await site.user('picker');
    template = await site.admin.createTemplate({ name: ' Forklift check ', questions: QUESTIONS });
  });

  const runOf = (answers) => ({ id: randomUUID(), templateId: template.id, templateVersion: 1, answers });
  const draft = (answers = {}) => picker.createRun(runOf(answers));
  const naming = ({ revision, epoch }) => ({ revision, epoch });

  test('sign-in refuses a wrong password, and gives a deactivated user no token', async () => {
    const { login } = site.connect({});
    const { username } = picker;
    expect(await refusalOf(login({ username, password: 'not-the-one' }))).toMatchObject({
      status: 401,
      message: 'Invalid credentials',
    });
    await site.admin.updateUser(picker.id, { active: false });
    expect(await login({ username, password: site.password })).toMatchObject({
      token: null,
      profile: { active: false },
    });
    expect(await refusalOf(picker.getProfile())).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  test('signing out revokes the token', async () => {
    await picker.logout();
    expect(await refusalOf(picker.getProfile())).toMatchObject({ status: 401 });
  });

  test('a new run has these fields, and a repeated create changes nothing', async () => {
    const asked = runOf({ charge: '12x', remarks: '  ' });
    const run = await picker.createRun(asked);
    expect(run).toMatchObject({
      ...asked,
      userId: picker.id,
      userDisplayName: picker.displayName,
      templateName: 'Forklift check',
      questionCount: 4,
      indentId: null,
      indentNumber: null,
      status: 'draft',
      revision: 1,
      epoch: expect.any(String),
      reviewedAt: null,
      submittedAt: null,
      updatedAt: expect.stringMatching(/Z$/),
    });
    expect(await picker.createRun({ ...asked, answers: COMPLETE })).toEqual(run);
  });

  test('a save from an old revision or another epoch is stale, unless it changes nothing', async () => {
    const run = await draft();
    const saved = await picker.saveRun(run.id, { answers: { charge: 1 }, ...naming(run) });
    for (const named of [naming(run), { ...naming(saved), epoch: randomUUID() }]) {
      expect(await picker.saveRun(run.id, { answers: { charge: 1 }, ...named })).toEqual(saved);
      const refusal = await refusalOf(picker.saveRun(run.id, { answers: { charge: 2 }, ...named }));
      expect(refusal).toMatchObject({ status: 409, code: 'stale', run: saved });
    }
  });

  test('submit needs complete answers and a review of them, and is final', async () => {
    const run = await draft({ brakes: false, charge: 140 });
    await picker.reviewRun(run.id, naming(run));
    expect(await refusalOf(picker.submitRun(run.id, naming(run)))).toMatchObject({
      status: 422,
      missing: ['charge', 'truck'],
      invalid: ['charge'],
      reviewed: true,
    });
    const named = naming(await picker.saveRun(run.id, { answers: COMPLETE, ...naming(run) }));
    expect(await refusalOf(picker.submitRun(run.id, named))).toMatchObject({ missing: [], reviewed: false });
    await picker.reviewRun(run.id, named);
    const submitted = await picker.submitRun(run.id, named);
    expect(await picker.submitRun(run.id, named)).toEqual(submitted);
    for (const change of [
      () => picker.saveRun(run.id, { answers: {}, ...named }),
      () => picker.discardRun(run.id, named),
    ]) {
      expect(await refusalOf(change())).toMatchObject({
        code: 'already_submitted',
        run: { status: 'submitted' },
      });
    }
  });

  test('a discarded run leaves the lists, and cannot be created again', async () => {
    const asked = runOf({ charge: 5 });
    const run = await picker.createRun(asked);
    expect(await refusalOf(picker.discardRun(run.id, { ...naming(run), revision: 7 }))).toMatchObject({
      code: 'stale',
    });
    await picker.discardRun(run.id, naming(run));
    await picker.discardRun(run.id, naming(run));
    expect((await picker.listRuns()).items).toEqual([]);
    expect(await refusalOf(picker.createRun(asked))).toMatchObject({
      status: 410,
      run: { status: 'discarded', answers: { charge: 5 } },
    });
  });

  test('what breaks a limit or names something unknown is refused', async () => {
    const statusOf = async (call) => (await refusalOf(call)).status;
    expect(await statusOf(draft({ remarks: 'x'.repeat(2001) }))).toBe(400);
    expect(await statusOf(draft({ horn: true }))).toBe(422);
    expect(await statusOf(picker.createRun({ ...runOf({}), templateVersion: 9 }))).toBe(422);
    expect(await statusOf(picker.createRun({ ...runOf({}), indentId: randomUUID() }))).toBe(422);
    expect(await statusOf(picker.getRun(randomUUID()))).toBe(404);
  });

  test('a run is read by its owner and by supervisors, and written by its owner alone', async () => {
    const run = await draft();
    const [colleague, supervisor] = [await site.user('picker'), await site.user('supervisor')];
    expect((await supervisor.listRuns({ status: 'draft', userId: picker.id })).items).toEqual([run]);
    expect((await colleague.listRuns()).items).toEqual([]);
    expect(await refusalOf(colleague.getRun(run.id))).toMatchObject({ status: 403 });
    expect(await refusalOf(site.admin.getRun(run.id))).toMatchObject({ status: 403 });
    expect(await refusalOf(supervisor.reviewRun(run.id, naming(run)))).toMatchObject({ status: 403 });
  });

  test('lists page to their end', async () => {
    const ids = [(await draft()).id, (await draft()).id, (await draft()).id];
    const first = await picker.listRuns({ limit: 2 });
    const second = await picker.listRuns({ limit: 2, cursor: first.next });
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(second.next).toBeNull();
  });

  test('an edit makes the next version and leaves the old one, and a deactivated template is not offered', async () => {
    const edit = { name: 'Reach truck check', questions: QUESTIONS.slice(1), version: 1 };
    const edited = await site.admin.updateTemplate(template.id, edit);
    expect(edited).toMatchObject({ version: 2, active: true });
    expect(await site.admin.updateTemplate(template.id, edit)).toEqual(edited);
    const late = site.admin.updateTemplate(template.id, { ...edit, name: 'Other' });
    expect(await refusalOf(late)).toMatchObject({ code: 'stale', template: edited });

    await site.admin.updateTemplate(template.id, { active: false });
    expect((await allPages(picker.listTemplates)).map(({ id }) => id)).not.toContain(template.id);
    const { active, ...firstVersion } = template;
    expect(await picker.getTemplateVersion(template.id, 1)).toEqual(firstVersion);
  });
});
