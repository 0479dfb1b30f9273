import { rangeInWords } from '../../rules/answers';
import { counted, dotted } from './wording';

export const TYPE_NAMES = { yesno: 'Yes or No', number: 'Number', text: 'Text', choice: 'Choice' };

const quoted = (texts) => texts.map((text) => `“${text}”`).join(', ');
const necessity = ({ required }) => (required ? 'required' : 'optional');
const range = (question) => rangeInWords(question) ?? 'any number';

/** "Number · from 0 to 100 · required". */
export const questionInWords = (question) =>
  dotted(
    TYPE_NAMES[question.type],
    rangeInWords(question),
    question.type === 'choice' && counted(question.options.length, 'option'),
    necessity(question),
  );

function optionChanges(before, after) {
  const added = after.filter((option) => !before.includes(option));
  const removed = before.filter((option) => !after.includes(option));
  const words = dotted(
    added.length > 0 && `adds ${quoted(added)}`,
    removed.length > 0 && `drops ${quoted(removed)}`,
  );
  return words || 'options in a new order';
}

function changeInWords({ before, after, fields }) {
  const changed = (...named) => named.some((field) => fields.includes(field));
  const sameType = !changed('type');
  return dotted(
    changed('text') && `was ${quoted([before.text])}`,
    !sameType && `now ${TYPE_NAMES[after.type]}, was ${TYPE_NAMES[before.type]}`,
    sameType && changed('min', 'max') && `now ${range(after)}, was ${range(before)}`,
    sameType && changed('options') && optionChanges(before.options, after.options),
    changed('required') && `now ${necessity(after)}`,
  );
}

/** The result of `templateChanges` as groups of `{text, detail?}`, leaving out the empty ones. */
export function changesInWords({ renamedFrom, added, removed, changed, reordered }) {
  const group = (tone, word, lines) => ({ tone, heading: `${lines.length} ${word}`, lines });
  const groups = [
    group(
      'good',
      'added',
      added.map((question) => ({ text: question.text, detail: questionInWords(question) })),
    ),
    group(
      'danger',
      'removed',
      removed.map(({ text }) => ({ text })),
    ),
    group(
      'caution',
      'changed',
      changed.map((change) => ({ text: change.after.text, detail: changeInWords(change) })),
    ),
  ];
  return [
    renamedFrom && { tone: 'accent', heading: 'Renamed', lines: [{ text: `Was ${quoted([renamedFrom])}` }] },
    ...groups.filter(({ lines }) => lines.length > 0),
    reordered && { tone: 'accent', heading: 'Questions in a new order', lines: [] },
  ].filter(Boolean);
}

const NEWS = {
  restored: () => ({
    tone: 'accent',
    title: 'Your unsaved edits are back',
    text: 'This device kept them. Save them, or go back to discard them.',
  }),
  arrived: ({ version }) => ({
    tone: 'good',
    title: `Your save did arrive, as version ${version}`,
    text: 'Only the reply was lost. Anything that you changed since is still here.',
  }),
  overtaken: ({ version, contested }) => ({
    tone: 'caution',
    icon: 'git-compare-outline',
    title: `Another administrator saved version ${version} first`,
    text: `Your edits are not saved yet. They are kept below, together with theirs.${
      contested.length > 0 ? ` You both changed ${quoted(contested)}, where yours replaces theirs.` : ''
    }`,
  }),
  wentBack: ({ version }) => ({
    tone: 'caution',
    title: `The server has gone back to version ${version}`,
    text: 'Your edits are not saved yet. Save again to see all that would change.',
  }),
  vanished: () => ({
    tone: 'caution',
    title: 'The server no longer has this template',
    text: 'Your edits are not saved yet. Save again to add it as a new one.',
  }),
};

/** What happened to an open editor besides its user's edits, as a Notice's props. */
export const newsInWords = (news) => NEWS[news.kind](news);
