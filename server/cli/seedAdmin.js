import { userProblems } from '../../rules/users.js';
import { randomPassword } from '../auth/passwords.js';
import { SetupError } from '../setupError.js';
import { seedAdmin, withPasswordHash } from '../users/actions.js';

/** Gives the line to print, which holds the password only if it was made up here. */
export async function seedAdminAccount(database, username, { ADMIN_PASSWORD }) {
  const password = ADMIN_PASSWORD || randomPassword();
  const [problem] = userProblems({ username, displayName: username, role: 'admin', password });
  if (problem) {
    throw new SetupError(
      `${problem.field === 'password' ? 'ADMIN_PASSWORD' : 'USERNAME'}: ${problem.message}.`,
    );
  }

  const admin = await database.write(null, seedAdmin, await withPasswordHash({ username, password }));
  const secret = ADMIN_PASSWORD
    ? 'the password in ADMIN_PASSWORD.'
    : `this password, shown once: ${password}`;
  return `Administrator "${admin.username}" signs in with ${secret}`;
}
