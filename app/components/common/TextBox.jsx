import { Platform } from 'react-native';
import { TextInput } from 'react-native-paper';
import { CORNER, GAP, TARGET, TYPE_SCALE } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';

// Paper would animate its floating label, which we don't use, after every keystroke.
const STILL = { animation: { scale: 0 } };

/** Paper's input. `label` is its accessible name only; TextField adds a visible one. */
export default function TextBox({ label, invalid, style, ...input }) {
  const styles = useStyles();
  return (
    <TextInput
      mode="outlined"
      theme={STILL}
      aria-label={label}
      aria-invalid={Boolean(invalid)}
      error={Boolean(invalid)}
      outlineStyle={styles.outline}
      style={[styles.box, !input.multiline && styles.oneLine, style]}
      contentStyle={input.multiline && styles.manyLines}
      {...input}
    />
  );
}

const useStyles = stylesFor((palette) => ({
  box: { fontSize: TYPE_SCALE.body.fontSize, backgroundColor: palette.card },
  outline: { borderRadius: CORNER.control },
  oneLine: { minHeight: TARGET.main },
  manyLines: {
    minHeight: 80,
    maxHeight: 200,
    paddingTop: GAP.snug,
    paddingBottom: GAP.snug,
    // Phones grow a multi-line input by themselves.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
