import { useNavigation, useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectRecord, selectVersionOf } from '../redux/workSlice';
import { useRead } from './useRead';

/** A run with its own version's questions. `read` is whichever of the two is still awaited or has failed. */
export function useRecord() {
  const navigation = useNavigation();
  const { id } = useRoute().params;
  const runRead = useRead(['run', id], (api) => api.getRun(id));
  const run = runRead.data;
  const onShelf = useSelector((state) => selectVersionOf(state, run));
  const versionRead = useRead(
    ['version', run?.templateId, run?.templateVersion],
    (api) => api.getTemplateVersion(run.templateId, run.templateVersion),
    { enabled: Boolean(run) && !onShelf, staleTime: Infinity },
  );
  const version = onShelf ?? versionRead.data;
  const isOwnDraft = useSelector((state) => selectRecord(state, id)?.discarding === false);

  return {
    run,
    version,
    read: run && !version ? versionRead : runRead,
    resume: isOwnDraft ? () => navigation.replace('Fill', { id }) : null,
    done: () => navigation.goBack(),
  };
}
