import { NOT_SYNCED } from '../../utils/checklistWording';
import { PRIORITY_PILLS, STATUS_PILLS, indentInWords } from '../../utils/pickingWording';
import Across, { FILL } from '../common/Across';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

/** In a list of `mixed` statuses, the status takes the priority's place. */
export default function IndentCard({ indent, mixed, unsent, onPress }) {
  return (
    <Panel onPress={onPress}>
      <Across>
        <Words kind="strong" style={FILL}>
          {indent.number}
        </Words>
        {unsent && <StatusPill {...NOT_SYNCED} />}
        <StatusPill {...(mixed ? STATUS_PILLS[indent.status] : PRIORITY_PILLS[indent.priority])} />
      </Across>
      <Words kind="detail">{indentInWords(indent)}</Words>
    </Panel>
  );
}
