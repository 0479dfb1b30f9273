const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Runs `retry` after a wait that doubles. The jitter keeps a shift's handhelds from all calling at once. */
export function createBackoff(retry) {
  let timer = null;
  let wait = FIRST_WAIT_MS;

  function fire() {
    timer = null;
    wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    retry();
  }

  return {
    schedule() {
      timer ??= setTimeout(fire, wait * (0.5 + Math.random() / 2));
    },
    /** Call after a try. If nothing asked for another, the trouble is over. */
    relax() {
      if (timer === null) wait = FIRST_WAIT_MS;
    },
    stop: () => clearTimeout(timer),
  };
}
