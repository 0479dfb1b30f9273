import { Refusal } from '../../rules/refusals.js';
import { isLoopback } from '../settings.js';

const STRICT_TRANSPORT_SECONDS = 180 * 24 * 60 * 60;

/** Headers for every reply. The web build adds those that only a page needs. */
export function secureTransport(app, { tls, proxies }) {
  const headers = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...((tls || proxies) && { 'strict-transport-security': `max-age=${STRICT_TRANSPORT_SECONDS}` }),
  };

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    // Fastify believes X-Forwarded-Proto from the trusted proxies alone, so this also stops a way round them.
    const isExposed = proxies && request.protocol !== 'https' && !isLoopback(request.ip);
    done(isExposed ? new Refusal('not_allowed', { message: "Use the site's https address" }) : undefined);
  });
}
