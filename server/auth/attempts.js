import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { codeKey } from '../../rules/codes.js';
import { Refusal } from '../../rules/refusals.js';

const FAILURES = { max: 10, timeWindow: 5 * 60 * 1000, cache: 50_000 };

// A site's handhelds may all share one address, so one person's mistakes must not lock out the rest.
const keyOf = (request) => `${normalizeIP(request.ip)} ${codeKey(request.body.username)}`;

/** Gives `limited(request, reply, attempt)`, which counts the attempts that come back with nothing. */
export async function limitFailedAttempts(app) {
  await app.register(rateLimit, { global: false });
  const failures = app.createRateLimit({ ...FAILURES, keyGenerator: keyOf });
  const latestByKey = new Map();

  async function counted(request, reply, attempt) {
    const { isExceeded, ttlInSeconds } = await failures(request, { increment: false });
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new Refusal('too_many_attempts');
    }
    const outcome = await attempt();
    if (!outcome) await failures(request);
    return outcome;
  }

  // Attempts on one key take turns, or a burst would be checked before any of it had been counted.
  return (request, reply, attempt) => {
    const key = keyOf(request);
    const takeTurn = () => counted(request, reply, attempt);
    const turn = (latestByKey.get(key) ?? Promise.resolve()).then(takeTurn, takeTurn);
    latestByKey.set(key, turn);
    return turn.finally(() => latestByKey.get(key) === turn && latestByKey.delete(key));
  };
}
