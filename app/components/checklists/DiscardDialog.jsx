import ConfirmDialog from '../common/ConfirmDialog';

export default function DiscardDialog({ name, onDiscard, onDismiss }) {
  return (
    <ConfirmDialog
      title="Discard this draft?"
      text={`Your answers to ${name} will be removed for good, on every device.`}
      actions={[{ look: 'danger', label: 'Discard', onPress: onDiscard }]}
      dismissLabel="Keep draft"
      onDismiss={onDismiss}
    />
  );
}
