import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useMasterForm } from '../../hooks/useMasterForm';
import BigButton from '../common/BigButton';
import Caption from '../common/Caption';
import ConfirmDialog from '../common/ConfirmDialog';
import LeaveDialog from '../common/LeaveDialog';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import ScreenFrame from '../common/ScreenFrame';
import ScrollBody from '../common/ScrollBody';
import MasterField from './MasterField';
import MasterStatus from './MasterStatus';

export default function MasterForm({ header, kind, record }) {
  const form = useMasterForm(kind, record);
  const inputs = useRef({});
  const faulty = form.fields.find((field) => field.problem);

  const dock = (
    <>
      {form.failure && (
        <Notice tone="danger" title={form.failure.message} text="What you typed is still here." />
      )}
      {/* With the keyboard up, the field itself may be out of sight. */}
      <Caption problem={faulty && `${faulty.label}: ${faulty.problem}`} />
      <BigButton label="Save" busy={form.busy} onPress={form.save} />
    </>
  );

  return (
    <ScreenFrame header={header} dock={dock}>
      <ScrollBody>
        {record && <MasterStatus kind={kind} record={record} />}
        <Panel style={styles.fields}>
          {form.fields.map((field, position) => {
            const next = form.fields.slice(position + 1).find(({ type }) => type !== 'choice');
            return (
              <MasterField
                key={field.name}
                ref={(input) => void (inputs.current[field.name] = input)}
                field={field}
                autoFocus={!record && position === 0}
                enterKeyHint={next ? 'next' : 'done'}
                onSubmitEditing={() => (next ? inputs.current[next.name].focus() : form.save())}
              />
            );
          })}
        </Panel>
      </ScrollBody>
      {form.warning && (
        <ConfirmDialog
          title="Change your own account?"
          text={form.warning}
          actions={[{ label: 'Change my account', onPress: form.saveAnyway }]}
          onDismiss={form.heedWarning}
        />
      )}
      <LeaveDialog guard={form.guard} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fields: { gap: GAP.base } });
