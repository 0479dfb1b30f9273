import { faultsInWords } from '../../utils/checklistWording';
import Notice from '../common/Notice';

// Rows after these are off a small screen, and so are their faults.
const ROWS_IN_VIEW = 5;
const SERVER_LOST_IT =
  'The server had lost this draft, so this device is sending it again. Submit once more.';

/** The one thing that the user most needs to know before Submit. */
export default function ReviewNotice({ review, rows }) {
  const { draft, verdict, refusal, submit, reconnect } = review;
  const firstFault = rows.find((row) => row.faulty);
  const toFirstFault = firstFault?.number > ROWS_IN_VIEW && {
    label: `Go to question ${firstFault.number}`,
    onPress: () => review.edit(firstFault.question.id),
  };
  const tryAgain = { label: 'Try again', busy: reconnect.busy, onPress: reconnect.run };

  if (!review.reviewed) {
    return (
      <Notice
        tone="caution"
        icon="git-compare-outline"
        title="Answers changed on another device"
        text="Read them again before you submit."
        actions={[{ label: 'Review again', onPress: review.markShown }]}
      />
    );
  }
  if (!verdict.complete) {
    return (
      <Notice
        tone="danger"
        title={faultsInWords(verdict)}
        text="Tap an answer to fix it."
        actions={[toFirstFault]}
      />
    );
  }
  if (draft.refusal)
    return <Notice tone="danger" title="The server refused this draft" text={draft.refusal} />;
  if (review.awaitingOutcome) {
    return (
      <Notice
        tone="caution"
        title="No reply to Submit yet"
        text="It may have arrived. The app will find out as soon as the server answers."
        actions={[tryAgain]}
      />
    );
  }
  if (review.offline) {
    return (
      <Notice
        tone="caution"
        icon="cloud-offline-outline"
        title="Reviewed, not submitted"
        text="The server cannot be reached. Submit when you are back in range."
        actions={[tryAgain]}
      />
    );
  }
  const failure = refusal ?? submit.failure;
  if (failure && !failure.unreachable) {
    const text = failure.code === 'not_found' ? SERVER_LOST_IT : failure.message;
    return <Notice tone="danger" title="Not submitted" text={text} actions={[toFirstFault]} />;
  }
  return <Notice tone="good" title="Nothing is missing" text="Check your answers, then submit." />;
}
