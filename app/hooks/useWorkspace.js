import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectProfile } from '../redux/sessionSlice';
import { selectWork } from '../redux/workSlice';
import { watchSyncTriggers } from '../services/offline/syncTriggers';
import { useDevice } from './useDevice';

export const WorkspaceContext = createContext(null);

export const useWorkspace = () => useContext(WorkspaceContext);
export const useProfile = () => useSelector(selectProfile);
export const useOffline = () => useSelector((state) => selectWork(state).offline);

/** The signed-in user's workspace, kept syncing; null when nobody is signed in. */
export function useLiveWorkspace() {
  const device = useDevice();
  const workspace = useProfile() && device.workspace();
  useEffect(() => (workspace ? watchSyncTriggers(workspace) : undefined), [workspace]);
  return workspace;
}

/** A selector that rests while its screen is covered, so that typing costs nothing in the lists behind it. */
export function useVisibleSelector(selector, isEqual) {
  const store = useStore();
  const focused = useIsFocused();
  const whenCovered = useMemo(() => !focused && selector(store.getState()), [focused, selector, store]);
  return useSelector(focused ? selector : () => whenCovered, isEqual);
}
