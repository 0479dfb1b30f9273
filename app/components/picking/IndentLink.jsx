import { useState } from 'react';
import IndentLookup from './IndentLookup';
import LookupField from './LookupField';

/** The indent that a new checklist is about, or null. */
export default function IndentLink({ indent, onChange }) {
  const [choosing, setChoosing] = useState(false);

  function choose(chosen) {
    onChange(chosen);
    setChoosing(false);
  }

  return (
    <>
      <LookupField
        label="Indent (optional)"
        value={indent?.number ?? 'None'}
        onPress={() => setChoosing(true)}
      />
      {choosing && <IndentLookup onChoose={choose} onClose={() => setChoosing(false)} />}
    </>
  );
}
