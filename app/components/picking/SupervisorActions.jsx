import { useIndentSupervision } from '../../hooks/useIndentSupervision';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';
import MasterLookup from './MasterLookup';

const ASSIGN = { title: 'Assign', subtitle: 'A suggestion: any picker may still start it.' };
const HAND_OVER = { title: 'Hand over', subtitle: 'Quantities are kept, once they have synced.' };

/** Draws nothing for a picker, or for an indent that is finished with. */
export default function SupervisorActions({ indent, onChanged }) {
  const supervision = useIndentSupervision(indent, onChanged);
  const { isWaiting, asking, ask, dismiss, assign, busy, failure } = supervision;
  const assigning = isWaiting ? ASSIGN : HAND_OVER;
  const canWithdraw = isWaiting && indent.assigneeId !== null;

  return (
    <>
      {failure && <Notice tone="danger" title={failure.message} />}
      {supervision.canAssign && (
        <ButtonRow>
          <BigButton small look="plain" label={assigning.title} busy={busy} onPress={() => ask('assignee')} />
          {isWaiting && (
            <BigButton
              small
              look="plain"
              label="Cancel indent"
              disabled={busy}
              onPress={() => ask('cancel')}
            />
          )}
        </ButtonRow>
      )}
      {asking === 'assignee' && (
        <MasterLookup
          master="pickers"
          {...assigning}
          dock={
            canWithdraw && <BigButton look="plain" label="Assign to nobody" onPress={() => assign(null)} />
          }
          onChoose={assign}
          onClose={dismiss}
        />
      )}
      {asking === 'cancel' && (
        <ConfirmDialog
          title={`Cancel ${indent.number}?`}
          text="Nobody will be able to pick it, and its number cannot be used again."
          actions={[{ look: 'danger', label: 'Cancel it for good', onPress: supervision.cancel }]}
          dismissLabel="Keep indent"
          onDismiss={dismiss}
        />
      )}
    </>
  );
}
