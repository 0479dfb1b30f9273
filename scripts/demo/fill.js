import { completeMove, releaseMove, startMove } from '../../rules/indentMoves.js';
import { createIndent, moveIndent, pickLine } from '../../server/indents/actions.js';
import { items, locations } from '../../server/masters/actions.js';
import { createTemplate } from '../../server/templates/actions.js';
import { countActiveAdmins, createUser, withPasswordHash } from '../../server/users/actions.js';
import { INDENTS, ITEMS, LOCATIONS } from './stock.js';
import { TEMPLATES } from './templates.js';

export const DEMO_PASSWORD = 'warehouse-demo';

export const ACCOUNTS = [
  { username: 'picker', displayName: 'Picker One', role: 'picker' },
  { username: 'supervisor', displayName: 'Supervisor One', role: 'supervisor' },
  { username: 'admin', displayName: 'Administrator One', role: 'admin' },
];

/** Takes an indent through the real moves as far as its `status`. One in picking has its first line done. */
async function addIndent({ supervisor, picker }, { status, ...draft }) {
  const { id, lines } = await createIndent(supervisor, draft);
  if (status === 'draft') return;
  await moveIndent(supervisor, releaseMove, id);
  if (status === 'ready') return;
  await moveIndent(picker, startMove, id);
  for (const line of status === 'picked' ? lines : lines.slice(0, 1)) {
    await pickLine(picker, { id, lineId: line.id }, { pickedQty: line.requestedQty });
  }
  if (status === 'picked') await moveIndent(picker, completeMove, id);
}

async function fill(context, secret) {
  if ((await countActiveAdmins(context)) > 0) return;

  const acting = {};
  for (const account of ACCOUNTS) {
    acting[account.role] = { ...context, user: await createUser(context, { ...account, ...secret }) };
  }
  const templateIds = {};
  for (const template of TEMPLATES) templateIds[template.name] = (await createTemplate(context, template)).id;
  const itemIds = {};
  for (const item of ITEMS) itemIds[item.code] = (await items.create(context, item)).id;
  for (const location of LOCATIONS) await locations.create(context, location);

  for (const indent of INDENTS) {
    const lines = indent.lines.map((line) => ({ ...line, itemId: itemIds[line.itemCode] }));
    await addIndent(acting, { ...indent, lines, checklistTemplateId: templateIds['Dispatch check'] });
  }
}

export const fillIfEmpty = async (database) =>
  database.write(null, fill, await withPasswordHash({ password: DEMO_PASSWORD }));
