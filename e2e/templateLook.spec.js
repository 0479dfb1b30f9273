import { TEMPLATES } from '../scripts/demo/templates.js';
import { COMPLETE } from '../server/__tests__/support/liveSite.js';
import { expectAccessible } from './support/accessibility.js';
import { test } from './support/fixtures.js';
import { administratorOn } from './support/templateEditor.js';

test("each of the administrator's template screens passes axe, in light and dark", async ({
  site,
  handheld,
}) => {
  test.slow();
  const check = (name) => expectAccessible(handheld.page, `template-${name}`);
  const admin = await administratorOn(handheld);
  await admin.sees('No templates yet');
  await check('none');

  await admin.tap('New template');
  await admin.tap('Save');
  await admin.sees('Add at least one question');
  await check('new');
  await admin.tap('Back');

  const cold = await site.template(TEMPLATES[1]);
  await site.template({ ...TEMPLATES[0], active: false });
  await admin.tap('Refresh');
  await admin.sees('Inactive');
  await check('list');
  await admin.tap(`Deactivate: ${cold.name}`);
  await check('deactivate');
  await admin.tap('Cancel');

  await admin.editTemplate(cold.name);
  await admin.sees('Version 1');
  await check('editor');
  await admin.editQuestion(2, { max: '1,250' });
  await admin.tap('Save');
  await admin.sees('Write 1250 or 1.25');
  await check('number');
  await admin.box('Max').fill('2,5');
  await admin.addQuestion({ text: 'Which store?', type: 'Choice', options: ['North', 'South'] });
  await admin.tap('Duplicate');
  await check('choice');
  await admin.tap('Find a question');
  await admin.box('Find a question').fill('door');
  await check('find');
  await admin.editQuestion(5);
  await admin.tap('Remove question');
  await check('removed');
  await admin.tap('Preview');
  await check('preview');
  await admin.tap('Edit');
  await admin.tap('Back');
  await check('leave');
  await admin.tap('Keep editing');

  await admin.tap('Save');
  await check('confirm');
  await admin.tap('Keep editing');
  await site.admin.put(`/templates/${cold.id}`, { ...cold, name: 'Cold store walk' });
  await admin.tap('Save');
  await admin.sees('Another administrator saved version 2 first');
  await check('overtaken');
  await admin.saveVersion(3);
  await admin.tap('Versions: Cold store walk');
  await admin.sees('What version 3 changed');
  await check('versions');
});

test("the team's records, their filter and the offer of a version pass axe, in light and dark", async ({
  site,
  handheld,
  picker,
  template,
}) => {
  const check = (name) => expectAccessible(handheld.page, name);
  const supervisor = await site.user('supervisor', { displayName: 'Supervisor One' });
  await site.submitted(picker, template, { ...COMPLETE, brakes: false });
  await site.submitted(supervisor, template);
  await site.draft(supervisor, template, COMPLETE);
  const [brakes, charge] = template.questions;
  const questions = [
    { ...brakes, text: 'Do both brakes hold?' },
    charge,
    { ...brakes, id: 'horn', text: 'Does the horn work?' },
  ];
  await site.admin.put(`/templates/${template.id}`, { ...template, questions });

  await handheld.signIn(supervisor);
  await handheld.openDraft(template);
  await handheld.sees('Version 2 is available');
  await check('version-offer');
  await handheld.tap('Back');
  await handheld.tab('Submitted').click();
  await handheld.sees('1 answered No');
  await check('team-records');
  await handheld.tap(/Filter$/);
  await handheld.field('First day').fill('6/1/2026');
  await handheld.tap('Show checklists');
  await handheld.sees('Write 6 Jan 2026 or 1 Jun 2026');
  await check('team-filter');
  await handheld.choose('Checklist', template.name);
  await handheld.choose('Dates', 'Last 7 days');
  await handheld.tap('Show checklists');
  await handheld.button('Clear the filter').waitFor();
  await check('team-filtered');
});
