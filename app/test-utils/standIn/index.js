import { Refusal } from '../../../rules/refusals';
import { may } from '../../../rules/roles';
import { CallFailure } from '../../services/api/failure';
import { authHandlers } from './auth';
import { indentHandlers } from './indents';
import { masterHandlers } from './masters';
import { progressHandlers } from './progress';
import { runHandlers } from './runs';
import { searchHandlers } from './search';
import { emptyTables } from './tables';
import { templateHandlers } from './templates';

// Each is `[the work that it counts as, or null for anyone, handle(context, ...the call's arguments)]`.
const HANDLERS = {
  ...authHandlers,
  ...masterHandlers,
  ...templateHandlers,
  ...runHandlers,
  ...indentHandlers,
  ...searchHandlers,
  ...progressHandlers,
};

export const PASSWORD = 'reach-truck-aisle-9';

const overTheWire = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));
const asFailure = ({ status, body }) => new CallFailure(status, overTheWire(body));

/** The server in memory, with the same functions as services/api. It starts with the administrator `admin`. */
export function createStandIn() {
  let tables = emptyTables();
  let serial = 0;
  let lastTime = 0;
  const newId = () => `00000000-0000-4000-8000-${String((serial += 1)).padStart(12, '0')}`;
  let epoch = newId();
  const once = new Map();

  function contextFor(user, token) {
    lastTime = Math.max(lastTime + 1, Date.now());
    return { tables, epoch, newId, user, token, now: new Date(lastTime).toISOString() };
  }

  /** Handles one call at once. Throws the CallFailure that the client would. */
  function answer(token, name, args) {
    const [work, handle] = HANDLERS[name];
    const user = tables.users[tables.tokens[token]];
    try {
      if (work && !user?.active) throw new Refusal('unauthenticated');
      if (work && !may(user, work)) throw new Refusal('not_allowed');
      return overTheWire(handle(contextFor(user, token), ...args.map(overTheWire)));
    } catch (error) {
      throw error instanceof Refusal ? asFailure(error) : error;
    }
  }

  async function carry(token, name, args) {
    standIn.calls.push(name);
    if (standIn.delay > 0) await new Promise((resolve) => setTimeout(resolve, standIn.delay));
    if (standIn.down) throw CallFailure.silence();
    const interfere = once.get(name) ?? ((deliver) => deliver());
    once.delete(name);
    return interfere(() => answer(token, name, args));
  }

  const callsThrough = (send) =>
    Object.fromEntries(Object.keys(HANDLERS).map((name) => [name, (...args) => send(name, args)]));

  const standIn = {
    /** Switches: a network failure, and a delay in milliseconds. */
    down: false,
    delay: 0,
    /** The names of the calls made through `connect`. */
    calls: [],
    answer,
    callsThrough,
    connect: ({ token }) => callsThrough((name, args) => carry(token, name, args)),
    tables: () => tables,

    /** The next call of that name gets this refusal, such as "unauthenticated", "stale" or "not_submittable". */
    refuseNext: (name, code, details) =>
      once.set(name, () => Promise.reject(asFailure(new Refusal(code, details)))),

    loseNextReply: (name) =>
      once.set(name, (deliver) => {
        deliver();
        throw CallFailure.silence();
      }),

    expireSessions: () => void (tables.tokens = {}),
    backup: () => overTheWire(tables),
    restore(backup) {
      tables = overTheWire(backup);
      epoch = newId();
    },

    /** Synchronous calls as a user, past every switch, for setting a scene and looking at the result. */
    as(username) {
      const { token, profile } = answer(null, 'login', [{ username, password: PASSWORD }]);
      return { ...callsThrough((name, args) => answer(token, name, args)), ...profile };
    },

    addUser(username, role, displayName = username) {
      HANDLERS.createUser[1](contextFor(), { username, role, displayName, password: PASSWORD });
      return standIn.as(username);
    },
  };

  standIn.admin = standIn.addUser('admin', 'admin', 'Admin One');
  return standIn;
}
