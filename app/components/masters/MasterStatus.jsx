import { useMasterStatus } from '../../hooks/useMasterStatus';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import Caption from '../common/Caption';
import ConfirmDialog from '../common/ConfirmDialog';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

export default function MasterStatus({ kind, record }) {
  const status = useMasterStatus(kind, record);
  return (
    <Panel>
      <Across>
        <Words kind="label" style={FILL}>
          Status
        </Words>
        {record.active ? <StatusPill tone="good" text="Active" /> : <StatusPill text="Inactive" />}
      </Across>
      <Caption problem={status.failure?.message} hint={!record.active && kind.onceDeactivated} />
      <BigButton
        small
        look={record.active ? 'danger' : 'tinted'}
        label={record.active ? 'Deactivate' : 'Reactivate'}
        busy={status.busy}
        onPress={record.active ? status.ask : status.reactivate}
      />
      {status.asking && (
        <ConfirmDialog
          title={`Deactivate ${kind.titleOf(record)}?`}
          text={status.consequence}
          actions={[{ look: 'danger', label: `Deactivate ${kind.noun}`, onPress: status.deactivate }]}
          onDismiss={status.cancel}
        />
      )}
    </Panel>
  );
}
