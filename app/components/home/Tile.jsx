import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import Across, { FILL } from '../common/Across';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import Words from '../common/Words';

/** A card that leads somewhere: its `children` beside a tinted icon, over a caption. */
export default function Tile({ icon, tone = 'accent', caption, children, ...panel }) {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <Panel style={FILL} {...panel}>
      <Across>
        <View style={FILL}>{children}</View>
        <View style={[styles.badge, { backgroundColor: tint }]}>
          <Glyph name={icon} color={ink} />
        </View>
      </Across>
      <Words kind="detail">{caption}</Words>
    </Panel>
  );
}

export const TileRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.snug },
  badge: { padding: GAP.tight, borderRadius: CORNER.control },
});
