import { StyleSheet, View } from 'react-native';
import { countInFigures, hasWork } from '../../utils/homeCounts';
import Across from '../common/Across';
import Panel from '../common/Panel';
import Words from '../common/Words';

const COLUMNS = Object.entries({
  picking: 'In picking',
  drafts: 'In draft',
  picked: 'Picked',
  submitted: 'Submitted',
});

export default function MemberCard({ member }) {
  const counts = COLUMNS.map(([name, label]) => `${label}: ${member[name] ?? 'not known'}`);
  return (
    <Panel accessible role="group" aria-label={[member.displayName, ...counts].join(', ')}>
      <Words kind="strong" tone={hasWork(member) ? 'plain' : 'quiet'}>
        {member.displayName}
      </Words>
      <Across wrap style={styles.counts}>
        {COLUMNS.map(([name, label]) => (
          <View key={name}>
            <Words kind="title" tone={member[name] > 0 ? 'plain' : 'quiet'}>
              {countInFigures(member[name])}
            </Words>
            <Words kind="detail">{label}</Words>
          </View>
        ))}
      </Across>
    </Panel>
  );
}

const styles = StyleSheet.create({ counts: { justifyContent: 'space-between' } });
