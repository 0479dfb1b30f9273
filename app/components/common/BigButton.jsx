import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { CORNER, GAP, TARGET, TYPE_SCALE } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';

const LOOKS = {
  main: ({ accent, onAccent }) => [accent, onAccent, accent],
  plain: ({ card, ink, hairline }) => [card, ink, hairline],
  tinted: ({ tones: { accent } }) => [accent.tint, accent.ink, accent.tint],
  danger: ({ tones: { danger } }) => [danger.tint, danger.ink, danger.edge],
};

/** Paper's button, sized for gloves. While `busy` it ignores taps but keeps its look and its focus. */
export default function BigButton({ label, look = 'main', small, busy, onPress, style, ...button }) {
  const palette = usePalette();
  const [fill, ink, edge] = LOOKS[look](palette);
  return (
    <Button
      mode="contained"
      accessibilityLabel={label}
      buttonColor={fill}
      textColor={ink}
      icon={busy ? 'hourglass-outline' : undefined}
      onPress={() => !busy && onPress()}
      style={[styles.button, { borderColor: button.disabled ? palette.hairline : edge }, style]}
      contentStyle={small ? styles.small : styles.large}
      labelStyle={[styles.label, (busy || button.icon) && styles.afterIcon]}
      {...button}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER.control, borderWidth: 1 },
  large: { minHeight: TARGET.main },
  small: { minHeight: TARGET.least },
  label: { ...TYPE_SCALE.strong, marginHorizontal: GAP.tight },
  afterIcon: { marginLeft: GAP.wide, marginRight: GAP.base },
});
