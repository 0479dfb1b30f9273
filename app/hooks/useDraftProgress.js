import { shallowEqual, useSelector } from 'react-redux';
import { isAnswered } from '../../rules/answers';
import { isPendingSync } from '../../rules/draftSync';
import { selectNewestFor, selectRecord } from '../redux/workSlice';

export const useDraftProgress = (id) =>
  useSelector((state) => {
    const draft = selectRecord(state, id);
    if (!draft) return {};
    return {
      answered: Object.values(draft.answers).filter(isAnswered).length,
      pendingSync: isPendingSync(draft),
      indentNumber: draft.indentNumber,
      superseded: selectNewestFor(state, draft)?.version > draft.templateVersion,
    };
  }, shallowEqual);
