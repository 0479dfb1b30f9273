import { expect, lineAt, openIndent, startIndent, test, writeIndent } from './support/picking.js';

test('Acceptance check 4: Release an indent', async ({ site, handheld, newHandheld, supervisor, picker }) => {
  for (const code of ['BOLT-M8', 'GLV-L']) await site.item({ code });
  for (const code of ['A-03-2', 'B-01-4']) await site.admin.post('/locations', { code, zone: 'Main' });

  await handheld.signIn(supervisor);
  const lines = [
    ['BOLT-M8', 'A-03-2', '40'],
    ['GLV-L', 'B-01-4', '12'],
  ];
  await writeIndent(handheld, { number: 'IND-1043', lines });
  await handheld.tap('Release');
  await expect(handheld.button('New indent')).toBeVisible();

  const onTheFloor = await newHandheld();
  await onTheFloor.signIn(picker);
  await onTheFloor.tab('Indents').click();
  await expect(onTheFloor.tab('Ready')).toHaveAttribute('aria-selected', 'true');
  await expect(onTheFloor.button(/^IND-1043/)).toContainText('Dock 1 · 2 lines');
});

test('Acceptance check 5: Simultaneous start', async ({
  site,
  newHandheld,
  supervisor,
  picker,
  colleague,
}) => {
  const indent = await site.readyIndent(supervisor);
  const handhelds = new Map();
  for (const user of [picker, colleague]) {
    const handheld = await newHandheld();
    await handheld.signIn(user);
    await openIndent(handheld, indent);
    await handheld.sees('Start picking');
    handhelds.set(user.id, handheld);
  }

  await Promise.all([...handhelds.values()].map((handheld) => handheld.tap('Start picking')));
  for (const handheld of handhelds.values()) await handheld.seesNo('Start picking');
  const { assigneeId } = await supervisor.get(`/indents/${indent.id}`);
  await handhelds.get(assigneeId).sees('Complete picking');

  const slower = handhelds.get(assigneeId === picker.id ? colleague.id : picker.id);
  await slower.sees('Already taken by another user');
  await slower.tap('Done');
  await slower.sees('No indents ready to pick');
});

test('Acceptance check 6: Short line', async ({ site, handheld, supervisor, picker }) => {
  const indent = await site.readyIndent(supervisor, { locations: ['A-1', 'A-2'] });
  await handheld.signIn(picker);
  await startIndent(handheld, indent);
  await lineAt(handheld, 'A-1').quantity.fill('5');

  const emptyBin = lineAt(handheld, 'A-2');
  await emptyBin.short.click();
  await expect(emptyBin.quantity).toHaveValue('0');
  await handheld.sees('1 of 2 lines · 50%');
  await expect(handheld.button('Complete picking')).toBeDisabled();

  await emptyBin.reason.fill('Bin empty');
  await handheld.tap('Complete picking');
  await handheld.sees('Reason: Bin empty');
  expect(await supervisor.get(`/indents/${indent.id}`)).toMatchObject({
    status: 'picked',
    lines: [{ pickedQty: 5 }, { pickedQty: 0, short: true, shortReason: 'Bin empty' }],
  });
});

test('Acceptance check 7: Location search', async ({ site, handheld, supervisor, picker }) => {
  await site.readyIndent(supervisor, { number: 'IND-7', locations: ['A-03-2', 'B-01-4'] });
  await handheld.signIn(picker);
  await handheld.tab('Search').click();
  await handheld.field('Indent, location or item').fill('a-03');
  await expect(handheld.page.getByRole('heading', { level: 2 })).toHaveText(['Lines']);
  await expect(handheld.text(/IND-7$/)).toHaveText(['A-03-2 · IND-7']);
  await handheld.tap(/^A-03-2/);
  await handheld.sees('Start picking');
});
