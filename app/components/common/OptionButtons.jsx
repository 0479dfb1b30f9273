import { memo } from 'react';
import { View } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import Across, { FILL } from './Across';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

const LONGEST_SIDE_BY_SIDE = 24;

const Option = memo(function Option({ option: { value, label, detail }, chosen, stacked, onChoose }) {
  const styles = useStyles();
  const { onAccent } = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.option, !stacked && FILL, chosen && styles.chosen]}
      onPress={() => !chosen && onChoose(value)}
    >
      <Across style={styles.words}>
        {chosen && <Glyph name="checkmark" color={onAccent} />}
        <Words kind="strong" tone={chosen ? 'onAccent' : 'plain'} style={styles.label}>
          {label}
        </Words>
      </Across>
      {detail && <Words kind="detail">{detail}</Words>}
    </Tappable>
  );
});

/** A few large buttons, of which at most one is chosen. Each option is `{value, label, detail?}`. */
export default function OptionButtons({ label, options, value, onChange }) {
  const styles = useStyles();
  const stacked = options.some((option) => option.label.length > LONGEST_SIDE_BY_SIDE);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !stacked && styles.sideBySide]}>
      {options.map((option, position) => (
        <Option
          key={position}
          option={option}
          chosen={option.value === value}
          stacked={stacked}
          onChoose={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  group: { gap: GAP.tight },
  sideBySide: { flexDirection: 'row' },
  option: {
    minHeight: TARGET.main,
    padding: GAP.tight,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: palette.hairline,
    userSelect: 'none',
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  words: { maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
}));
