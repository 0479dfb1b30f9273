import { useNavigation } from '@react-navigation/native';
import { announce } from '../utils/announce';
import { useAction } from './useAction';
import { useIndent } from './useIndent';
import { useLinkedChecklist } from './useLinkedChecklist';
import { useOffline, useWorkspace } from './useWorkspace';

/** An indent, and the moves that its picker makes on it. */
export function usePicking(id) {
  const navigation = useNavigation();
  const { api, indents, lines } = useWorkspace();
  const offline = useOffline();
  const shown = useIndent(id);
  const checklist = useLinkedChecklist(id, shown);

  const start = useAction(() => indents.change(id, api.startIndent));
  const complete = useAction(async () => {
    if (!(await lines.send(id))) throw new Error('Not completed: some lines had not reached the server');
    const { number } = await indents.change(id, api.completeIndent);
    announce(`${number} picked`);
    await checklist.open.run();
  });
  const resend = useAction(async () => {
    if (await lines.send(id)) announce('Lines sent');
    else announce('Still not sent', 'danger');
    await shown.read.refresh();
  });

  const current = (shown.pickable && complete) || (checklist.due && checklist.open) || start;

  return {
    ...shown,
    offline,
    start,
    complete,
    checklist,
    resend,
    /** The move that is due, if its last try failed for a reason that still holds. */
    failed: current.failure && (offline || !current.failure.unreachable) ? current : null,
    dropUnsent() {
      if (!shown.indent) navigation.goBack();
      lines.drop(id);
    },
    editDraft: () => navigation.replace('IndentEditor', { id }),
    leave: () => navigation.goBack(),
  };
}
