import { isSameDay } from 'date-fns/isSameDay';
import { entryFor } from '../../rules/answers';
import AnswerList from '../components/checklists/AnswerList';
import BigButton from '../components/common/BigButton';
import { Spaced } from '../components/common/CardList';
import Notice from '../components/common/Notice';
import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import TitleBar from '../components/common/TitleBar';
import { useRecord } from '../hooks/useRecord';
import { answerInWords } from '../utils/checklistWording';
import { clockTime, dayAndTime } from '../utils/moments';
import { dotted } from '../utils/wording';

function RecordNotice({ run, resume }) {
  const by = `By ${run.userDisplayName}`;
  if (run.status !== 'submitted') {
    return (
      <Notice title="Still a draft" text={by} actions={[resume && { label: 'Resume', onPress: resume }]} />
    );
  }
  const reviewed = (isSameDay(run.reviewedAt, run.submittedAt) ? clockTime : dayAndTime)(run.reviewedAt);
  return (
    <Notice
      tone="good"
      title={`Submitted ${dayAndTime(run.submittedAt)}`}
      text={dotted(by, `reviewed ${reviewed}`)}
    />
  );
}

export default function RecordScreen() {
  const { run, version, read, resume, done } = useRecord();
  const rows = (run && version ? version.questions : []).map((question, index) => ({
    question,
    number: index + 1,
    text: answerInWords(entryFor(run.answers, question.id)),
  }));

  return (
    <ScreenFrame
      header={
        <TitleBar
          title={run?.templateName ?? 'Checklist'}
          subtitle={run && dotted(`Version ${run.templateVersion}`, run.indentNumber)}
        />
      }
      dock={<BigButton label="Done" onPress={done} />}
    >
      <AnswerList
        rows={rows}
        above={
          <Spaced>
            {run && <RecordNotice run={run} resume={resume} />}
            <ReadStatus read={read} />
          </Spaced>
        }
      />
    </ScreenFrame>
  );
}
