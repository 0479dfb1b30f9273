import { useNavigation, useRoute } from '@react-navigation/native';
import { announce } from '../utils/announce';
import { useAction } from './useAction';
import { useWorkspace } from './useWorkspace';

function announceSave({ stored, synced }) {
  if (synced) announce('Draft synced');
  else if (stored) announce('Saved on this device. Not synced yet.', 'caution');
  else announce('Not saved, and not synced', 'danger');
}

/** Holds no answers, so that typing never draws the form again. */
export function useFill() {
  const navigation = useNavigation();
  const { id, focus } = useRoute().params;
  const { drafts } = useWorkspace();

  return {
    id,
    /** The question that Review sent the user to. */
    focus,
    save: useAction(async () => announceSave(await drafts.save(id))),
    review() {
      navigation.setParams({ focus: undefined });
      navigation.navigate('Review', { id });
    },
    discard() {
      navigation.goBack();
      drafts.discard(id);
    },
  };
}
