const ENOUGH_FOR_A_GROUP = 64;

/**
 * Gives `write(work)`. Writes that are waiting run one after another in one transaction and share its
 * commit, since the wait for the disk costs far more than a write does. Each has a savepoint, so a
 * refusal undoes that write alone. None settles before the commit: even a refusal may describe what an
 * earlier write in the group did.
 */
export function groupCommit(sqlite, db) {
  const [begin, commit, rollback, mark, undo, release] = [
    'begin immediate',
    'commit',
    'rollback',
    'savepoint write',
    'rollback to write',
    'release write',
  ].map((text) => sqlite.prepare(text));
  let waiting = [];

  async function attempt({ work, resolve, reject }, transaction) {
    mark.run();
    try {
      const result = await work(transaction);
      release.run();
      return () => resolve(result);
    } catch (error) {
      // On a full disk SQLite abandons the whole transaction, and the earlier writes with it.
      if (!sqlite.inTransaction) throw error;
      undo.run();
      release.run();
      return () => reject(error);
    }
  }

  async function commitTogether(group, transaction) {
    begin.run();
    try {
      const outcomes = [];
      for (const write of group) outcomes.push(await attempt(write, transaction));
      commit.run();
      return outcomes;
    } finally {
      if (sqlite.inTransaction) rollback.run();
    }
  }

  async function flush() {
    const group = waiting;
    waiting = [];
    try {
      // Holding the one connection keeps readers from seeing what is not yet committed.
      const outcomes = await db.connection().execute((transaction) => commitTogether(group, transaction));
      for (const settle of outcomes) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  /** Takes in the requests that have already arrived, for as long as they bring more writes. No timer is set. */
  function gather(seen) {
    const isGrowing = waiting.length > seen && waiting.length < ENOUGH_FOR_A_GROUP;
    if (isGrowing) setImmediate(gather, waiting.length);
    else flush();
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(gather, 0);
    });
}
