import { fireEvent, screen } from '@testing-library/react-native';
import { CHARGE, fillComplete, runsOn, startChecklist, submit } from '../../test-utils/checklistSteps';
import { pass, tap, type } from '../../test-utils/renderApp';
import { COMPLETE, sampleSite } from '../../test-utils/samples';

const submitButton = () => screen.getByRole('button', { name: 'Submit' });

async function reviewComplete() {
  const site = sampleSite();
  await startChecklist(site);
  await fillComplete();
  await tap('Review');
  await pass(1000);
  return site;
}

test('missing and invalid answers are counted, and each opens its question with one tap back', async () => {
  await startChecklist(sampleSite());
  await fillComplete();
  await tap('Clear answer 1');
  await type(CHARGE, '140');
  await tap('Review');
  await pass(1000);
  expect(screen.getByText('1 missing, 1 invalid')).toBeOnTheScreen();
  expect(screen.getByText('Not answered (optional)')).toBeOnTheScreen();
  expect(submitButton()).toBeDisabled();

  await tap('2. Battery charge 140 · must be from 0 to 100');
  await type(CHARGE, '40');
  await tap('Back to Review');
  await tap('1. Do the brakes hold? Required');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  await tap('Yes', 'radio');
  await tap('Back to Review');
  await pass(1000);
  expect(submitButton()).toBeEnabled();
});

test('required text of spaces only is missing, so the list does not call the draft reviewed', async () => {
  await startChecklist(sampleSite([{ id: 'seal', text: 'Seal', type: 'text', required: true }]));
  await type('Seal (required)', '   ');
  await tap('Review');
  expect(screen.getByText('1 missing')).toBeOnTheScreen();
  await tap('Edit');
  await tap('Back');
  expect(screen.getByText(/^0 of 1 answered · edited/)).toBeOnTheScreen();
});

test('the confirmation names the checklist and the user, and a double tap on it submits once', async () => {
  const site = await reviewComplete();
  await tap('Submit');
  expect(screen.getByText('Submit Forklift check?')).toBeOnTheScreen();
  expect(screen.getByText(/as Picker One\. This is final/)).toBeOnTheScreen();
  expect(runsOn(site)[0].status).toBe('draft');

  site.delay = 50;
  const confirm = screen.getByRole('button', { name: 'Submit checklist' });
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  await pass(1000);
  await pass(1000);
  expect(site.calls.filter((name) => name === 'submitRun')).toHaveLength(1);
  expect(screen.getByText(/^By Picker One · reviewed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(CHARGE)).toBeNull();
});

test('an edit voids the review even if it is undone', async () => {
  await reviewComplete();
  await tap('Edit');
  await tap('Back');
  expect(screen.getByText('Ready to submit')).toBeOnTheScreen();
  await tap('Forklift check');
  await type(CHARGE, '8');
  await type(CHARGE, '80');
  await tap('Back');
  await pass(1000);
  expect(screen.queryByText('Ready to submit')).toBeNull();
});

test('a 422 highlights the questions that it names, and loses nothing', async () => {
  const site = await reviewComplete();
  site.refuseNext('submitRun', 'not_submittable', { missing: ['truck'], invalid: ['truck'], reviewed: true });
  await submit();
  expect(screen.getByText('This checklist is not ready to submit')).toBeOnTheScreen();
  expect(screen.getByText('FL-01 · not accepted')).toBeOnTheScreen();
  await submit();
  expect(runsOn(site)).toMatchObject([{ status: 'submitted', answers: COMPLETE }]);
});

test('a Submit that finds the server restored says so, and the next one goes through', async () => {
  const site = await reviewComplete();
  site.restore({ ...site.backup(), runs: {} });
  await submit();
  expect(screen.getByText(/^The server had lost this draft/)).toBeOnTheScreen();
  expect(runsOn(site)).toMatchObject([{ status: 'draft', answers: COMPLETE }]);
  await submit();
  expect(runsOn(site)).toMatchObject([{ status: 'submitted' }]);
});
