import { entryFor } from '../../../rules/answers';
import { useReview } from '../../hooks/useReview';
import { reviewedAnswer } from '../../utils/checklistWording';
import { dotted } from '../../utils/wording';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import { Spaced } from '../common/CardList';
import ConfirmDialog from '../common/ConfirmDialog';
import NothingHere from '../common/NothingHere';
import ScreenFrame from '../common/ScreenFrame';
import TitleBar from '../common/TitleBar';
import AnswerList from './AnswerList';
import ReviewNotice from './ReviewNotice';

export default function ReviewSheet({ draftId, version }) {
  const review = useReview(draftId, version);
  const { draft, submit } = review;
  const subtitle = dotted(version.name, `version ${version.version}`, draft.indentNumber);
  const header = <TitleBar title="Review" subtitle={subtitle} />;

  if (review.closed) {
    const first = version.questions.find(({ id }) => entryFor(draft.clashes, id));
    return (
      <ScreenFrame header={header}>
        <NothingHere
          icon="git-compare-outline"
          title="Two devices disagree"
          advice="Choose which answer to keep, then review."
          action={{ label: 'Choose now', onPress: () => review.edit(first?.id) }}
        />
      </ScreenFrame>
    );
  }

  const rows = version.questions.map((question, index) => {
    const answer = reviewedAnswer(question, entryFor(draft.answers, question.id));
    const named = review.namedByServer.has(question.id) && !answer.faulty;
    const shown = named ? { text: dotted(answer.text, 'not accepted'), faulty: true } : answer;
    return { question, number: index + 1, ...shown };
  });
  const waitsForNetwork = review.offline && review.verdict.complete;

  return (
    <ScreenFrame
      header={header}
      dock={
        <ButtonRow>
          <BigButton look="plain" label="Edit" onPress={() => review.edit()} />
          <BigButton
            label={waitsForNetwork ? 'Connect to submit' : 'Submit'}
            disabled={!review.canSubmit}
            onPress={review.askToSubmit}
          />
        </ButtonRow>
      }
    >
      <AnswerList
        rows={rows}
        onOpen={review.edit}
        above={
          <Spaced>
            <ReviewNotice review={review} rows={rows} />
          </Spaced>
        }
      />
      {review.confirming && (
        <ConfirmDialog
          title={`Submit ${version.name}?`}
          text={`You are submitting as ${review.userName}. This is final: the answers cannot be changed afterwards.`}
          actions={[{ label: 'Submit checklist', busy: submit.busy, onPress: submit.run }]}
          onDismiss={() => !submit.busy && review.cancelSubmit()}
        />
      )}
    </ScreenFrame>
  );
}
