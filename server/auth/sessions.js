import { hash, randomBytes } from 'node:crypto';
import { prepared } from '../database/prepared.js';

const HOUR_MS = 60 * 60 * 1000;

// Only hashes are stored, so a copy of the database signs nobody in.
const hashOf = (token) => hash('sha256', token, 'base64url');

const selectSessionUser = prepared((db, { tokenHash, now }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'displayName'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('active', '=', 1),
);

export async function findSessionUser({ db, now }, token) {
  const [user] = await selectSessionUser(db, { tokenHash: hashOf(token), now });
  return user;
}

export async function openSession({ db, now }, userId, hours) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.parse(now) + hours * HOUR_MS).toISOString();
  await db.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<=', now).execute();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, expiresAt })
    .execute();
  return { token, expiresAt };
}

export const endSession = ({ db }, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();

export const endSessionsOf = ({ db }, userId) =>
  db.deleteFrom('sessions').where('userId', '=', userId).execute();
