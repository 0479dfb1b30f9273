import { Image, StyleSheet, View } from 'react-native';
import ICON from '../../assets/icon.png';
import { CORNER, GAP } from '../../constants/tokens';
import Words from '../common/Words';

export default function Nameplate() {
  return (
    <View style={styles.plate}>
      <Image aria-hidden source={ICON} style={styles.icon} />
      <Words kind="display" role="heading" style={styles.centred}>
        Warehouse Picking
      </Words>
      <Words kind="detail" style={styles.centred}>
        Sign in with the account that you were given
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', paddingVertical: GAP.snug },
  icon: { width: 64, height: 64, marginBottom: GAP.snug, borderRadius: CORNER.card },
  centred: { textAlign: 'center' },
});
