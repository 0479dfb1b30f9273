import ConfirmDialog from './ConfirmDialog';

/** The question that a useLeaveGuard asks. It draws nothing until then. */
export default function LeaveDialog({ guard }) {
  if (!guard.asking) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      text="Your changes have not been saved, and will be lost."
      actions={[{ look: 'danger', label: 'Discard changes', onPress: guard.leave }]}
      dismissLabel="Keep editing"
      onDismiss={guard.stay}
    />
  );
}
