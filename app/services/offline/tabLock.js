/** A phone runs one copy of the app, so the lock is always ours. */
export function holdTabLock(onChange) {
  onChange(true);
  return { takeOver() {}, release() {} };
}
