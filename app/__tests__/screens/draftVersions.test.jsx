import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { fillComplete, submit } from '../../test-utils/checklistSteps';
import { pass, renderApp, tap, type } from '../../test-utils/renderApp';
import { COMPLETE, QUESTIONS, sampleSite } from '../../test-utils/samples';
import { expectTexts } from '../../test-utils/templateEditor';

const [BRAKES, CHARGE, TRUCK] = QUESTIONS;
const HORN = { id: 'horn', text: 'Does the horn work?', type: 'yesno', required: true };

let site;
beforeEach(() => {
  site = sampleSite();
});

const publish = (questions, version = 1) =>
  site.admin.updateTemplate(site.template.id, { name: 'Truck check', questions, version });
const deactivate = () => site.admin.updateTemplate(site.template.id, { active: false });
const runs = () => site.picker.listRuns().items;

async function fillOffline() {
  await renderApp(site, 'picker');
  site.down = true;
  await tap('Checklists', 'tab');
  await tap('New checklist');
  await tap(/^Forklift check/);
  await fillComplete();
}

const draftElsewhere = (answers) =>
  site.picker.createRun({ id: randomUUID(), templateId: site.template.id, templateVersion: 1, answers });

async function openDraft() {
  await tap('Checklists', 'tab');
  await tap(/^Forklift check/);
}

async function reconnect() {
  site.down = false;
  await pass(30_000);
}

async function reviewAndSubmit() {
  await tap('Review');
  await submit();
}

test('a draft that first reaches the server after its option was removed submits as version 1', async () => {
  await fillOffline();
  publish([BRAKES, CHARGE, { ...TRUCK, options: ['FL-02', 'FL-03'] }, HORN]);
  expect(runs()).toEqual([]);
  await reconnect();
  expectTexts(
    'Version 2 is available',
    '2 kept',
    'To answer again: “Which truck?”',
    'New: “Does the horn work?”',
  );
  await reviewAndSubmit();
  expect(runs()).toMatchObject([{ status: 'submitted', templateVersion: 1, answers: COMPLETE }]);
  expectTexts('Forklift check', 'Version 1', 'FL-01');
  expect(screen.queryByText(/horn/)).toBeNull();
});

test('Start version 2 keeps a 7 that a mistaken max of 5 refused, offline and after a restart', async () => {
  site = sampleSite([{ ...CHARGE, max: 5 }]);
  const old = draftElsewhere({ charge: 7 });
  publish([{ ...CHARGE, max: 50 }]);
  const { storage } = await renderApp(site, 'picker');
  screen.unmount();
  site.down = true;
  await renderApp(site, null, storage);
  await openDraft();
  expectTexts('Must be from 0 to 5', '1 kept');

  await tap('Start version 2');
  expectTexts('Truck check', 'From 0 to 50');
  expect(screen.getByLabelText('Battery charge (required)')).toHaveDisplayValue('7');
  await reconnect();
  expect(runs()[0]).toMatchObject({ templateVersion: 2, reviewedAt: null });
  await reviewAndSubmit();
  expect(runs()).toMatchObject([{ status: 'submitted', templateVersion: 2, answers: { charge: 7 } }, old]);
});

test('a template deactivated while a draft is offline leaves New checklist, and the draft submits', async () => {
  await fillOffline();
  deactivate();
  await reconnect();
  await reviewAndSubmit();
  expect(runs()).toMatchObject([{ status: 'submitted', answers: COMPLETE }]);
  await tap('Done');
  await tap('New checklist');
  expectTexts('No checklists yet');
});

test('a device that never saw a version judges the draft by it, and offers no inactive one', async () => {
  draftElsewhere({ ...COMPLETE, charge: 140 });
  publish([{ ...CHARGE, text: 'Volts', max: 500 }]);
  deactivate();
  await renderApp(site, 'picker');
  await openDraft();
  expectTexts('Must be from 0 to 100');
  expect(screen.queryByText(/is available/)).toBeNull();
  await type('Battery charge (required)', '40');
  await reviewAndSubmit();
  expect(runs()).toMatchObject([{ status: 'submitted', templateVersion: 1 }]);
});

test('Keep version 1 puts the offer away until it is asked for, or until there is a version 3', async () => {
  draftElsewhere(COMPLETE);
  publish([BRAKES]);
  const device = await renderApp(site, 'picker');
  await openDraft();
  expectTexts('No longer asked: “Battery charge”, “Which truck?”');
  await tap('Keep version 1');
  expect(screen.queryByText(/is available/)).toBeNull();
  await tap('See version 2');
  await tap('Keep version 1');

  publish(
    [...'ABCD'].map((id) => ({ ...HORN, id, text: id })),
    2,
  );
  device.workspace().tryNow();
  await pass();
  expectTexts('Version 3 is available', 'New: “A”, “B”, “C” and 1 more');
  await tap('Name them all');
  expectTexts('New: “A”, “B”, “C”, “D”');
});

test('an answer on which two devices disagree is chosen before it is carried over', async () => {
  const { id, revision } = draftElsewhere({ charge: 10 });
  publish([CHARGE]);
  await renderApp(site, 'picker');
  await openDraft();
  site.picker.saveRun(id, { answers: { charge: 20 }, revision });
  await type('Battery charge (required)', '30');
  await tap('Save draft');
  expect(screen.getByRole('button', { name: 'Start version 2' })).toBeDisabled();
  await tap('30, This device', 'radio');
  await tap('Start version 2');
  await reviewAndSubmit();
  expect(site.picker.listRuns({ status: 'submitted' }).items).toMatchObject([
    { templateVersion: 2, answers: { charge: 30 } },
  ]);
});
