import { useRef, useState } from 'react';

/** Runs something that waits for the server, once at a time however often it is tapped. */
export function useAction(action) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, failure: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    try {
      await action(...args);
      setState({ busy: false, failure: null });
    } catch (failure) {
      setState({ busy: false, failure });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
