import { StyleSheet, View } from 'react-native';
import { useDraftProgress } from '../../hooks/useDraftProgress';
import { NOT_SYNCED, progressInWords } from '../../utils/checklistWording';
import { dotted } from '../../utils/wording';
import ProgressLine from '../common/ProgressLine';
import StatusPill from '../common/StatusPill';
import TitleBar from '../common/TitleBar';

const SYNCED = { tone: 'good', text: 'Synced' };

export default function FillHeader({ draftId, version }) {
  const { answered, pendingSync, indentNumber, superseded } = useDraftProgress(draftId);
  const total = version.questions.length;
  const subtitle = dotted(
    superseded && `Version ${version.version}`,
    indentNumber,
    progressInWords(answered, total),
  );
  return (
    <>
      <TitleBar title={version.name} subtitle={subtitle}>
        <View style={styles.status}>
          <StatusPill {...(pendingSync ? NOT_SYNCED : SYNCED)} />
        </View>
      </TitleBar>
      <ProgressLine done={answered} total={total} />
    </>
  );
}

// Room for the longer pill, or the title would wrap anew and move the form under the user's finger.
const styles = StyleSheet.create({ status: { minWidth: 108, alignItems: 'flex-end' } });
