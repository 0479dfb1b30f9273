import { AppState } from 'react-native';

/**
 * Registers the service worker. A new release waits, so that no page changes under its user: it is taken up
 * at the next launch, or when the function given to `onWaiting` is called.
 */
export async function watchForRelease(onWaiting) {
  if (__DEV__) return;
  const workers = navigator.serviceWorker;
  const takeUp = (worker) => {
    worker.addEventListener('statechange', () => worker.state === 'activated' && window.location.reload());
    worker.postMessage({ type: 'SKIP_WAITING' });
  };

  const registration = await workers.register('/app/service-worker.js');
  if (registration.waiting && workers.controller) return takeUp(registration.waiting);

  const follow = (worker) =>
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed' && workers.controller) onWaiting(() => takeUp(worker));
    });
  follow(registration.installing);
  registration.addEventListener('updatefound', () => follow(registration.installing));

  // A handheld's tab stays open for weeks. The check fails without a network, and the next one makes up for it.
  AppState.addEventListener('change', (state) => state === 'active' && registration.update().catch(() => {}));
}
