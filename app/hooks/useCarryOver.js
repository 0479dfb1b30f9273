import { useSelector } from 'react-redux';
import { carryAnswers } from '../../rules/carryOver';
import { selectRecord } from '../redux/workSlice';

/** What would become of a draft's answers in another version. */
export function useCarryOver(id, from, to) {
  const answers = useSelector((state) => selectRecord(state, id)?.answers);
  return carryAnswers(answers ?? {}, from.questions, to.questions);
}
