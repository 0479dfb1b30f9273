import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import Caption from './Caption';
import Words from './Words';

/** A form field: a visible label, the control, and its problem or hint. */
export default function Labelled({ label, problem, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Words kind="label">{label}</Words>
      {children}
      <Caption problem={problem} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: GAP.hair } });
