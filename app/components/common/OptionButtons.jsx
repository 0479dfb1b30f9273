import { memo } from 'react';
import { View } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import Across from './Across';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

const Option = memo(function Option({ option: { value, label, detail }, chosen, onChoose }) {
  const styles = useStyles();
  const { onAccent } = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.option, chosen && styles.chosen]}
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
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, position) => (
        <Option key={position} option={option} chosen={option.value === value} onChoose={onChange} />
      ))}
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  group: { flexDirection: 'row', gap: GAP.tight },
  option: {
    flex: 1,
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
