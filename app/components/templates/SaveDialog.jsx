import { useTemplateSave } from '../../hooks/useTemplateSave';
import { counted } from '../../utils/wording';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';
import ChangeList from './ChangeList';

export default function SaveDialog({ onSaved }) {
  const { save, dismiss, version, count, changes, inactive, nameIsTaken } = useTemplateSave(onSaved);
  const action = (label, active, look) => ({ label, look, busy: save.busy, onPress: () => save.run(active) });
  const offer = changes
    ? {
        text: `Open drafts and submitted records keep their own version.${inactive ? ' The template stays inactive.' : ''}`,
        actions: [action(`Save version ${version}`)],
      }
    : {
        text: `It has ${counted(count, 'question')}. Once active, it appears in New checklist.`,
        actions: [action('Save and activate', true), action('Save as inactive', false, 'tinted')],
      };

  return (
    <ConfirmDialog
      title={`This makes version ${version}`}
      dismissLabel="Keep editing"
      onDismiss={dismiss}
      {...offer}
    >
      {changes && <ChangeList changes={changes} />}
      {nameIsTaken && (
        <Notice
          tone="caution"
          title="Another template has this name"
          text="People may choose the wrong one."
        />
      )}
      {save.failure && (
        <Notice
          tone="danger"
          title={save.failure.message}
          text="Your edits are kept on this device. Try again."
        />
      )}
    </ConfirmDialog>
  );
}
