// Where things lie in device storage, and the envelope around each. Released formats must keep opening.
const FORMAT = 1;

export const SERVER_KEY = 'server';
export const SESSION_KEY = 'session';
export const CACHE_ROOT = 'cache/';

export function keysFor({ serverUrl, userId }) {
  const server = encodeURIComponent(serverUrl);
  return {
    everyonesWork: `work/${server}/`,
    work: `work/${server}/${userId}/`,
    edits: `edits/${server}/${userId}/`,
    versions: `versions/${server}/`,
    activeTemplates: `templates/${server}`,
    cache: `${CACHE_ROOT}${server}/${userId}/`,
  };
}

export const pack = (value) => JSON.stringify({ format: FORMAT, value });

/** Undefined if the text is damaged or from a newer release. */
export function unpack(text) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}

/** The `[rest of the key, text]` of each entry under a prefix. */
export async function entriesUnder(storage, prefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return entries.map(([key, text]) => [key.slice(prefix.length), text]);
}
