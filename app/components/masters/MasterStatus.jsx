import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useMasterStatus } from '../../hooks/useMasterStatus';
import Across from '../common/Across';
import BigButton from '../common/BigButton';
import Caption from '../common/Caption';
import ConfirmDialog from '../common/ConfirmDialog';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';

export default function MasterStatus({ kind, record }) {
  const status = useMasterStatus(kind, record);
  return (
    <Panel style={styles.panel}>
      <Across wrap style={styles.row}>
        {record.active ? <StatusPill tone="good" text="Active" /> : <StatusPill text="Inactive" />}
        <BigButton
          small
          look={record.active ? 'plain' : 'tinted'}
          label={record.active ? 'Deactivate' : 'Reactivate'}
          busy={status.busy}
          style={styles.button}
          onPress={record.active ? status.ask : status.reactivate}
        />
      </Across>
      <Caption problem={status.failure?.message} hint={!record.active && kind.onceDeactivated} />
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

const styles = StyleSheet.create({
  panel: { paddingVertical: GAP.tight },
  row: { justifyContent: 'space-between' },
  button: { minWidth: 136 },
});
