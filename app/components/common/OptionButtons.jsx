import { View } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import Across from './Across';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

/** A few large buttons, of which at most one is chosen. Each option is `{value, label, detail?}`. */
export default function OptionButtons({ label, options, value, onChange }) {
  const styles = useStyles();
  const { onAccent } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, position) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={position}
            role="radio"
            aria-checked={chosen}
            aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            style={[styles.option, chosen && styles.chosen]}
            onPress={() => !chosen && onChange(option.value)}
          >
            <Across style={styles.words}>
              {chosen && <Glyph name="checkmark" color={onAccent} />}
              <Words kind="strong" tone={chosen ? 'onAccent' : 'plain'} style={styles.label}>
                {option.label}
              </Words>
            </Across>
            {option.detail && <Words kind="detail">{option.detail}</Words>}
          </Tappable>
        );
      })}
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
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  words: { maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
}));
