import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { countInFigures } from '../../utils/homeCounts';
import Across, { FILL } from '../common/Across';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Badge from './Badge';

export default function CountTile({ count, caption, onPress, ...badge }) {
  return (
    <Panel style={FILL} onPress={onPress}>
      <Across wrap style={styles.figure}>
        <Words kind="display">{countInFigures(count)}</Words>
        <Badge {...badge} />
      </Across>
      <Words kind="detail">{caption}</Words>
    </Panel>
  );
}

export const TileRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', gap: GAP.snug },
});
