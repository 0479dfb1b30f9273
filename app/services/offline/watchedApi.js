import { CallFailure } from '../api/failure';

/**
 * The same calls, each telling `onOutcome` of its failure, or of null. Once the session has closed they
 * neither leave nor land, so a late reply never reaches the next user.
 */
export function watchApi(api, { isOpen, onOutcome }) {
  function requireOpen() {
    if (!isOpen()) throw CallFailure.silence();
  }

  const watch =
    (call) =>
    async (...args) => {
      requireOpen();
      const [outcome] = await Promise.allSettled([call(...args)]);
      requireOpen();
      onOutcome(outcome.reason ?? null);
      if (outcome.reason) throw outcome.reason;
      return outcome.value;
    };

  return Object.fromEntries(Object.entries(api).map(([name, call]) => [name, watch(call)]));
}
