import { nextLineRequest, settleLine } from '../../../rules/lineSync';

/** How the sync loop handles a line. `indents` is the device's copies of indents. */
export const lineKind = ({ api, indents }) => ({
  nextRequest: nextLineRequest,

  // The copy takes the line before its record goes, so that the old quantity never shows in between.
  async send({ indentId, id }, pick) {
    const { line } = await api.saveLine(indentId, id, pick);
    await indents.keepLine(line);
  },

  settle(record, reply) {
    if (reply.code !== 'ok') indents.doubt(record.indentId);
    return settleLine(record, reply);
  },
});
