import { Refusal } from '../../rules/refusals.js';
import { WHO_MAY } from '../../rules/roles.js';
import { findSessionUser } from '../auth/sessions.js';

export const ANYONE = 'anyone';

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

/** A route's options: who may call it (a kind of work, or ANYONE), what it does, and its schemas. */
export const route = (who, summary, schema) => ({ config: { who }, schema: { summary, ...schema } });

export const rolesFor = (who) => WHO_MAY[who] ?? [];

/**
 * Checks sign-in and role before the body is read; a route that declares nothing refuses everyone. The user
 * is looked up on every request, so a deactivation holds at once on every server. Gives handlers
 * `request.read` and `request.write`, which run an action as that user.
 */
export function guardRoutes(app, database) {
  app.decorateRequest('user', null);
  for (const mode of ['read', 'write']) {
    app.decorateRequest(mode, function (action, ...args) {
      return database[mode](this.user, action, ...args);
    });
  }

  app.addHook('onRoute', (options) => {
    const who = options.config?.who;
    if (who === ANYONE) return;
    const roles = rolesFor(who);
    options.onRequest = async (request) => {
      const token = bearerToken(request);
      request.user = token && (await request.read(findSessionUser, token));
      if (!request.user) throw new Refusal('unauthenticated');
      if (!roles.includes(request.user.role)) throw new Refusal('not_allowed');
    };
  });
}
