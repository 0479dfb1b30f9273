import { create } from 'axios';
import { CallFailure } from './failure';

export const TIMEOUT_MS = 15_000;

const isOurError = (data) => typeof data?.code === 'string' && typeof data.message === 'string';

// A Wi-Fi login page also answers 200, so each call names a field that our server's reply `holds`.
function bodyOf({ status, data, config }) {
  const ours = config.holds ? data?.[config.holds] !== undefined : status === 204;
  if (!ours) throw CallFailure.silence();
  return data;
}

function asFailure({ response, code }) {
  if (isOurError(response?.data)) throw new CallFailure(response.status, response.data);
  throw CallFailure.silence(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Calls resolve to the reply's body, or reject with a CallFailure. */
export function createHttp({ serverUrl, token }) {
  const http = create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.request.use((config) => {
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  http.interceptors.response.use(bodyOf, asFailure);
  return http;
}

export const RECORD = { holds: 'id' };
export const page = (params) => ({ holds: 'items', params });

/** Reads a list to its end. */
export async function allPages(list, filters = {}) {
  const items = [];
  let cursor;
  do {
    const reply = await list({ ...filters, limit: 200, cursor });
    items.push(...reply.items);
    cursor = reply.next;
  } while (cursor);
  return items;
}

/** Tags a path, so that an id from a link stays one segment of it. */
export const path = (parts, ...values) => String.raw({ raw: parts }, ...values.map(encodeURIComponent));
