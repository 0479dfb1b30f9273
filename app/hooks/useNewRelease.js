import { useEffect, useState } from 'react';
import { watchForRelease } from '../services/offline/releases';

/** The function that switches to a waiting release, or null. */
export function useNewRelease() {
  const [takeUp, setTakeUp] = useState(null);
  useEffect(() => {
    watchForRelease((waiting) => setTakeUp(() => waiting));
  }, []);
  return takeUp;
}
