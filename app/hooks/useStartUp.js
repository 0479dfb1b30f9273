import { useFonts } from 'expo-font';
import { useEffect, useRef, useState } from 'react';
import { FONT_FILES } from '../constants/fontFiles';
import { holdTabLock } from '../services/offline/tabLock';
import { useDevice } from './useDevice';

/** `phase` is "starting", "ready", "elsewhere" (another tab is working) or "unreadable" (storage failed). */
export function useStartUp() {
  const device = useDevice();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [phase, setPhase] = useState('starting');
  const [attempt, setAttempt] = useState(0);
  const lock = useRef(null);

  useEffect(() => {
    let held = false;
    lock.current = holdTabLock((isHeld) => {
      held = isHeld;
      setPhase(held ? 'starting' : 'elsewhere');
      if (!held) return device.stop();
      device.start().then(
        () => (held ? setPhase('ready') : device.stop()),
        () => held && setPhase('unreadable'),
      );
    });
    return () => {
      held = false;
      lock.current.release();
      device.stop();
    };
  }, [device, attempt]);

  return {
    // The system's font will do if ours cannot be had.
    phase: fontsLoaded || fontError ? phase : 'starting',
    takeOver: () => lock.current.takeOver(),
    retry: () => setAttempt(attempt + 1),
  };
}
