import { StyleSheet, View } from 'react-native';
import { countResolved } from '../../../rules/lines';
import { NOT_SYNCED } from '../../utils/checklistWording';
import { PRIORITY_PILLS, pickingProgressInWords } from '../../utils/pickingWording';
import Across, { FILL } from '../common/Across';
import ProgressLine from '../common/ProgressLine';
import StatusPill from '../common/StatusPill';
import TitleBar from '../common/TitleBar';
import Words from '../common/Words';

export default function IndentHeader({ picking: { indent, lines, unsent } }) {
  return (
    <>
      <TitleBar title={indent.number} subtitle={indent.destination}>
        <View style={styles.pill}>
          <StatusPill {...(unsent.length > 0 ? NOT_SYNCED : PRIORITY_PILLS[indent.priority])} />
        </View>
      </TitleBar>
      <Across>
        <ProgressLine done={countResolved(lines)} total={lines.length} style={FILL} />
        <Words kind="detail">{pickingProgressInWords(lines)}</Words>
      </Across>
    </>
  );
}

// As wide as "Not synced", so that the lines never shift when it comes and goes.
const styles = StyleSheet.create({ pill: { minWidth: 108, alignItems: 'flex-end' } });
