import { answerProblem, isAnswered, judgeAnswers } from '../../rules/answers';
import { hasClashes, isReviewed } from '../../rules/draft';
import { isPendingSync } from '../../rules/draftSync';
import { formatNumber } from '../../rules/numbers';
import { recentMoment } from './moments';
import { counted, dotted } from './wording';

export const NOT_SYNCED = { tone: 'caution', icon: 'cloud-offline-outline', text: 'Not synced' };

export function answerInWords(value) {
  if (value === null || !isAnswered(value)) return 'Not answered';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'number' ? formatNumber(value) : value;
}

/** An answer as Review shows it, and whether it stands in the way of Submit. */
export function reviewedAnswer(question, value) {
  const problem = answerProblem(question, value);
  if (problem)
    return { text: dotted(answerInWords(value), problem[0].toLowerCase() + problem.slice(1)), faulty: true };
  if (isAnswered(value)) return { text: answerInWords(value), faulty: false };
  return { text: question.required ? 'Required' : 'Not answered (optional)', faulty: question.required };
}

export const faultsInWords = ({ blank, invalid }) =>
  [blank.length > 0 && `${blank.length} missing`, invalid.length > 0 && `${invalid.length} invalid`]
    .filter(Boolean)
    .join(', ');

export const progressInWords = (answered, total) => `${answered} of ${total} answered`;

export function mergeInWords({ added, changed, clashes }) {
  const were = (count) => `${counted(count, 'answer')} ${count === 1 ? 'was' : 'were'}`;
  return [
    added > 0 && `${were(added)} added.`,
    changed > 0 && `${were(changed)} changed.`,
    clashes > 0 && `${clashes} ${clashes === 1 ? 'needs' : 'need'} your choice.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function draftPill(draft, ready, hasNewer) {
  if (draft.ended) return { tone: 'danger', text: 'Not sent' };
  if (draft.refusal) return { tone: 'danger', text: 'Refused' };
  if (hasClashes(draft)) return { tone: 'caution', text: 'Needs your choice' };
  if (isPendingSync(draft)) return NOT_SYNCED;
  if (ready) return { tone: 'good', text: 'Ready to submit' };
  return hasNewer ? { text: 'Newer version' } : null;
}

/** A draft as a list shows it. `version` is missing until a device that never saw it has fetched it. */
export function summariseDraft(draft, version, newest) {
  const verdict = version && judgeAnswers(version.questions, draft.answers);
  const answered = verdict?.answered ?? Object.values(draft.answers).filter(isAnswered).length;
  const total = version?.questions.length ?? draft.base?.questionCount ?? answered;
  const ready = isReviewed(draft) && verdict?.complete;
  const hasNewer = newest?.version > draft.templateVersion;
  return {
    id: draft.id,
    templateId: draft.templateId,
    name: draft.templateName,
    answered,
    total,
    pill: draftPill(draft, ready, hasNewer),
    detail: dotted(
      hasNewer && `Version ${draft.templateVersion}`,
      draft.indentNumber,
      progressInWords(answered, total),
      ready ? 'reviewed' : `edited ${recentMoment(draft.editedAt)}`,
    ),
  };
}
