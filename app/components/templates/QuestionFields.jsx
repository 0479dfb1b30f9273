import { QUESTION_TYPES } from '../../../rules/answers';
import { isBlank } from '../../../rules/limits';
import { formatNumber } from '../../../rules/numbers';
import { questionOf, typedProblems } from '../../utils/templateForm';
import { TYPE_NAMES } from '../../utils/templateWording';
import { counted, dotted } from '../../utils/wording';
import Caption from '../common/Caption';
import ChoiceBox from '../common/ChoiceBox';
import Labelled from '../common/Labelled';
import NumberBox from '../common/NumberBox';
import OptionButtons from '../common/OptionButtons';
import TextField from '../common/TextField';

const TYPES = QUESTION_TYPES.map((value) => ({ value, label: TYPE_NAMES[value] }));
const NECESSITIES = [
  { value: true, label: 'Required' },
  { value: false, label: 'Optional' },
];
const ABOUT_LIMITS =
  'Min and max say what is possible, not what is acceptable. A reading outside them cannot be submitted, so leave room for a bad one.';

function LimitField({ label, limit, problem, onChange }) {
  const value = typeof limit === 'number' ? formatNumber(limit) : (limit ?? '');
  return (
    <Labelled label={label} problem={problem}>
      <NumberBox
        signed
        label={label}
        placeholder="No limit"
        invalid={problem}
        value={value}
        onChangeText={onChange}
      />
    </Labelled>
  );
}

/** What is wrong shows at once. What is only unfinished waits for the first try at saving. */
export default function QuestionFields({ question: { typed, checked, isNew, edit } }) {
  const problems = typedProblems(typed);
  const optionCount = questionOf(typed).options.length;
  return (
    <>
      <TextField
        multiline
        label="Wording"
        autoFocus={isNew && typed.text === ''}
        problem={(checked || !isBlank(typed.text)) && problems.text}
        value={typed.text}
        onChangeText={(text) => edit({ text })}
      />
      <Labelled label="Answer type">
        <ChoiceBox
          label="Answer type"
          options={TYPES}
          value={typed.type}
          onChange={(type) => type && edit({ type })}
        />
      </Labelled>
      {typed.type === 'choice' && (
        <TextField
          multiline
          label="Options"
          hint={dotted('One on each line', counted(optionCount, 'option'))}
          problem={(checked || optionCount > 1) && problems.options}
          value={typed.options.join('\n')}
          onChangeText={(lines) => edit({ options: lines.split('\n') })}
        />
      )}
      {typed.type === 'number' && (
        <>
          <LimitField
            label="Min"
            limit={typed.min}
            problem={problems.min}
            onChange={(min) => edit({ min })}
          />
          <LimitField
            label="Max"
            limit={typed.max}
            problem={problems.max}
            onChange={(max) => edit({ max })}
          />
          <Caption hint={ABOUT_LIMITS} />
        </>
      )}
      <OptionButtons
        label="Must it be answered?"
        options={NECESSITIES}
        value={typed.required}
        onChange={(required) => edit({ required })}
      />
    </>
  );
}
