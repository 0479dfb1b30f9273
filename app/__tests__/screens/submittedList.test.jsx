import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { choose, renderApp, tap, type } from '../../test-utils/renderApp';
import { COMPLETE, QUESTIONS, sampleSite } from '../../test-utils/samples';
import { expectTexts } from '../../test-utils/templateEditor';

let site;

function submit(user, { id: templateId }, moment, answers = COMPLETE) {
  jest.setSystemTime(new Date(moment));
  const { id, revision } = user.createRun({ id: randomUUID(), templateId, templateVersion: 1, answers });
  user.reviewRun(id, { revision });
  user.submitRun(id, { revision });
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-02-01T00:00'));
  site = sampleSite();
  const retired = site.admin.createTemplate({ name: 'Dock check', questions: QUESTIONS, active: false });
  submit(site.picker, site.template, '2027-02-10T06:00', { ...COMPLETE, brakes: false });
  submit(site.colleague, site.template, '2027-02-28T23:59');
  submit(site.colleague, retired, '2027-03-01T00:00');
});

async function openSubmitted(username) {
  await renderApp(site, username);
  await tap('Checklists', 'tab');
  await tap('Submitted', 'tab');
}

const daysShown = () =>
  screen
    .queryAllByText(/ · version \d/)
    .map(({ props }) => /\d+ \w+/.exec(props.children)[0])
    .sort();

test('a picker sees only their own records, and no filter', async () => {
  await openSubmitted('picker');
  expect(daysShown()).toEqual(['10 Feb']);
  expect(screen.queryByText('Filter')).toBeNull();
});

test("a supervisor sees who, when and how many No, and opens a record in its own version's words", async () => {
  const questions = [{ ...QUESTIONS[0], text: 'Reworded' }];
  site.admin.updateTemplate(site.template.id, { name: 'Renamed', questions, version: 1 });
  await openSubmitted('supervisor');
  expect(daysShown()).toEqual(['1 Mar', '10 Feb', '28 Feb']);
  expectTexts('Picker One · 10 Feb, 06:00 · version 1');
  await tap(/1 answered No/);
  expectTexts('Forklift check', 'Version 1', '1. Do the brakes hold?', 'No');
  expect(screen.queryByRole('radio')).toBeNull();
});

test("a supervisor's Drafts holds nobody else's", async () => {
  site.picker.createRun({ id: randomUUID(), templateId: site.template.id, templateVersion: 1 });
  await renderApp(site, 'supervisor');
  await tap('Checklists', 'tab');
  expectTexts('No drafts');
});

test('filters combine, reach inactive templates and people, and clear at a tap', async () => {
  site.admin.updateUser(site.colleague.id, { active: false });
  await openSubmitted('supervisor');
  for (const [filter, choice, days] of [
    ['Dates', 'Last month', ['10 Feb', '28 Feb']],
    ['Person', 'Picker Two · colleague (inactive)', ['28 Feb']],
    ['Checklist', 'Dock check (inactive)', []],
    ['Dates', 'Any date', ['1 Mar']],
  ]) {
    await tap(/Filter$/);
    await choose(filter, choice);
    await tap('Show checklists');
    expect(daysShown()).toEqual(days);
  }
  expectTexts('Dock check\nPicker Two');
  await tap('Clear the filter');
  expect(daysShown()).toHaveLength(3);
});

test('typed days include both ends, and unclear or backward ones are named', async () => {
  await openSubmitted('supervisor');
  await tap(/Filter$/);
  await type('First day', '28/2');
  await type('Last day', '1/3');
  await tap('Show checklists');
  expectTexts('Write 1 Mar or 3 Jan');
  await type('Last day', '3 jan');
  expectTexts('3 Jan 2027 is before the first day');
  await type('Last day', 'March 1st');
  await tap('Show checklists');
  expectTexts('28 Feb to 1 Mar 2027');
  expect(daysShown()).toEqual(['1 Mar', '28 Feb']);
});
