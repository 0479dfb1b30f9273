const LOCK = 'warehouse-picking';
// After a reload the old page may hold the lock a moment longer.
const HANDOVER_MS = 500;

/** Lets one tab work at a time, since tabs share storage. `onChange` hears whether this one may. */
export function holdTabLock(onChange) {
  let giveUp;

  function request(steal) {
    const queued = new AbortController();
    const giveNotice = setTimeout(() => onChange(false), HANDOVER_MS);
    let release;
    giveUp = () => {
      clearTimeout(giveNotice);
      queued.abort();
      release?.();
    };
    const hold = () => {
      clearTimeout(giveNotice);
      onChange(true);
      return new Promise((resolve) => (release = resolve));
    };
    navigator.locks.request(LOCK, steal ? { steal } : { signal: queued.signal }, hold).catch(() => {
      if (queued.signal.aborted) return;
      onChange(false);
      request(false);
    });
  }

  request(false);
  return {
    takeOver() {
      giveUp();
      request(true);
    },
    release: () => giveUp(),
  };
}
