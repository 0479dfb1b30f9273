import { editLine, lineRecord } from '../../../rules/lineSync';

export const isLineOf = (indentId) => (record) => record.kind === 'line' && record.indentId === indentId;

/** Everything that a picker does to lines. Each writes the device first; only `send` waits. */
export function createLineActions({ records, loop, reconnect }) {
  const unsentOf = (indentId) => records.all().filter(isLineOf(indentId));

  return {
    edit(indent, line, change) {
      records.put(line.id, editLine(records.get(line.id) ?? lineRecord(indent, line), change));
      loop.sendSoon(line.id);
    },

    /** Sends an indent's lines now, refused ones too, and tells whether the server has them all. */
    async send(indentId) {
      for (const record of unsentOf(indentId))
        if (record.refusal) records.put(record.id, { ...record, refusal: null });
      await reconnect();
      await loop.sendAll(isLineOf(indentId));
      return unsentOf(indentId).length === 0;
    },

    drop: (indentId) => unsentOf(indentId).forEach(({ id }) => records.put(id, null)),
  };
}
