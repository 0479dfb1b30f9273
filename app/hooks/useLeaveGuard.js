import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { askBeforeClosing } from '../services/pageClosing';

/**
 * Asks before a stacked screen with `unsaved` edits is left in any way. Show the result with LeaveDialog.
 * After a save, navigate inside `withoutAsking`, since `unsaved` stays true until the next render.
 */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const waved = useRef(false);

  usePreventRemove(unsaved, ({ data: { action } }) =>
    waved.current ? navigation.dispatch(action) : setHeldAction(action),
  );
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);

  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    withoutAsking(navigate) {
      waved.current = true;
      navigate();
      waved.current = false;
    },
  };
}
