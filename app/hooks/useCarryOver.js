import { useSelector } from 'react-redux';
import { carryAnswers } from '../../rules/carryOver';
import { hasClashes } from '../../rules/draft';
import { selectRecord } from '../redux/workSlice';

/** What would become of a draft's answers in another version. An `unsettled` draft has two for some question. */
export function useCarryOver(id, from, to) {
  const draft = useSelector((state) => selectRecord(state, id)) ?? { answers: {}, clashes: {} };
  return { ...carryAnswers(draft.answers, from.questions, to.questions), unsettled: hasClashes(draft) };
}
