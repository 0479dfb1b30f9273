const FIELDS = ['text', 'type', 'required', 'options', 'min', 'max'];

const byId = ({ questions }) => new Map(questions.map((question) => [question.id, question]));

const changedFields = (before, after) =>
  FIELDS.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));

/** A question that is absent on both sides is the same too. */
const isSame = (left, right) => (left && right ? changedFields(left, right).length === 0 : left === right);

const sharedIds = (these, those) => [...these.keys()].filter((id) => those.has(id));
const isReordered = (before, after) => sharedIds(before, after).join() !== sharedIds(after, before).join();

/** How one version differs from another. Each of `changed` is `{before, after, fields}`. */
export function templateChanges(earlier, later) {
  const [was, now] = [earlier, later].map(byId);
  return {
    renamedFrom: earlier.name === later.name ? null : earlier.name,
    added: later.questions.filter(({ id }) => !was.has(id)),
    removed: earlier.questions.filter(({ id }) => !now.has(id)),
    changed: sharedIds(now, was)
      .map((id) => ({
        before: was.get(id),
        after: now.get(id),
        fields: changedFields(was.get(id), now.get(id)),
      }))
      .filter(({ fields }) => fields.length > 0),
    reordered: isReordered(was, now),
  };
}

/** The ids of `leading` in order, and each id that only `other` has after the one that it follows there. */
function interleave(leading, other) {
  const order = [...leading.keys()];
  let previous;
  for (const id of other.keys()) {
    if (!leading.has(id)) order.splice(order.indexOf(previous) + 1, 0, id);
    previous = id;
  }
  return order;
}

/**
 * Lays the edits that turned `base` into `mine` over `theirs`, a version saved meanwhile. A question is taken
 * whole from one side, since one person's limits may not suit another's wording. Where both sides changed the
 * same thing, mine stands, and `contested` holds its wording.
 */
export function rebaseEdits(base, mine, theirs) {
  const [was, here, there] = [base, mine, theirs].map(byId);
  const renamed = mine.name !== base.name;
  const contested = renamed && ![base.name, mine.name].includes(theirs.name) ? [mine.name] : [];

  function settle(id) {
    const [old, my, their] = [was, here, there].map((side) => side.get(id));
    if (isSame(my, old)) return their;
    if (!isSame(their, old) && !isSame(their, my)) contested.push((my ?? their).text);
    return my;
  }

  const order = isReordered(was, here) ? interleave(here, there) : interleave(there, here);
  const questions = order.map(settle).filter(Boolean);
  return { name: renamed ? mine.name : theirs.name, questions, contested };
}
