import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import { useSelector } from 'react-redux';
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

const unchanged = () => true;

/** A selector that rests while its screen is covered, so that typing never redraws the lists behind it. */
export const useVisibleSelector = (selector, isEqual) =>
  useSelector(selector, useIsFocused() ? isEqual : unchanged);
