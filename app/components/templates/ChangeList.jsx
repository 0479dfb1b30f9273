import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { changesInWords } from '../../utils/templateWording';
import { capitalised } from '../../utils/wording';
import Across from '../common/Across';
import BigButton from '../common/BigButton';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

const LINES_AT_FIRST = 3;

function ChangeGroup({ tone, heading, lines }) {
  const [whole, setWhole] = useState(false);
  const shown = whole ? lines : lines.slice(0, LINES_AT_FIRST);
  return (
    <View style={styles.group}>
      <Across>
        <StatusPill tone={tone} text={heading} />
      </Across>
      {shown.map(({ text, detail }, position) => (
        <View key={position}>
          <Words kind="label">{text}</Words>
          {Boolean(detail) && <Words kind="detail">{capitalised(detail)}</Words>}
        </View>
      ))}
      {shown.length < lines.length && (
        <BigButton small look="plain" label={`Show all ${heading}`} onPress={() => setWhole(true)} />
      )}
    </View>
  );
}

/** What was added, removed and changed between two versions. */
export default function ChangeList({ changes }) {
  return changesInWords(changes).map((group) => <ChangeGroup key={group.heading} {...group} />);
}

const styles = StyleSheet.create({ group: { gap: GAP.hair } });
