import { countNoAnswers } from '../../../rules/answers';
import { dayAndTime } from '../../utils/moments';
import { dotted } from '../../utils/wording';
import Across, { FILL } from '../common/Across';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

export default function SubmittedCard({ run, onOpen }) {
  const noes = countNoAnswers(run.answers);
  const detail = dotted(
    run.userDisplayName,
    dayAndTime(run.submittedAt),
    `version ${run.templateVersion}`,
    run.indentNumber,
  );
  return (
    <Panel onPress={onOpen}>
      <Across>
        <Words kind="strong" style={FILL}>
          {run.templateName}
        </Words>
        <StatusPill tone={noes > 0 ? 'accent' : 'neutral'} text={`${noes} answered No`} />
      </Across>
      <Words kind="detail">{detail}</Words>
    </Panel>
  );
}
