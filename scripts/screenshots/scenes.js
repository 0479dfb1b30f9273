import { administratorOn } from '../../e2e/support/templateEditor.js';
import { TEMPLATES } from '../demo/templates.js';

const LOAD = { dock: 'Dock 2', vehicle: 'TRL-118', pallets: 4, labels: true, secured: true };
const HALF_A_ROUND = {
  round: 'Start of shift',
  'freezer-1': -18,
  'freezer-2': -21,
  chiller: 2.5,
  doors: true,
};

function truckCheck({ questions }, faults) {
  const yeses = questions.filter(({ type }) => type === 'yesno').map(({ id }) => [id, true]);
  return { ...Object.fromEntries(yeses), truck: questions[0].options[0], charge: 85, ...faults };
}

async function setScene(site) {
  const [forklift, cold, dispatch] = await Promise.all(TEMPLATES.map(site.template));
  const picker = await site.user('picker', { username: 'picker', displayName: 'Picker One' });
  const colleague = await site.user('picker', { username: 'picker2', displayName: 'Picker Two' });
  const supervisor = await site.user('supervisor', { username: 'supervisor', displayName: 'Supervisor One' });

  for (let count = 0; count < 3; count += 1) await site.readyIndent(supervisor);
  const indent = await site.pickedIndent(supervisor, picker, { number: 'IND-1042' });
  await site.submitted(picker, forklift, truckCheck(forklift));
  await site.submitted(colleague, forklift, truckCheck(forklift, { tyres: false, mast: false }));
  await site.submitted(colleague, dispatch, LOAD);
  await site.draft(picker, cold, HALF_A_ROUND);
  await site.draft(picker, dispatch, LOAD, { indentId: indent.id });
  return { forklift, cold, dispatch, picker, supervisor };
}

async function administer(handheld, shoot, { cold }) {
  const admin = await administratorOn(handheld);
  await admin.sees(cold.name);
  await shoot('templates');
  await admin.editTemplate(cold.name);
  await admin.editQuestion(4, { max: '40' });
  await shoot('editor');
  await admin.editQuestion(5, { text: 'Do all doors and curtains close?' });
  await admin.addQuestion({ text: 'Does the lock-in alarm sound?' });
  await admin.tap('Save');
  await shoot('changes');
  await admin.tap('Save version 2');
  await admin.tap(`Versions: ${cold.name}`);
  await admin.sees('What version 2 changed');
  await admin.seesNo('Saved as version 2');
  await shoot('versions');
}

async function fill(handheld, shoot, { picker, forklift, cold, dispatch }) {
  await handheld.signIn(picker);
  await handheld.sees(dispatch.name);
  await shoot('home');
  await handheld.openDraft(cold);
  await handheld.sees('Version 2 is available');
  await shoot('offer');
  await handheld.tap('Back');

  await handheld.tap(/^Dispatch check/);
  await handheld.tap('Review');
  await handheld.tap('Submit');
  await shoot('confirm');
  for (const button of ['Cancel', 'Edit', 'Back']) await handheld.tap(button);
  await handheld.sees('Ready to submit');

  await handheld.goOffline();
  await handheld.startChecklist(forklift);
  await handheld.choose('Which truck?', 'RT-01 Reach truck');
  await handheld.option('Are the tyres', 'Yes').click();
  await handheld.field('Battery charge').fill('140');
  await shoot('fill');
  for (const question of ['Are the forks', 'Is the floor', 'Do the foot brake']) {
    await handheld.option(question, 'Yes').click();
  }
  await handheld.tap('Review');
  await shoot('blocked');
  for (const button of ['Edit', 'Back']) await handheld.tap(button);
  await handheld.sees(/^Offline/);
  await shoot('offline');
}

async function supervise(handheld, shoot, { supervisor, forklift }) {
  await handheld.signIn(supervisor);
  await handheld.open('checklists?show=submitted');
  await handheld.sees('2 answered No');
  await shoot('team');
  await handheld.tap(/Filter$/);
  await handheld.choose('Checklist', forklift.name);
  await handheld.choose('Dates', 'This month');
  await shoot('filter');
  await handheld.tap('Show checklists');
  await handheld.sees('2 answered No');
  await shoot('filtered');
  await handheld.tap(/2 answered No/);
  await handheld.sees('1. Which truck?');
  await shoot('record');
}

/** Takes each role through its screens. `shoot(name, handheld)` is called on those that the docs show. */
export async function playScenes({ site, newHandheld, shoot }) {
  const scene = await setScene(site);
  for (const play of [administer, fill, supervise]) {
    const handheld = await newHandheld();
    await play(handheld, (name) => shoot(name, handheld), scene);
  }
}
