import { answerInWords } from '../../utils/checklistWording';
import OptionButtons from '../common/OptionButtons';
import Panel from '../common/Panel';
import QuestionTitle from './QuestionTitle';

export default function ClashCard({ question, number, choices, onChoose }) {
  const options = choices.map((value, position) => ({
    value,
    label: answerInWords(value),
    detail: position === 0 ? 'This device' : 'Other device',
  }));
  return (
    <Panel outline="caution">
      <QuestionTitle question={question} number={number} />
      <OptionButtons label={`Choose an answer: ${question.text}`} options={options} onChange={onChoose} />
    </Panel>
  );
}
