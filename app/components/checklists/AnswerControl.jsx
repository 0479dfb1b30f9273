import ChoiceBox from '../common/ChoiceBox';
import NumberBox from '../common/NumberBox';
import OptionButtons from '../common/OptionButtons';
import TextBox from '../common/TextBox';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export default function AnswerControl({ question, input, invalid, onInput }) {
  const label = question.required ? `${question.text} (required)` : question.text;
  const typing = { label, invalid, value: String(input ?? ''), onChangeText: onInput };

  switch (question.type) {
    case 'yesno':
      return <OptionButtons label={label} options={YES_OR_NO} value={input} onChange={onInput} />;
    case 'choice': {
      const options = question.options.map((option) => ({ value: option, label: option }));
      return <ChoiceBox label={label} options={options} value={input} invalid={invalid} onChange={onInput} />;
    }
    case 'number':
      return <NumberBox signed={question.min === null || question.min < 0} {...typing} />;
    default:
      return <TextBox multiline {...typing} />;
  }
}
