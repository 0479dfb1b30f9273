import { randomUUID } from 'node:crypto';
import { requireNoProblems } from '../../rules/problems.js';
import { endsSessions, requireAdminRemains, tidyUser, userProblems } from '../../rules/users.js';
import { hashPassword } from '../auth/passwords.js';
import { endSessionsOf } from '../auth/sessions.js';
import { register } from '../masters/register.js';

export const users = register({
  table: 'users',
  codeField: 'username',
  searchFields: ['username', 'displayName'],
});

/** Prepares fields for the actions below. Hashing is slow, so it comes before the transaction. */
export const withPasswordHash = async (fields) =>
  fields.password === undefined ? fields : { ...fields, passwordHash: await hashPassword(fields.password) };

export async function countActiveAdmins({ db }) {
  const admins = db.selectFrom('users').select('id').where('role', '=', 'admin').where('active', '=', 1);
  return (await admins.execute()).length;
}

export async function createUser(context, fields) {
  requireNoProblems(userProblems(fields));
  const { passwordHash } = fields;
  return users.insert(context, {
    ...tidyUser(fields),
    id: randomUUID(),
    createdAt: context.now,
    passwordHash,
  });
}

export async function changeUser(context, id, fields) {
  const before = await users.get(context, id);
  const after = { ...before, ...fields };
  requireAdminRemains(before, after, await countActiveAdmins(context));
  requireNoProblems(userProblems(after));
  if (endsSessions(fields)) await endSessionsOf(context, id);
  return users.update(context, { ...tidyUser(after), id, passwordHash: after.passwordHash });
}

/** Makes the account an active administrator with this password, creating it if need be. */
export async function seedAdmin(context, { username, ...secret }) {
  const existing = await users.findByCode(context, username);
  const fields = { ...secret, role: 'admin', active: true };
  if (existing) return changeUser(context, existing.id, fields);
  return createUser(context, { ...fields, username, displayName: username });
}
