import { users } from '../users/actions.js';
import { openSession } from './sessions.js';

/** Reads the account again, since it may have changed while its password was being checked. */
export async function admit(context, checked, hours) {
  const profile = await users.find(context, checked.id);
  if (profile.passwordHash !== checked.passwordHash) return null;
  if (!profile.active) return { token: null, expiresAt: null, profile };
  return { ...(await openSession(context, profile.id, hours)), profile };
}
