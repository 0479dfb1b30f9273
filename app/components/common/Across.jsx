import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';

/** Children side by side. One that should take the spare room gets `style={FILL}`. */
export default function Across({ wrap, style, ...view }) {
  return <View style={[styles.across, wrap && styles.wrap, style]} {...view} />;
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

export const FILL = styles.fill;
