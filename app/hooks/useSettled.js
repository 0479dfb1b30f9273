import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The value as it stood when it last rested, so that a typed word makes one request. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
