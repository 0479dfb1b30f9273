/** On a phone the next screen slides in, so it is not yet under the finger. */
export function guardDoubleTaps() {}
