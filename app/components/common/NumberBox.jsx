import { useRef } from 'react';
import { flipSign } from '../../../rules/numbers';
import { CORNER, TARGET } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import Across, { FILL } from './Across';
import Tappable from './Tappable';
import TextBox from './TextBox';
import Words from './Words';

/** Text on a decimal keypad. Many have no minus, so a `signed` box brings its own key. */
export default function NumberBox({ signed, ...input }) {
  const styles = useStyles();
  const box = useRef(null);

  // The digits usually come after the sign.
  function flip() {
    input.onChangeText(flipSign(input.value));
    box.current.focus();
  }

  return (
    <Across>
      <TextBox ref={box} inputMode="decimal" autoComplete="off" autoCorrect={false} style={FILL} {...input} />
      {signed && (
        <Tappable aria-label={`Plus or minus: ${input.label}`} style={styles.sign} onPress={flip}>
          <Words kind="title">±</Words>
        </Tappable>
      )}
    </Across>
  );
}

const useStyles = stylesFor((palette) => ({
  sign: {
    minWidth: TARGET.main,
    minHeight: TARGET.main,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: palette.hairline,
  },
}));
