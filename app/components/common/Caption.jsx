import Words from './Words';

/** The line under a field: its problem if it has one, else its hint. */
export default function Caption({ problem, hint, style }) {
  if (!problem && !hint) return null;
  return (
    <Words
      kind="detail"
      tone={problem ? 'danger' : 'quiet'}
      role={problem ? 'alert' : undefined}
      style={style}
    >
      {problem || hint}
    </Words>
  );
}
