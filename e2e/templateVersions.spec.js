import { expect, test } from './support/fixtures.js';
import { administratorOn } from './support/templateEditor.js';

test('a template is edited and deactivated under two open drafts, and both records keep their own wording', async ({
  site,
  newHandheld,
}) => {
  test.slow();
  async function signedIn(role, displayName) {
    const handheld = await newHandheld();
    await handheld.signIn(await site.user(role, { displayName }));
    return handheld;
  }

  const admin = await administratorOn(await newHandheld());
  await admin.tap('New template');
  await admin.box('Template name').fill('Cold round');
  await admin.addQuestion({ text: 'Are the doors shut?' });
  await admin.addQuestion({ text: 'Chiller', type: 'Number', min: '-18', max: '7,5' });
  await admin.addQuestion({ text: 'Which store?', type: 'Choice', options: ['North', 'South'] });
  await admin.addQuestion({ text: 'Remarks', type: 'Text', optional: true });
  await admin.saveVersion(1);

  const first = await signedIn('picker', 'Picker One');
  const second = await signedIn('picker', 'Picker Two');
  for (const picker of [first, second]) {
    await picker.startChecklist({ name: 'Cold round' });
    await picker.option('Are the doors shut?', 'No').click();
    await picker.field('Chiller').fill('-2,5');
    await picker.sees('Synced');
  }
  await first.goOffline();

  await admin.editTemplate('Cold round');
  await admin.box('Template name').fill('Cold store round');
  await admin.editQuestion(1, { text: 'Are the doors shut and sealed?' });
  await admin.editQuestion(3, { options: ['East', 'South'] });
  await admin.addQuestion({ text: 'Does the alarm work?' });
  await admin.saveVersion(2);

  await second.tap('Back');
  await second.text('Newer version').click();
  for (const words of ['Version 2 is available', '1 kept', '1 to answer again', '1 new'])
    await second.sees(words);
  await second.tap('Start version 2');
  await second.option('Are the doors shut and sealed?', 'Yes').click();
  await expect(second.field('Chiller')).toHaveValue('−2.5');
  await second.choose('Which store?', 'East');
  await second.option('Does the alarm work?', 'Yes').click();
  await second.reviewAndSubmit();

  await admin.tap('Deactivate: Cold store round');
  await admin.tap('Deactivate template');
  await admin.sees('Inactive');

  await first.choose('Which store?', 'North');
  await first.goOnline();
  await first.reviewAndSubmit();

  const supervisor = await signedIn('supervisor', 'Supervisor One');
  await supervisor.tab('Checklists').click();
  await supervisor.tab('Submitted').click();
  await supervisor.tap(/Filter$/);
  await supervisor.choose('Checklist', 'Cold store round (inactive)');
  await supervisor.tap('Show checklists');

  await supervisor.tap(/1 answered No.*Picker One/);
  for (const words of ['Cold round', 'Version 1', '1. Are the doors shut?', 'North'])
    await supervisor.sees(words);
  await supervisor.seesNo(/alarm/);
  await supervisor.tap('Done');
  await supervisor.tap(/0 answered No.*Picker Two/);
  for (const words of ['Cold store round', 'Version 2', '1. Are the doors shut and sealed?', '−2.5'])
    await supervisor.sees(words);
});

test('a supervisor pages to the oldest record, and a filter outlives a reload', async ({
  site,
  handheld,
  picker,
  template,
}) => {
  const supervisor = await site.user('supervisor', { displayName: 'Supervisor One' });
  await site.submitted(picker, template);
  await Promise.all(Array.from({ length: 105 }, () => site.submitted(supervisor, template)));
  await handheld.signIn(supervisor);
  await handheld.open('checklists?show=submitted');
  await handheld.scrollTo(handheld.text(/^Picker One/));

  await handheld.open('checklists/filter');
  await handheld.choose('Person', `Picker One · ${picker.username}`);
  await handheld.field('First day').fill('Yesterday');
  await handheld.tap('Show checklists');
  await expect(handheld.page).toHaveURL(/userId=/);
  await handheld.page.reload();
  await handheld.sees(/^Picker One · /);
  await handheld.seesNo(/^Supervisor One · /);
  await handheld.tap('Clear the filter');
  await expect(handheld.page).toHaveURL(/\?show=submitted$/);
  await handheld.sees(/^Supervisor One · /);
});
