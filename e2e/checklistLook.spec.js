import { TEMPLATES } from '../scripts/demo/templates.js';
import { expectAccessible } from './support/accessibility.js';
import { test } from './support/fixtures.js';

test('each screen of a checklist passes axe, in light and dark', async ({
  site,
  handheld,
  picker,
  template,
}) => {
  const check = (name) => expectAccessible(handheld.page, name);
  const forklift = await site.template(TEMPLATES[0]);

  await handheld.enterCredentials(picker.username, 'not-the-password');
  await handheld.sees('Invalid credentials');
  await check('sign-in');
  await handheld.signIn(picker);
  await check('home');
  await handheld.tab('Checklists').click();
  await handheld.sees('No drafts');
  await check('no-drafts');
  await handheld.tap('New checklist');
  await handheld.sees(forklift.name);
  await check('new-checklist');
  await handheld.tap('Back');

  await handheld.startChecklist(template);
  await handheld.option('Do the brakes hold?', 'Yes').click();
  await handheld.field('Battery charge').fill('140');
  await check('fill');
  await handheld.tap('Review');
  await handheld.sees('1 missing, 1 invalid');
  await check('review-blocked');
  await handheld.tap('Edit');
  await handheld.fillComplete();
  await handheld.tap('Review');
  await handheld.tap('Submit');
  await check('confirm');
  await handheld.tap('Submit checklist');
  await handheld.sees(/^Submitted \d/);
  await check('record');
  await handheld.tap('Done');
  await handheld.tab('Submitted').click();
  await handheld.sees('0 answered No');
  await check('submitted');
  await handheld.tab('Drafts').click();

  await handheld.goOffline();
  await handheld.startChecklist(forklift);
  await handheld.choose('Which truck?', forklift.questions[0].options[1]);
  await check('fill-offline');
  await handheld.tap('Back');
  await handheld.sees('Offline · 1 draft saved on this device');
  await check('drafts-offline');
  await handheld.tab('Profile').click();
  await check('profile');
  await handheld.tap('Sign out');
  await check('sign-out');
});
