import { useState } from 'react';
import { inWalkingOrder } from '../../../rules/walkingOrder';
import { lineRefusalInWords } from '../../utils/pickingWording';
import { counted } from '../../utils/wording';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import CardList, { Spaced } from '../common/CardList';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';
import ScreenFrame from '../common/ScreenFrame';
import TitleBar from '../common/TitleBar';
import LineCard from './LineCard';

const AFTER_REFUSAL =
  'These quantities are on this device only. Show them to your supervisor. If the indent is handed back to you, send them again.';

function Reason({ picking: { refusal, read } }) {
  if (refusal) return <Notice tone="danger" title={lineRefusalInWords(refusal)} text={AFTER_REFUSAL} />;
  if (read.failure && !read.failure.definite)
    return (
      <Notice tone="caution" title={read.failure.message} text="These lines are saved on this device." />
    );
  return <Notice tone="danger" title="You are no longer picking this indent" text={AFTER_REFUSAL} />;
}

/** Stands in for an indent whose lines cannot be sent, from the device's own records of them. */
export default function UnsentLines({ picking }) {
  const { unsent, resend, dropUnsent } = picking;
  const [dropping, setDropping] = useState(false);
  const amount = counted(unsent.length, 'line');
  return (
    <ScreenFrame
      header={<TitleBar title={unsent[0].indentNumber} subtitle={`${amount} not sent`} />}
      dock={
        <ButtonRow>
          <BigButton look="plain" label="Drop" onPress={() => setDropping(true)} />
          <BigButton label="Send again" busy={resend.busy} onPress={resend.run} />
        </ButtonRow>
      }
    >
      <CardList
        data={inWalkingOrder(unsent)}
        renderItem={({ item }) => <LineCard line={item} />}
        above={
          <Spaced>
            <Reason picking={picking} />
          </Spaced>
        }
      />
      {dropping && (
        <ConfirmDialog
          title={`Drop ${amount}?`}
          text="The server will never learn of these quantities. Make sure that whoever finishes the indent knows of them."
          actions={[{ look: 'danger', label: 'Drop for good', onPress: dropUnsent }]}
          dismissLabel="Keep"
          onDismiss={() => setDropping(false)}
        />
      )}
    </ScreenFrame>
  );
}
