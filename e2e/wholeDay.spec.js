import { PASSWORD } from '../server/__tests__/support/liveSite.js';
import { expect, lineAt, lookUp, openIndent, startIndent, test, writeIndent } from './support/picking.js';
import { administratorOn } from './support/templateEditor.js';

const PICKER = { username: 'picker', displayName: 'Picker One', role: 'Picker' };
const SUPERVISOR = { username: 'supervisor', displayName: 'Supervisor One', role: 'Supervisor' };
const INDENT = {
  number: 'IND-1043',
  destination: 'Line 2 stores',
  lines: [
    ['GLV-L', 'A-10-1', '12'],
    ['BOLT-M8', 'A-03-2', '40'],
  ],
};

async function signOut(handheld) {
  await handheld.tab('Profile').click();
  await handheld.tap('Sign out');
}

/** Opens each tab in turn, and expects its words. */
async function visit(handheld, wordsByTab) {
  for (const [tab, words] of Object.entries(wordsByTab)) {
    await handheld.tab(tab).click();
    await handheld.sees(words);
  }
}

async function expectCounts(handheld, ...tiles) {
  await handheld.tab('Home').click();
  for (const tile of tiles) await expect(handheld.button(tile)).toBeVisible();
}

async function addMaster(handheld, noun, { Role, ...typed }) {
  await handheld.tap(`New ${noun}`);
  if (Role) await handheld.choose('Role', Role);
  for (const [label, text] of Object.entries(typed))
    await handheld.page.getByLabel(label, { exact: true }).fill(text);
  await handheld.tap('Save');
}

async function addAccounts(handheld) {
  await handheld.signIn({ username: 'admin' });
  await visit(handheld, {
    Templates: 'No templates yet',
    Masters: 'No items yet',
    Locations: 'No locations yet',
  });
  await handheld.tab('Users').click();
  for (const { username, displayName, role } of [SUPERVISOR, PICKER])
    await addMaster(handheld, 'user', {
      Username: username,
      'Display name': displayName,
      Role: role,
      Password: PASSWORD,
    });
}

async function findNothing(handheld) {
  await handheld.signIn(SUPERVISOR);
  await expectCounts(handheld, '0 Ready indents', '0 Checklists submitted');
  await visit(handheld, {
    Indents: 'No indents ready to pick',
    'In picking': 'No indents in picking',
    Picked: 'No indents picked yet',
    Drafts: 'No draft indents',
  });
  await handheld.tap('New indent');
  await handheld.tap('Add line');
  await handheld.sees('No items yet');
  await handheld.tap('Close');
  await handheld.tap('Back');

  await visit(handheld, { Checklists: 'No drafts', Submitted: 'Nothing submitted yet' });
  await handheld.tap('New checklist');
  await handheld.sees('No checklists yet');
  await handheld.tap('Back');

  await visit(handheld, { Search: 'Type at least 2 characters.' });
  await handheld.field('Indent, location or item').fill('bolt');
  await handheld.sees('No matches');
}

async function addMastersAndTemplate(handheld) {
  const admin = await administratorOn(handheld);
  await admin.tap('New template');
  await admin.box('Template name').fill('Dispatch check');
  await admin.addQuestion({ text: 'Load wrapped?', type: 'Yes or No' });
  await admin.addQuestion({ text: 'Pallets loaded', type: 'Number', min: '1' });
  await admin.saveVersion(1);

  await admin.tab('Masters').click();
  await addMaster(admin, 'item', { Code: 'BOLT-M8', Description: 'Hex bolt M8 × 30' });
  await addMaster(admin, 'item', { Code: 'GLV-L', Description: 'Nitrile gloves, large' });
  await admin.tab('Locations').click();
  for (const Code of ['A-03-2', 'A-10-1']) await addMaster(admin, 'location', { Code, Zone: 'Dry goods' });
}

async function releaseIndent(handheld) {
  await handheld.signIn(SUPERVISOR);
  await writeIndent(handheld, INDENT);
  await handheld.choose('Checklist after picking', 'Dispatch check');
  await handheld.tap('Save draft');
  await handheld.tap('Assign');
  await lookUp(handheld, PICKER.displayName);
  await handheld.sees('2 lines · Picker One');
  await handheld.tap('Release');
  await handheld.sees('Line 2 stores · 2 lines · Picker One');
}

async function pickAndCheck(handheld) {
  await handheld.signIn(PICKER);
  await expectCounts(handheld, '1 Ready indents');
  await startIndent(handheld, INDENT);
  await lineAt(handheld, 'A-03-2').all.click();
  const gloves = lineAt(handheld, 'A-10-1');
  await gloves.quantity.fill('9');
  await gloves.short.click();
  await gloves.reason.fill('Bin empty');
  await handheld.tap('Complete picking');

  await handheld.option('Load wrapped?', 'Yes').click();
  await handheld.field('Pallets loaded').fill('2');
  await handheld.reviewAndSubmit();
  await handheld.tap('Done');
  await handheld.sees('No indents ready to pick');
  await expectCounts(handheld, '0 Ready indents', '1 Picked indents', '1 Checklists submitted');
}

async function lookBack(handheld) {
  await handheld.signIn(SUPERVISOR);
  await expectCounts(handheld, '1 Picked indents', '1 Checklists submitted');
  await handheld.tab('Search').click();
  await handheld.field('Indent, location or item').fill('gloves');
  await handheld.sees('A-10-1 · IND-1043');
  await openIndent(handheld, INDENT, 'Picked');
  await handheld.sees('Reason: Bin empty');
  await handheld.tap('See checklist');
  await handheld.sees(/^By Picker One/);
  await handheld.tap('Done');
  await handheld.sees('Reason: Bin empty');
  await handheld.tap('Back');
}

const DAY = {
  'The administrator adds the staff': addAccounts,
  'The supervisor finds every list empty': findNothing,
  'The administrator adds a checklist, items and locations': addMastersAndTemplate,
  'The supervisor releases an indent': releaseIndent,
  'The picker picks it, and submits its checklist': pickAndCheck,
  'The supervisor reads what was done': lookBack,
};

test('a site goes from an empty database to a picked indent and its checklist, on one shared handheld', async ({
  handheld,
}) => {
  test.slow();
  for (const [title, work] of Object.entries(DAY)) {
    await test.step(title, () => work(handheld));
    await signOut(handheld);
  }
});
