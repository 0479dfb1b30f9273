import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { itemInWords } from '../../utils/pickingWording';
import Across from '../common/Across';
import GlyphButton from '../common/GlyphButton';
import Labelled from '../common/Labelled';
import Panel from '../common/Panel';
import TextBox from '../common/TextBox';
import Words from '../common/Words';
import LookupField from './LookupField';

function EditorLine({ line, number, problems = {}, actions }) {
  return (
    <Panel>
      <Words kind="strong">{`Line ${number}`}</Words>
      <LookupField
        label="Item"
        name={`Item, line ${number}`}
        value={itemInWords(line)}
        problem={problems.itemId}
        onPress={() => actions.lookUp(line.id, 'items')}
      />
      <Across style={styles.pair}>
        <LookupField
          label="Location"
          name={`Location, line ${number}`}
          value={line.locationCode}
          problem={problems.locationCode}
          style={styles.location}
          onPress={() => actions.lookUp(line.id, 'locations')}
        />
        <Labelled label="Quantity" problem={problems.requestedQty} style={styles.quantity}>
          <TextBox
            label={`Quantity, line ${number}`}
            inputMode="numeric"
            autoComplete="off"
            value={line.requestedQty}
            invalid={problems.requestedQty}
            onChangeText={(requestedQty) => actions.change(line.id, { requestedQty })}
          />
        </Labelled>
      </Across>
      <GlyphButton
        quiet
        icon="trash-outline"
        label={`Remove line ${number}`}
        style={styles.remove}
        onPress={() => actions.remove(line.id)}
      />
    </Panel>
  );
}

export default memo(EditorLine);

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  location: { flex: 3 },
  quantity: { flex: 2 },
  remove: { position: 'absolute', top: 2, right: 2 },
});
