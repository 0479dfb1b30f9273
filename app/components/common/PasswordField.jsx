import { useState } from 'react';
import Across, { FILL } from './Across';
import GlyphButton from './GlyphButton';
import Labelled from './Labelled';
import TextBox from './TextBox';

/** Gloves mistype, so the password can be shown. */
export default function PasswordField({ label, problem, hint, ...input }) {
  const [shown, setShown] = useState(false);
  return (
    <Labelled label={label} problem={problem} hint={hint}>
      <Across>
        <TextBox
          label={label}
          invalid={problem}
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          style={FILL}
          {...input}
        />
        <GlyphButton
          quiet
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      </Across>
    </Labelled>
  );
}
