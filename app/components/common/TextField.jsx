import Labelled from './Labelled';
import TextBox from './TextBox';

export default function TextField({ label, problem, hint, style, ...input }) {
  return (
    <Labelled label={label} problem={problem} hint={hint} style={style}>
      <TextBox label={label} invalid={problem} {...input} />
    </Labelled>
  );
}
