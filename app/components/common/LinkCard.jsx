import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Across, { FILL } from './Across';
import Glyph from './Glyph';
import Panel from './Panel';
import Words from './Words';

/** A card that opens another screen. `before` and `after` stand beside its words. */
export default function LinkCard({ title, detail, before, after, onPress }) {
  return (
    <Panel onPress={onPress}>
      <Across>
        {before}
        <View style={FILL}>
          <Words kind="strong" numberOfLines={2}>
            {title}
          </Words>
          <Words kind="detail" numberOfLines={2}>
            {detail}
          </Words>
        </View>
        {after}
        <Glyph name="chevron-forward" color={usePalette().ink} />
      </Across>
    </Panel>
  );
}
