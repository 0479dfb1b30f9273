import { memo } from 'react';
import { useDraftAnswer } from '../../hooks/useDraftAnswer';
import ClashCard from './ClashCard';
import QuestionCard from './QuestionCard';

function DraftQuestion({ draftId, question, number, pointedAt }) {
  const { choices, onChoose, ...answer } = useDraftAnswer(draftId, question);
  if (choices) return <ClashCard question={question} number={number} choices={choices} onChoose={onChoose} />;
  return <QuestionCard question={question} number={number} pointedAt={pointedAt} {...answer} />;
}

export default memo(DraftQuestion);
