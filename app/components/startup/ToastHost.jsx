import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { GAP } from '../../constants/tokens';
import StatusPill from '../common/StatusPill';

// On a tab, the dock stands on the tab bar.
const CLEAR_OF_DOCK = 144;

const CONFIG = {
  status: ({ text1, props, isVisible }) => (
    <View role="status" style={styles.toast}>
      {isVisible && <StatusPill floating text={text1} {...props} />}
    </View>
  ),
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={CONFIG} type="status" position="bottom" bottomOffset={bottom + CLEAR_OF_DOCK} />
    </View>
  );
}

const styles = StyleSheet.create({ toast: { marginHorizontal: GAP.base } });
