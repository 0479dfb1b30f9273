import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { clashChoices, unsentQuestionIds } from '../../rules/draft';
import { entryFor } from '../../rules/answers';
import { selectRecord } from '../redux/workSlice';
import { useWorkspace } from './useWorkspace';

/** Work that a submit or a discard overtook. `unsent` maps each question concerned to this device's answer. */
export function useEndedDraft(id) {
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const draft = useSelector((state) => selectRecord(state, id));
  const started = useRef(false);
  const ownAnswer = (questionId) =>
    (clashChoices(draft, questionId) ?? [entryFor(draft.answers, questionId)])[0];

  return {
    submitted: draft?.ended === 'submitted',
    unsent: new Map(
      draft ? unsentQuestionIds(draft).map((questionId) => [questionId, ownAnswer(questionId)]) : [],
    ),
    openRecord: () => navigation.navigate('Record', { id }),
    startAgain() {
      if (started.current) return;
      started.current = true;
      navigation.replace('Fill', { id: drafts.startAgain(id) });
    },
    dismiss() {
      navigation.popTo('Tabs', { screen: 'Checklists' });
      drafts.discard(id);
    },
  };
}
