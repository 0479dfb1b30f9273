import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSession } from '../redux/sessionSlice';
import { signOutWarning } from '../utils/syncWording';
import { useDevice } from './useDevice';
import { useSyncStatus } from './useSyncStatus';
import { useWorkspace } from './useWorkspace';

export function useSignOut() {
  const device = useDevice();
  const workspace = useWorkspace();
  const { serverUrl } = useSelector(selectSession);
  const warning = signOutWarning(useSyncStatus());
  const [asking, setAsking] = useState(false);

  function begin() {
    if (!warning) return device.signOut();
    workspace.tryNow();
    setAsking(true);
  }

  return { serverUrl, warning, asking, begin, confirm: device.signOut, cancel: () => setAsking(false) };
}
