import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import Across, { FILL } from '../common/Across';
import Words from '../common/Words';

/** `children` stand at the right, and take their height from the gaps above and below. */
export default function SectionTitle({ title, children }) {
  return (
    <Across>
      <Words kind="strong" role="heading" aria-level={2} style={FILL}>
        {title}
      </Words>
      <View style={styles.beside}>{children}</View>
    </Across>
  );
}

const styles = StyleSheet.create({ beside: { marginVertical: -GAP.snug } });
