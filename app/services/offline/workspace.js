import { may } from '../../../rules/roles';
import { selectWork, versionKey, workChanged, workCleared } from '../../redux/workSlice';
import { createBackoff } from './backoff';
import { createDeviceWriter } from './deviceWriter';
import { createDraftActions } from './draftActions';
import { draftKind } from './draftKind';
import { refreshDrafts } from './draftRefresh';
import { createIndentCopies } from './indentCopies';
import { createLineActions } from './lineActions';
import { lineKind } from './lineKind';
import { createKeptEdits } from './keptEdits';
import { createLocalRecords } from './localRecords';
import { keysFor } from './storedFormat';
import { createSyncLoop, ignoreCallFailure } from './syncLoop';
import { createTemplateShelf } from './templateShelf';
import { watchApi } from './watchedApi';

export const REFRESHED_AT = ['refreshedAt'];

/**
 * One user's work on one server, from sign-in until `close`. Call `load` first, then `tryNow`.
 * `reads` is the read cache; `onProfile` and `onSignedOut` tell the session what the server said of it.
 */
export function createWorkspace({
  store: appStore,
  storage,
  calls,
  reads,
  session,
  newId,
  onProfile,
  onSignedOut,
}) {
  let open = true;
  const isOpen = () => open;
  const store = { getState: appStore.getState, dispatch: (action) => open && appStore.dispatch(action) };
  const work = () => selectWork(store.getState());
  const set = (field, value) => work()[field] !== value && store.dispatch(workChanged({ [field]: value }));

  const userId = session.profile.id;
  const keys = keysFor({ serverUrl: session.serverUrl, userId });
  const backoff = createBackoff(tryNow);
  const api = watchApi(calls, { isOpen, onOutcome });
  const writer = createDeviceWriter({ storage, makeRoom: reads.evict, onFailing });
  const records = createLocalRecords({ store, storage, writer, keys, isOpen });
  const shelf = createTemplateShelf({ store, storage, writer, keys, api, onRewritten: voidReviews });
  const indents = createIndentCopies({ api, reads });
  const loop = createSyncLoop({
    records,
    kinds: { draft: draftKind({ api, onEnded }), line: lineKind({ api, indents }) },
    canSend: () => open && !work().offline,
    onBusy: (busy) => set('sending', busy),
  });

  function onOutcome(failure) {
    if (failure?.status === 401) return onSignedOut(failure);
    if (failure && !failure.definite) backoff.schedule();
    const wasOffline = work().offline;
    set('offline', Boolean(failure?.unreachable));
    if (wasOffline && !work().offline) {
      loop.sendAll();
      reads.refresh();
    }
  }

  function onFailing(failing) {
    set('storageFailing', failing);
    if (failing && open) backoff.schedule();
  }

  function onEnded(run) {
    if (run.status === 'submitted') reads.put(['run', run.id], run);
    reads.refresh(['runs'], ['progress']);
  }

  function voidReviews(key) {
    const affected = records.all().filter((record) => versionKey(record) === key);
    for (const draft of affected) records.put(draft.id, { ...draft, review: 'none' });
  }

  async function refresh() {
    const profile = await api.getProfile();
    if (!open) return;
    onProfile(profile);
    if (!may(profile, 'fillChecklists')) return;
    await Promise.all([shelf.refresh(), refreshDrafts({ api, userId, records, shelf, loop })]);
    reads.put(REFRESHED_AT, Date.now());
  }

  /** Every trigger ends here: launch, foreground, a network hint, the back-off, a tap. Safe to overlap. */
  async function tryNow() {
    if (!open) return;
    await Promise.all([writer.retry(), loop.sendAll(), refresh().catch(ignoreCallFailure)]);
    set('tried', true);
    await loop.sendAll();
    backoff.relax();
  }

  /** Asks the server once if it was last found unreachable, so that a tap never trusts old news. */
  async function reconnect() {
    if (work().offline) await api.getProfile().catch(ignoreCallFailure);
  }

  return {
    api,
    reads,
    tryNow,
    sendAll: loop.sendAll,
    drafts: createDraftActions({ records, shelf, loop, newId, reconnect }),
    lines: createLineActions({ records, loop, reconnect }),
    indents,
    keptEdits: createKeptEdits({ storage, writer, keys }),
    newId,
    load: () => Promise.all([records.load(), shelf.load()]),
    close() {
      store.dispatch(workCleared());
      open = false;
      backoff.stop();
      loop.stop();
      reads.close();
    },
  };
}
