import { codeKey } from '../../../rules/codes';
import { Refusal } from '../../../rules/refusals';

export const authHandlers = {
  login: [
    null,
    ({ tables, newId, now }, { username, password }) => {
      const profile = Object.values(tables.users).find(
        (user) => codeKey(user.username) === codeKey(username),
      );
      if (!profile || tables.passwords[profile.id] !== password) throw new Refusal('invalid_credentials');
      if (!profile.active) return { token: null, expiresAt: null, profile };
      const token = newId();
      tables.tokens[token] = profile.id;
      return { token, expiresAt: new Date(Date.parse(now) + 16 * 3_600_000).toISOString(), profile };
    },
  ],
  getProfile: ['useAccount', ({ user }) => user],
  logout: ['useAccount', ({ tables, token }) => void delete tables.tokens[token]],
};
