import { useIsFocused, useNavigation } from '@react-navigation/native';
import { homeCounts } from '../utils/homeCounts';
import { useDraftSummaries } from './useDraftSummaries';
import { useRead } from './useRead';
import { useWorkRefresh } from './useWorkRefresh';
import { useProfile } from './useWorkspace';

// A supervisor leaves Home open to watch the shift.
const READ_AGAIN_MS = 60_000;

export function useProgress() {
  const navigation = useNavigation();
  const { id: userId } = useProfile();
  const drafts = useDraftSummaries();
  const work = useWorkRefresh();
  const read = useRead(['progress'], (api) => api.getProgress(), {
    refetchInterval: useIsFocused() && READ_AGAIN_MS,
  });

  return {
    read: { ...read, refresh: () => Promise.all([read.refresh(), work.refresh()]) },
    counts: homeCounts({ progress: read.data, savedAt: read.savedAt, userId, ownDrafts: drafts.length }),
    drafts,
    openIndents: (show) => navigation.navigate('Indents', { show }),
    openChecklists: (show) => navigation.navigate('Checklists', { show }),
    resume: (id) => navigation.navigate('Fill', { id }),
  };
}
