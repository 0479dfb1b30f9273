import { isPendingSync, needsAttention } from '../../rules/draftSync';
import { isStuckLine } from '../../rules/lineSync';
import { counted, dotted } from './wording';

/** A line stays on the device only until the server has it, so every line counts. */
export function countUnsent(records) {
  const drafts = records.filter((record) => record.kind === 'draft' && isPendingSync(record));
  const lines = records.filter((record) => record.kind === 'line');
  return {
    drafts: drafts.filter((draft) => !draft.discarding).length,
    discards: drafts.filter((draft) => draft.discarding).length,
    lines: lines.length,
    stuckDrafts: drafts.filter((draft) => !draft.discarding && needsAttention(draft)).length,
    stuckLines: lines.filter(isStuckLine).length,
  };
}

function amount(drafts, lines, discards = 0) {
  const parts = Object.entries({ draft: drafts, line: lines, discard: discards });
  return parts
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun))
    .join(' and ');
}

/** What the floating pill says, and the tab that it opens if something needs the user; null if all is well. */
export function pillFor({ drafts, lines, stuckDrafts, stuckLines, offline, sending, storageFailing }) {
  if (stuckDrafts + stuckLines > 0) {
    const text = `${amount(stuckDrafts, stuckLines)} ${stuckDrafts + stuckLines === 1 ? 'needs' : 'need'} attention`;
    return { tone: 'danger', icon: 'alert-circle', text, opens: stuckDrafts > 0 ? 'Checklists' : 'Indents' };
  }
  const unsent = amount(drafts, lines);
  if (offline) {
    const text = dotted(
      'Offline',
      unsent && `${unsent} ${storageFailing ? 'not sent' : 'saved on this device'}`,
    );
    return { tone: 'caution', icon: 'cloud-offline-outline', text };
  }
  return sending && unsent ? { tone: 'accent', icon: 'sync-outline', text: `Syncing ${unsent}` } : null;
}

export function signOutWarning({ drafts, lines, discards, storageFailing }) {
  const unsent = amount(drafts, lines, discards);
  if (!unsent) return null;
  const fate = storageFailing
    ? 'This device cannot store your latest changes, so signing out now loses them.'
    : 'Your work stays on this device, and is sent when you next sign in here.';
  return `Not sent yet: ${unsent}. ${fate}`;
}
