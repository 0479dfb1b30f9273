import { expectAccessible } from './support/accessibility.js';
import { lineAt, lookUp, openIndent, test, writeIndent } from './support/picking.js';

const SAMPLE = {
  number: 'IND-1043',
  destination: 'Line 2 stores',
  priority: 'high',
  item: { code: 'BOLT-M8', description: 'Hex bolt M8 × 30' },
  locations: ['A-03-2', 'A-10-1', 'B-01-4', 'B-02-1'],
};

test("each of a picker's screens passes axe, in light and dark", async ({
  site,
  handheld,
  supervisor,
  picker,
  colleague,
  template,
}) => {
  const check = (name) => expectAccessible(handheld.page, name);
  const indent = await site.readyIndent(supervisor, SAMPLE);
  const picked = await site.pickedIndent(supervisor, picker, { number: 'IND-1042', locations: ['IND-BAY'] });

  await handheld.signIn(picker);
  await openIndent(handheld, picked, 'Picked');
  await handheld.sees('5 of 5 picked');
  await check('indent-picked');
  await handheld.tap('Done');

  await handheld.tab('Search').click();
  await handheld.field('Indent, location or item').fill('ind');
  await handheld.sees('Lines');
  await check('search');
  await handheld.tap('Item');
  await handheld.sees('No matches');
  await check('search-none');

  await handheld.tab('Checklists').click();
  await handheld.tap('New checklist');
  await handheld.tap(/^Indent \(optional\)/);
  await handheld.sees(indent.number);
  await check('link-indent');
  await lookUp(handheld, indent.number);
  await handheld.sees(template.name);
  await check('linked-indent');
  await handheld.tap('Back');

  await openIndent(handheld, indent);
  await handheld.sees('5 to pick');
  await check('indent-ready');
  await handheld.tap('Start picking');
  await lineAt(handheld, 'A-03-2').all.click();
  await handheld.seesNo('Not synced');
  await handheld.goOffline();
  await lineAt(handheld, 'A-10-1').short.click();
  await lineAt(handheld, 'A-10-1').quantity.fill('9');
  await check('indent-picking');

  await lineAt(handheld, 'A-10-1').quantity.fill('3');
  await supervisor.post(`/indents/${indent.id}/assign`, { assigneeId: colleague.id });
  await handheld.goOnline();
  await handheld.sees('Refused');
  await check('lines-refused');
  await handheld.tap('Back');
  await handheld.sees('No indents ready to pick');
  await check('indents-troubled');
});

test("each of a supervisor's screens passes axe, in light and dark", async ({
  site,
  handheld,
  supervisor,
  picker,
}) => {
  const check = (name) => expectAccessible(handheld.page, name);
  const indent = await site.readyIndent(supervisor, SAMPLE);
  await site.readyIndent(supervisor, { number: 'N'.repeat(64), destination: 'A long way off '.repeat(8) });

  await handheld.signIn(supervisor);
  await openIndent(handheld, indent);
  await handheld.tap('Assign');
  await handheld.sees(/· Picker$/);
  await check('assign');
  await lookUp(handheld, picker.displayName);
  await handheld.sees('Assigned to Picker One');
  await check('indent-supervised');
  await handheld.tap('Back');
  await check('indents');

  await writeIndent(handheld, { number: '', lines: [['BOLT-M8', 'A-03-2', '1.000']] });
  await check('editor-line');
  await handheld.tap('Add line');
  await handheld.sees('Hex bolt M8 × 30 · each');
  await check('choose-item');
  await handheld.tap('Close');
  await handheld.tap('Release');
  await handheld.sees('Required');
  await check('editor-faults');
});
