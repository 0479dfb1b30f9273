import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectWork } from '../redux/workSlice';
import { REFRESHED_AT } from '../services/offline/workspace';
import { useAction } from './useAction';
import { useOffline, useWorkspace } from './useWorkspace';

/** Keeps drafts and templates fresh for a screen that lists them. `staleSince` is set only while offline. */
export function useWorkRefresh() {
  const { tryNow, reads } = useWorkspace();
  const offline = useOffline();
  const tried = useSelector((state) => selectWork(state).tried);
  const manual = useAction(tryNow);
  const [refreshedAt, setRefreshedAt] = useState();

  useFocusEffect(
    useCallback(() => {
      tryNow();
    }, [tryNow]),
  );
  useEffect(() => {
    if (offline) reads.recall(REFRESHED_AT).then(setRefreshedAt);
  }, [offline, reads]);

  return {
    loading: !tried && !offline,
    staleSince: offline ? refreshedAt : undefined,
    refresh: () => manual.run(),
    refreshing: manual.busy,
  };
}
