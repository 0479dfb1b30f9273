import { StyleSheet } from 'react-native';
import { lineCaptions } from '../../utils/pickingWording';
import Across from '../common/Across';
import BigButton from '../common/BigButton';
import Caption from '../common/Caption';
import Labelled from '../common/Labelled';
import TextBox from '../common/TextBox';
import QuantityBox from './QuantityBox';

export default function LineInputs({ line, onEdit }) {
  const { quantity, reason } = lineCaptions(line);
  const named = (what) => `${what}: ${line.itemCode} at ${line.locationCode}`;
  return (
    <>
      <Across wrap>
        <QuantityBox
          label={named(`Picked, of ${line.requestedQty}`)}
          line={line}
          invalid={quantity.problem}
          onChange={(pickedQty) => onEdit({ pickedQty })}
        />
        <BigButton
          look="plain"
          label="All"
          accessibilityLabel={named('All')}
          style={styles.button}
          onPress={() => onEdit({ pickedQty: line.requestedQty })}
        />
        <BigButton
          look={line.short ? 'main' : 'plain'}
          label="Short"
          accessibilityLabel={named(line.short ? 'Undo short' : 'Short')}
          style={styles.button}
          onPress={() => onEdit({ short: !line.short })}
        />
      </Across>
      <Caption {...quantity} />
      {line.short && (
        <Labelled label="Reason" {...reason}>
          <TextBox
            label={named('Reason')}
            value={line.shortReason ?? ''}
            invalid={reason.problem}
            onChangeText={(shortReason) => onEdit({ shortReason })}
          />
        </Labelled>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
