import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

async function save(handheld, fields) {
  for (const [label, text] of Object.entries(fields))
    await handheld.page.getByLabel(label, { exact: true }).fill(text);
  await handheld.tap('Save');
}

test('an item is added, corrected and deactivated, on screens that pass axe', async ({ site, handheld }) => {
  const check = (name) => expectAccessible(handheld.page, name);
  await handheld.signIn(site.admin);
  await check('home-admin');
  await handheld.tap(/^Items/);
  await handheld.sees('No items yet');
  await check('masters-empty');

  await site.item({ code: 'BOLT-M8' });
  await handheld.tap('New item');
  await save(handheld, { Code: 'bolt-m8', Description: "<b>x</b> '; --" });
  await handheld.sees('Already in use');
  await check('masters-duplicate');
  await save(handheld, { Code: '00123' });

  await handheld.text("<b>x</b> '; -- · each").click();
  await handheld.sees('Active');
  await handheld.page.reload();
  await expect(handheld.field('Code')).toHaveValue('00123');
  await handheld.tap('Deactivate');
  await check('masters-deactivate');
  await handheld.tap('Deactivate item');
  await expect(handheld.button('Reactivate')).toBeVisible();
  await handheld.tap('Back');
  await handheld.tab('Masters').click();
  await expect(handheld.button(/^00123/)).toContainText('Inactive');
  await check('masters-items');
});

test('a long list pages as it scrolls, keeps its place across an edit, and can be searched', async ({
  site,
  handheld,
}) => {
  const codes = Array.from({ length: 60 }, (_, index) => `A-${10 + index}-1`);
  await Promise.all(codes.map((code) => site.admin.post('/locations', { code, zone: 'Dry goods' })));
  await handheld.signIn(site.admin);
  await handheld.tap(/^Locations/);
  await handheld.scrollTo(handheld.text('A-69-1'));
  await handheld.text('A-69-1').click();
  await save(handheld, { Zone: 'Cold store' });
  await expect(handheld.text('Cold store')).toBeInViewport();

  await handheld.field('Search locations').fill('a68');
  await expect(handheld.button(/^A-/)).toHaveText([/^A-68-1/]);
  await handheld.field('Search locations').fill('zz');
  await handheld.sees('No matches');
  await handheld.tap('Clear the search');
  await expect(handheld.text('A-10-1')).toBeInViewport();
});

test('a new user signs in, and after a password reset only with the new one', async ({
  site,
  handheld,
  newHandheld,
}) => {
  await handheld.signIn(site.admin);
  await handheld.tap(/^Users/);
  await handheld.tap('New user');
  await handheld.choose('Role', 'Supervisor');
  await handheld.field('Username').pressSequentially('night\nSupervisor Two\nfirst-password\n');
  await handheld.sees('night · Supervisor');
  await expectAccessible(handheld.page, 'masters-users');

  const theirs = await newHandheld();
  await theirs.signIn({ username: 'night' }, 'first-password');
  await theirs.sees('Team today');

  await handheld.tap(/^Supervisor Two/);
  await save(handheld, { 'New password': 'short' });
  await handheld.sees('Use 8 characters or more');
  await expectAccessible(handheld.page, 'masters-user');
  await save(handheld, { 'New password': 'second-password' });
  await expect(handheld.button('New user')).toBeVisible();

  await theirs.page.reload();
  await theirs.enterCredentials('night', 'first-password');
  await theirs.sees('Invalid credentials');
  await theirs.signIn({ username: 'night' }, 'second-password');
});
