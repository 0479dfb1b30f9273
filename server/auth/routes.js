import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/refusals.js';
import { ANYONE, bearerToken, route } from '../http/access.js';
import { code, noContent, nullable, object, string, textUpTo, time } from '../http/shapes.js';
import { users } from '../users/actions.js';
import { USER } from '../users/routes.js';
import { admit } from './actions.js';
import { limitFailedAttempts } from './attempts.js';
import { isPasswordOf } from './passwords.js';
import { endSession } from './sessions.js';

export async function authRoutes(app, { sessionHours }) {
  const limited = await limitFailedAttempts(app);

  app.post(
    '/auth/login',
    route(ANYONE, 'Sign in. A deactivated user gets a profile and no token.', {
      body: object({ username: code, password: textUpTo(LIMITS.password) }),
      response: { 200: object({ token: nullable(string), expiresAt: nullable(time), profile: USER }) },
    }),
    async (request, reply) => {
      const { username, password } = request.body;
      const session = await limited(request, reply, async () => {
        const account = await request.read(users.findByCode, username);
        return (await isPasswordOf(account, password)) && request.write(admit, account, sessionHours);
      });
      if (!session) throw new Refusal('invalid_credentials');
      return session;
    },
  );

  app.get('/auth/me', route('useAccount', 'Your profile', { response: { 200: USER } }), (request) =>
    request.read(users.find, request.user.id),
  );

  app.post(
    '/auth/logout',
    route('useAccount', 'Revoke this token', { response: { 204: noContent } }),
    async (request, reply) => {
      await request.write(endSession, bearerToken(request));
      return reply.code(204).send();
    },
  );
}
