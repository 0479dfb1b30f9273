import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';

export default function Badge({ icon, tone = 'accent' }) {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Glyph name={icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { padding: GAP.tight, borderRadius: CORNER.control } });
