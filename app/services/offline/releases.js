/** Phones get a new release by installing it. */
export function watchForRelease() {}
