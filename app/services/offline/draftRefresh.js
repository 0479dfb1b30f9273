import { draftFromRun } from '../../../rules/draft';
import { allPages } from '../api/http';
import { replyTo } from './syncLoop';

/** Brings in what happened to the user's drafts elsewhere, without ever undoing newer news of them. */
export async function refreshDrafts({ api, userId, records, shelf, loop }) {
  const isCurrent = loop.beginRead();
  const runs = await allPages(api.listRuns, { status: 'draft', userId });

  for (const run of runs) {
    const draft = records.get(run.id);
    if (!isCurrent(run.id) || draft?.ended || records.isUnreadable(run.id)) continue;
    if (!draft) {
      loop.noteReply(run.id);
      records.put(run.id, draftFromRun(run));
    } else if (JSON.stringify(draft.base) !== JSON.stringify(run)) {
      loop.takeReply(run.id, { code: 'ok', run });
    } else {
      loop.noteReply(run.id);
    }
  }

  const listed = new Set(runs.map((run) => run.id));
  for (const draft of records.all().filter(({ kind }) => kind === 'draft')) {
    const { id } = draft;
    // Absence from a list proves nothing: the run may have moved between pages.
    if (draft.base && !draft.ended && !listed.has(id) && isCurrent(id)) {
      const reply = await replyTo(api.getRun(id).then((run) => ({ run })));
      if (isCurrent(id)) loop.takeReply(id, reply);
    }
    await replyTo(shelf.fetchVersionOf(draft));
  }
}
