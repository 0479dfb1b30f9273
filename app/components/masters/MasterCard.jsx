import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Across, { FILL } from '../common/Across';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

export default function MasterCard({ kind, record, onOpen }) {
  return (
    <Panel onPress={onOpen}>
      <Across>
        <View style={FILL}>
          <Words kind="strong" numberOfLines={2}>
            {kind.titleOf(record)}
          </Words>
          <Words kind="detail" numberOfLines={2}>
            {kind.detailOf(record)}
          </Words>
        </View>
        {!record.active && <StatusPill text="Inactive" />}
        <Glyph name="chevron-forward" color={usePalette().ink} />
      </Across>
    </Panel>
  );
}
