import { dayAndTime } from '../../utils/moments';
import { STATUS_PILLS, assigneeInWords } from '../../utils/pickingWording';
import { dotted } from '../../utils/wording';
import Across, { FILL } from '../common/Across';
import { Spaced } from '../common/CardList';
import ReadStatus from '../common/ReadStatus';
import RefreshButton from '../common/RefreshButton';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';
import SupervisorActions from './SupervisorActions';

/** Above the lines. While the user picks, the state of the connection stays out of here: it would move them. */
export default function IndentNotices({ picking: { indent, read, pickable } }) {
  return (
    <Spaced>
      {!pickable && (
        <>
          <Across>
            <StatusPill {...STATUS_PILLS[indent.status]} />
            <Words kind="detail" style={FILL}>
              {dotted(assigneeInWords(indent), indent.pickedAt && dayAndTime(indent.pickedAt))}
            </Words>
            <RefreshButton read={read} />
          </Across>
          <ReadStatus read={read} />
        </>
      )}
      <SupervisorActions indent={indent} />
    </Spaced>
  );
}
