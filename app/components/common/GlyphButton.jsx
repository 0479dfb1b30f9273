import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Tappable from './Tappable';

function GlyphButton({ icon, label, quiet, style, ...button }) {
  const { ink, quietInk } = usePalette();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, button.disabled && styles.disabled, style]}
      {...button}
    >
      <Glyph name={icon} size={quiet ? 22 : 24} color={quiet ? quietInk : ink} />
    </Tappable>
  );
}

export default memo(GlyphButton);

const styles = StyleSheet.create({
  button: { width: TARGET.least, height: TARGET.least, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
