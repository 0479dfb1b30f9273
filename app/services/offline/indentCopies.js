export const indentKey = (id) => ['indent', id];

// What else shows an indent's status or assignee.
const SUMMARIES = [['indents'], ['progress'], ['search']];

const withLines = (indent, saved) => ({
  ...indent,
  lines: indent.lines.map((line) => saved.get(line.id) ?? line),
});

const withoutTokens = ({ searchTokens, ...indent }) => indent;

/** Keeps the cached copies of indents in step with what this device has had the server accept. */
export function createIndentCopies({ api, reads }) {
  const readsUnderWay = new Set();

  /** After a refusal. Many lines can be refused at once, so it joins any read that is under way. */
  function doubt(id) {
    for (const queryKey of [indentKey(id), ...SUMMARIES])
      reads.client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  return {
    doubt,

    /** A line saved while the read was under way is newer than the read's own. */
    async read(id) {
      const savedSince = new Map();
      readsUnderWay.add(savedSince);
      const indent = await api.getIndent(id).finally(() => readsUnderWay.delete(savedSince));
      return withLines(withoutTokens(indent), savedSince);
    },

    async keepLine(line) {
      for (const savedSince of readsUnderWay) savedSince.set(line.id, line);
      const queryKey = indentKey(line.indentId);
      const stored = await reads.recall(queryKey);
      reads.put(queryKey, (indent = stored) => indent && withLines(indent, new Map([[line.id, line]])));
    },

    /** Makes a call that changes the indent itself, and brings every view of it up to date either way. */
    async change(id, call) {
      const indent = await call(id).catch((failure) => {
        if (failure.definite) doubt(id);
        throw failure;
      });
      const queryKey = indentKey(indent.id);
      await reads.client.cancelQueries({ queryKey });
      reads.put(queryKey, withoutTokens(indent));
      reads.refresh(...SUMMARIES);
      return indent;
    },
  };
}
