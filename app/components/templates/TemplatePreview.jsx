import { memo } from 'react';
import { answerFromInput, entryFor } from '../../../rules/answers';
import { useTemplatePreview } from '../../hooks/useTemplatePreview';
import QuestionCard from '../checklists/QuestionCard';
import QuestionList from './QuestionList';

const TrialQuestion = memo(function TrialQuestion({ question, number, input, answer }) {
  return (
    <QuestionCard
      question={question}
      number={number}
      input={input}
      value={answerFromInput(question, input)}
      onInput={(next) => answer(question.id, next)}
    />
  );
});

export default function TemplatePreview({ editor }) {
  const { questions, inputs, answer } = useTemplatePreview();
  return (
    <QuestionList
      editor={editor}
      data={questions}
      renderItem={({ item, index }) => (
        <TrialQuestion
          key={item.id}
          question={item}
          number={index + 1}
          input={entryFor(inputs, item.id)}
          answer={answer}
        />
      )}
    />
  );
}
