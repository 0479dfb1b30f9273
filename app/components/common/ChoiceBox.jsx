import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { CORNER, GAP, TARGET, TYPE_SCALE } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

// On iOS the Picker is a tall wheel, so a field opens it. Android's draws its own arrow.
const IS_WHEEL = Platform.OS === 'ios';
const HAS_ARROW = Platform.OS === 'android';

/** One of `options`, each `{value, label}`. Choosing the placeholder gives undefined. */
export default function ChoiceBox({ label, options, value, onChange, placeholder = 'Choose…', invalid }) {
  const styles = useStyles();
  const { ink } = usePalette();
  const [open, setOpen] = useState(false);
  const entries = [{ label: placeholder }, ...options];
  // Positions stand in for values, which a browser's select would turn into text.
  const chosen = options.findIndex((option) => option.value === value) + 1;

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(chosen)}
      onValueChange={(position) => Number(position) !== chosen && onChange(entries[position].value)}
      dropdownIconColor={ink}
      style={!IS_WHEEL && styles.picker}
      itemStyle={styles.wheelItem}
    >
      {entries.map((entry, position) => (
        <Picker.Item key={position} label={entry.label} value={String(position)} />
      ))}
    </Picker>
  );

  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      {IS_WHEEL && (
        <Tappable
          aria-label={label}
          aria-valuetext={entries[chosen].label}
          aria-expanded={open}
          style={styles.opener}
          onPress={() => setOpen(!open)}
        >
          <Words>{entries[chosen].label}</Words>
        </Tappable>
      )}
      {(open || !IS_WHEEL) && picker}
      {!HAS_ARROW && <Glyph name={open ? 'chevron-up' : 'chevron-down'} color={ink} style={styles.arrow} />}
    </View>
  );
}

const useStyles = stylesFor((palette) => {
  const field = { minHeight: TARGET.main, paddingLeft: GAP.base, paddingRight: TARGET.least };
  const select = { ...field, appearance: 'none', borderWidth: 0, textOverflow: 'ellipsis' };
  return {
    box: {
      borderWidth: 1,
      borderRadius: CORNER.control,
      borderColor: palette.fieldEdge,
      backgroundColor: palette.card,
    },
    invalid: { borderColor: palette.tones.danger.ink },
    picker: {
      ...TYPE_SCALE.body,
      minHeight: TARGET.main,
      color: palette.ink,
      ...Platform.select({ web: { ...select, borderRadius: CORNER.control, backgroundColor: palette.card } }),
    },
    wheelItem: { color: palette.ink },
    opener: { ...field, justifyContent: 'center' },
    arrow: { position: 'absolute', top: 17, right: GAP.base, pointerEvents: 'none' },
  };
});
