import { createTemplate } from '../../server/templates/actions.js';
import { countActiveAdmins, createUser, withPasswordHash } from '../../server/users/actions.js';
import { TEMPLATES } from './templates.js';

export const DEMO_PASSWORD = 'warehouse-demo';

export const ACCOUNTS = [
  { username: 'picker', displayName: 'Picker One', role: 'picker' },
  { username: 'supervisor', displayName: 'Supervisor One', role: 'supervisor' },
  { username: 'admin', displayName: 'Administrator One', role: 'admin' },
];

async function fill(context, secret) {
  if ((await countActiveAdmins(context)) > 0) return;
  for (const account of ACCOUNTS) await createUser(context, { ...account, ...secret });
  for (const template of TEMPLATES) await createTemplate(context, template);
}

export const fillIfEmpty = async (database) =>
  database.write(null, fill, await withPasswordHash({ password: DEMO_PASSWORD }));
