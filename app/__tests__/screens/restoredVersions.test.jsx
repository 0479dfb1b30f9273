import { screen } from '@testing-library/react-native';
import { fillComplete, runsOn } from '../../test-utils/checklistSteps';
import { pass, renderApp, tap } from '../../test-utils/renderApp';
import { COMPLETE, QUESTIONS, sampleSite } from '../../test-utils/samples';

const withRemarks = (text) => [...QUESTIONS.slice(0, 3), { ...QUESTIONS[3], text }];
const makeVersionTwo = ({ admin, template: { id, name } }, text) =>
  admin.updateTemplate(id, { name, version: 1, questions: withRemarks(text) });

/** Leaves a complete draft of version 2 open. Gives the function that takes the server back to version 1. */
async function fillVersionTwo(site) {
  const backup = site.backup();
  makeVersionTwo(site, 'Notes');
  const device = await renderApp(site, 'picker');
  await tap('Checklists', 'tab');
  await tap('New checklist');
  await tap('Forklift check');
  await fillComplete();
  await pass(1000);
  return () => {
    site.restore({ ...backup, tokens: site.tables().tokens });
    return device.workspace();
  };
}

test('a draft of a version that a restore lost is refused, and can be copied to a new draft', async () => {
  const site = sampleSite();
  const restore = await fillVersionTwo(site);
  restore().tryNow();
  await pass();
  await tap('Copy to a new draft');
  await pass(1000);
  expect(runsOn(site)).toMatchObject([{ templateVersion: 1, answers: COMPLETE }]);
});

test('a version number given out a second time voids the review of the first', async () => {
  const site = sampleSite();
  const restore = await fillVersionTwo(site);
  await tap('Review');
  const workspace = restore();
  makeVersionTwo(site, 'Damage found');
  workspace.tryNow();
  await pass(1000);
  expect(screen.getByText('4. Damage found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});
