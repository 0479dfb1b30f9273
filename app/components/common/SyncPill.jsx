import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../constants/tokens';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { pillFor } from '../../utils/syncWording';
import StatusPill from './StatusPill';
import Tappable from './Tappable';

/** Floats over a tab. Taps pass through it unless it has somewhere to lead. */
export default function SyncPill() {
  const navigation = useNavigation();
  const { opens, ...pill } = pillFor(useSyncStatus()) ?? {};
  return (
    <View role="status" pointerEvents={opens ? 'box-none' : 'none'} style={styles.host}>
      {opens ? (
        <Tappable aria-label={pill.text} style={styles.target} onPress={() => navigation.navigate(opens, {})}>
          <StatusPill floating {...pill} />
        </Tappable>
      ) : (
        pill.text && <StatusPill floating {...pill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GAP.base, right: GAP.base, bottom: GAP.tight, alignItems: 'center' },
  target: { minHeight: TARGET.least, justifyContent: 'flex-end' },
});
