import { useActiveSwitch } from '../../hooks/useTemplateList';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';

const DEACTIVATE = {
  verb: 'Deactivate',
  look: 'danger',
  text: 'It leaves New checklist. Open drafts can still be submitted, and its records stay.',
};
const ACTIVATE = { verb: 'Activate', text: 'It appears in New checklist for every picker and supervisor.' };

export default function ActiveDialog({ template, onDone }) {
  const { busy, failure, run } = useActiveSwitch(template, onDone);
  const { verb, look, text } = template.active ? DEACTIVATE : ACTIVATE;
  return (
    <ConfirmDialog
      title={`${verb} ${template.name}?`}
      text={text}
      actions={[{ label: `${verb} template`, look, busy, onPress: run }]}
      onDismiss={() => !busy && onDone()}
    >
      {failure && <Notice tone="danger" title={failure.message} />}
    </ConfirmDialog>
  );
}
