import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo probes a public address. Only our server's replies say whether we are online.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Prompts the workspace when the network changes, and when the app comes and goes. Gives the undo. */
export function watchSyncTriggers(workspace) {
  let network;
  const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const before = network;
    network = `${type} ${isConnected}`;
    if (before && before !== network) workspace.tryNow();
  });
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? workspace.tryNow() : workspace.sendAll(),
  );
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
