import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../constants/tokens';
import Across, { FILL } from '../common/Across';
import GlyphButton from '../common/GlyphButton';
import Panel from '../common/Panel';
import ProgressLine from '../common/ProgressLine';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

export default function DraftCard({ summary: { name, detail, pill, answered, total }, onOpen, onDiscard }) {
  return (
    <View>
      <Panel onPress={onOpen}>
        <Across>
          <Words kind="strong" style={FILL}>
            {name}
          </Words>
          {pill && <StatusPill {...pill} />}
        </Across>
        <View style={styles.progress}>
          <Words kind="detail">{detail}</Words>
          <ProgressLine done={answered} total={total} />
        </View>
      </Panel>
      <GlyphButton
        quiet
        icon="trash-outline"
        label={`Discard ${name}`}
        style={styles.discard}
        onPress={onDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: GAP.tight, marginRight: TARGET.least - GAP.tight },
  discard: { position: 'absolute', right: GAP.hair, bottom: GAP.hair },
});
