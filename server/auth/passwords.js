import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented letters.
const canonical = (password) => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export const hashPassword = (password) => hash(canonical(password));

/** An unknown user costs one hash too, so the time taken does not tell which usernames exist. */
export async function isPasswordOf(account, password) {
  if (account) return verify(account.passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}

export const randomPassword = () => randomBytes(12).toString('base64url');
