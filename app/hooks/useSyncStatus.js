import { shallowEqual } from 'react-redux';
import { selectWork } from '../redux/workSlice';
import { countUnsent } from '../utils/syncWording';
import { useVisibleSelector } from './useWorkspace';

function selectSyncStatus(state) {
  const { records, offline, sending, storageFailing, unreadableIds } = selectWork(state);
  const unsent = countUnsent(Object.values(records));
  return { ...unsent, offline, sending, storageFailing, unreadable: unreadableIds.length };
}

export const useSyncStatus = () => useVisibleSelector(selectSyncStatus, shallowEqual);
