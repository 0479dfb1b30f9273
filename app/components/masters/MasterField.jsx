import ChoiceBox from '../common/ChoiceBox';
import Labelled from '../common/Labelled';
import PasswordField from '../common/PasswordField';
import TextField from '../common/TextField';

const KEYBOARDS = {
  code: { autoCapitalize: 'characters', autoCorrect: false },
  word: { autoCapitalize: 'none', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  // Otherwise a browser fills in the administrator's own.
  password: { autoComplete: 'new-password' },
};

export default function MasterField({
  field: { type, label, hint, options, value, problem, onChange },
  ...input
}) {
  if (type === 'choice') {
    return (
      <Labelled label={label} problem={problem} hint={options.find((option) => option.value === value)?.hint}>
        <ChoiceBox label={label} options={options} value={value} invalid={problem} onChange={onChange} />
      </Labelled>
    );
  }
  const Field = type === 'password' ? PasswordField : TextField;
  return (
    <Field
      label={label}
      hint={hint}
      problem={problem}
      value={value}
      onChangeText={onChange}
      autoComplete="off"
      {...KEYBOARDS[type]}
      {...input}
    />
  );
}
