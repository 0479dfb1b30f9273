import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { entryFor } from '../../rules/answers';
import { clashChoices, inputFor } from '../../rules/draft';
import { selectRecord } from '../redux/workSlice';
import { useWorkspace } from './useWorkspace';

/** One question of a draft, which changes only when that question does. */
export function useDraftAnswer(draftId, question) {
  const { drafts } = useWorkspace();
  const fromDraft = (read) => (state) => {
    const draft = selectRecord(state, draftId);
    return draft && read(draft);
  };

  const { input, value } =
    useSelector(
      fromDraft((draft) => ({
        input: inputFor(draft, question),
        value: entryFor(draft.answers, question.id),
      })),
      shallowEqual,
    ) ?? {};
  const choices = useSelector(
    fromDraft((draft) => clashChoices(draft, question.id)),
    shallowEqual,
  );

  return {
    input,
    value,
    choices,
    onInput: useCallback((next) => drafts.answer(draftId, question, next), [drafts, draftId, question]),
    onChoose: (chosen) => drafts.choose(draftId, question.id, chosen),
  };
}
