import { memo } from 'react';
import { NOT_SYNCED } from '../../utils/checklistWording';
import { itemInWords, linePill, quantitiesInWords } from '../../utils/pickingWording';
import Across, { FILL } from '../common/Across';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';
import LineInputs from './LineInputs';

const REFUSED = { tone: 'danger', text: 'Refused' };

/** Read-only unless it has `onEdit`. A line with a `kind` is this device's record, which the server lacks. */
function LineCard({ line, onEdit }) {
  const outcome = linePill(line);
  return (
    <Panel>
      <Across>
        <Words kind="title" style={FILL}>
          {line.locationCode}
        </Words>
        {line.kind && <StatusPill {...(line.refusal ? REFUSED : NOT_SYNCED)} />}
        {outcome && <StatusPill {...outcome} />}
      </Across>
      <Words kind="detail">{itemInWords(line)}</Words>
      {onEdit ? (
        <LineInputs key={line.id} line={line} onEdit={(change) => onEdit(line, change)} />
      ) : (
        <>
          <Words kind="strong">{quantitiesInWords(line)}</Words>
          {Boolean(line.shortReason) && <Words kind="detail">{`Reason: ${line.shortReason}`}</Words>}
        </>
      )}
    </Panel>
  );
}

export default memo(LineCard);
