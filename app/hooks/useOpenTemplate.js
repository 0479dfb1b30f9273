import { useEffect, useState } from 'react';
import { createFormStore, formActions, selectUnsaved } from '../redux/templateFormSlice';
import { useRead } from './useRead';
import { useTemplates } from './useTemplates';
import { useWorkspace } from './useWorkspace';

function keepOnDevice(store, keptEdits) {
  let kept = selectUnsaved(store.getState());
  return store.subscribe(() => {
    const unsaved = selectUnsaved(store.getState());
    if (unsaved !== kept) keptEdits.keep(store.getState().id, unsaved);
    kept = unsaved;
  });
}

/**
 * Opens the editor's `store` on this user's unsaved edits, or else on the newest version, and keeps it in step
 * with the device and the server. Until there is a store, `read` says why not.
 */
export function useOpenTemplate({ id, isNew }) {
  const { keptEdits } = useWorkspace();
  const listRead = useTemplates();
  const keptRead = useRead(['keptEdits', id], () => keptEdits.find(id), { persister: undefined, gcTime: 0 });
  const kept = keptRead.data;
  const template = listRead.data?.find((listed) => listed.id === id);

  const [store, setStore] = useState(null);
  if (!store && kept !== undefined && (kept || template || isNew))
    setStore(createFormStore({ id, kept, template }));

  useEffect(() => (store ? keepOnDevice(store, keptEdits) : undefined), [store, keptEdits]);
  useEffect(() => {
    if (store && template?.version > (store.getState().base?.version ?? 0))
      store.dispatch(formActions.overtaken(template));
  }, [store, template]);

  return { store, read: kept === undefined ? keptRead : listRead };
}
