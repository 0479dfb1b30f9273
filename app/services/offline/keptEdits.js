import { entriesUnder, unpack } from './storedFormat';

/** One user's unsaved template edits. They outlive the session and the app, and are never sent without a tap. */
export const createKeptEdits = ({ storage, writer, keys }) => ({
  /** Null forgets them. */
  keep: (id, edits) => writer.write(keys.edits + id, edits),
  find: async (id) => unpack(await storage.getItem(keys.edits + id)) ?? null,
  all: async () => (await entriesUnder(storage, keys.edits)).map(([, text]) => unpack(text)).filter(Boolean),
});
