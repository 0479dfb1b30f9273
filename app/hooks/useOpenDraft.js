import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord, selectVersionOf } from '../redux/workSlice';
import { useAction } from './useAction';
import { useWorkspace } from './useWorkspace';

function phaseOf(draft) {
  if (draft?.kind !== 'draft' || draft.discarding) return 'gone';
  return draft.ended ? 'ended' : 'open';
}

/**
 * What Fill and Review both need: the draft's `phase` and its own `version`. Nothing here changes with an
 * answer. A draft that is gone, submitted here or elsewhere, gives way to the server's record of it.
 */
export function useOpenDraft(id) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const phase = useSelector((state) => phaseOf(selectRecord(state, id)));
  const version = useSelector((state) => selectVersionOf(state, selectRecord(state, id)));
  const retry = useAction(useWorkspace().tryNow);

  useEffect(() => {
    if (phase !== 'gone' || !focused) return;
    const before = navigation.getState().routes.filter(({ name }) => name !== 'Fill' && name !== 'Review');
    navigation.reset({ index: before.length, routes: [...before, { name: 'Record', params: { id } }] });
  }, [phase, focused, navigation, id]);

  return { phase, version, retry };
}
