import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { SetupError } from './setupError.js';

const WEB_BUILD = fileURLToPath(new URL('../app/dist', import.meta.url));
const HOURS_IN_A_YEAR = 8760;

export const isLoopback = (host) => /^(localhost|::1|(::ffff:)?127(\.\d+){3})$/.test(host);

function insist(holds, message) {
  if (!holds) throw new SetupError(message);
}

function explained(message, attempt) {
  try {
    return attempt();
  } catch (error) {
    throw new SetupError(`${message}: ${error.message}`);
  }
}

function readTls({ TLS_CERT, TLS_KEY }) {
  if (!TLS_CERT && !TLS_KEY) return null;
  insist(TLS_CERT && TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither.');
  const cert = explained('Cannot read TLS_CERT', () => readFileSync(TLS_CERT));
  const key = explained('Cannot read TLS_KEY', () => readFileSync(TLS_KEY));
  explained('TLS_CERT and TLS_KEY must be a matching PEM pair', () => createSecureContext({ cert, key }));
  return { cert, key };
}

function isAddressOrRange(text) {
  const [, address, bits = 1] = /^([^/]*)(?:\/(\d+))?$/.exec(text) ?? [];
  return Number(bits) > 0 && Number(bits) <= { 4: 32, 6: 128 }[isIP(address)];
}

function readProxies({ TRUST_PROXY }) {
  if (!TRUST_PROXY) return null;
  const proxies = TRUST_PROXY.split(',').map((proxy) => proxy.trim());
  insist(proxies.every(isAddressOrRange), "TRUST_PROXY must be the proxy's IP address, such as 10.0.0.5.");
  return proxies;
}

function readTimeZone({ SITE_TIMEZONE }) {
  const format = explained(
    'SITE_TIMEZONE must be an IANA name, such as Asia/Kolkata',
    () => new Intl.DateTimeFormat('en', { timeZone: SITE_TIMEZONE || undefined }),
  );
  return format.resolvedOptions().timeZone;
}

/** Where the data is, which is all that the commands other than `serve` need. */
export function readStorage({ DATA_DIR, DATABASE_URL }) {
  insist(
    !DATABASE_URL || /^postgres(ql)?:\/\//.test(DATABASE_URL),
    'DATABASE_URL must be a PostgreSQL URL, such as postgres://user:password@host/warehouse.',
  );
  return { databaseUrl: DATABASE_URL || null, databaseFile: resolve(DATA_DIR || 'data', 'warehouse.db') };
}

/** `plainHttpApi` is the demo's: it offers the API, and not the web build, unencrypted on any host. */
export function readSettings(env, { plainHttpApi = false } = {}) {
  const host = env.HOST || '127.0.0.1';
  const port = Number(env.PORT || 3000);
  const sessionHours = Number(env.SESSION_HOURS || 16);
  const tls = readTls(env);
  const proxies = readProxies(env);

  insist(Number.isInteger(port) && port >= 0 && port <= 65535, 'PORT must be a number from 0 to 65535.');
  insist(
    sessionHours > 0 && sessionHours <= HOURS_IN_A_YEAR,
    `SESSION_HOURS must be a number above 0 and at most ${HOURS_IN_A_YEAR}.`,
  );
  insist(
    isLoopback(host) || tls || proxies || plainHttpApi,
    `HOST=${host} would send passwords over plain HTTP. Set TLS_CERT and TLS_KEY, or TRUST_PROXY.`,
  );

  const webDir = plainHttpApi ? null : WEB_BUILD;
  return { ...readStorage(env), host, port, tls, proxies, sessionHours, timeZone: readTimeZone(env), webDir };
}
