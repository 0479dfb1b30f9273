import { LIMITS, textProblem } from './limits.js';
import { UNPICKED } from './lines.js';
import { problemsIn } from './problems.js';
import { may } from './roles.js';

export const PRIORITIES = ['low', 'normal', 'high'];

/** Open work first: the order of search results, and of a list of every status. */
export const INDENT_STATUSES = ['ready', 'picking', 'draft', 'picked', 'cancelled'];

/** What a user may see, as `{status, assigneeId?}` groups in the order above. */
export function visibleGroups(user) {
  if (may(user, 'manageIndents')) return INDENT_STATUSES.map((status) => ({ status }));
  if (!may(user, 'pick')) return [];
  return [{ status: 'ready' }, ...['picking', 'picked'].map((status) => ({ status, assigneeId: user.id }))];
}

export const mayReadIndent = (user, indent) =>
  visibleGroups(user).some(
    ({ status, assigneeId = indent.assigneeId }) =>
      status === indent.status && assigneeId === indent.assigneeId,
  );

const latestFirst = (time) => time.replace(/\d/g, (digit) => 9 - digit);

/** Lists are in ascending order of this text: work to do by priority and then age, the rest latest first. */
export function indentListKey({ status, priority, createdAt, pickedAt }) {
  const group = INDENT_STATUSES.indexOf(status);
  if (status !== 'ready' && status !== 'picking') return `${group} ${latestFirst(pickedAt ?? createdAt)}`;
  return `${group} ${PRIORITIES.length - PRIORITIES.indexOf(priority)} ${createdAt}`;
}

export function requestedQtyProblem(quantity) {
  if (!Number.isInteger(quantity)) return 'Enter a whole number';
  if (quantity < 1) return 'Must be 1 or more';
  return quantity > LIMITS.quantity ? `Must be ${LIMITS.quantity} or less` : null;
}

const draftLineProblems = ({ itemId, locationCode, requestedQty }, index) =>
  problemsIn(
    {
      itemId: itemId ? null : 'Choose an item',
      locationCode: locationCode ? null : 'Choose a location',
      requestedQty: requestedQtyProblem(requestedQty),
    },
    { index },
  );

/** What is wrong with a draft as typed. A draft may have no lines; a release may not. */
export const indentProblems = ({ number, destination, priority, lines }) => [
  ...problemsIn({
    number: textProblem(number, LIMITS.code),
    destination: textProblem(destination),
    priority: PRIORITIES.includes(priority) ? null : 'Choose a priority',
    lines: lines.length > LIMITS.lines ? `Use ${LIMITS.lines} lines or fewer` : null,
  }),
  ...lines.flatMap(draftLineProblems),
];

function masterProblem(master, name) {
  if (!master) return `There is no such ${name}`;
  return master.active ? null : `This ${name} is deactivated`;
}

/** Takes each line as `{item, location}`: the masters that it names, undefined where there is none. */
export const lineMasterProblems = (lines) =>
  lines.flatMap(({ item, location }, index) =>
    problemsIn(
      { itemId: masterProblem(item, 'item'), locationCode: masterProblem(location, 'location') },
      { index },
    ),
  );

/** A line copies its masters' wording, so that later edits to them leave it as it was. */
export const newLine = ({ item, location, requestedQty }) => ({
  itemId: item.id,
  itemCode: item.code,
  itemDescription: item.description,
  locationCode: location.code,
  requestedQty,
  ...UNPICKED,
});
