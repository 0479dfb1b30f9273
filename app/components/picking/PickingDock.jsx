import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import Notice from '../common/Notice';

function buttonsFor(
  { indent, pickable, allResolved, offline, start, complete, checklist, editDraft, leave },
  onNext,
) {
  const move = (label, action, possible = true) => ({
    label: offline && possible ? 'Connect to submit' : label,
    disabled: offline || !possible,
    busy: action.busy,
    onPress: action.run,
  });

  if (indent?.status === 'draft') return [{ label: 'Edit draft', onPress: editDraft }];
  if (indent?.status === 'ready') return [move('Start picking', start)];
  if (pickable) {
    const next = !allResolved && onNext && { look: 'tinted', label: 'Next open line', onPress: onNext };
    return [next, move('Complete picking', complete, allResolved)];
  }
  if (checklist.due)
    return [{ label: 'Open checklist', busy: checklist.open.busy, onPress: checklist.open.run }];
  const record = checklist.openRecord && {
    look: 'plain',
    label: 'See checklist',
    onPress: checklist.openRecord,
  };
  return [record, { label: 'Done', onPress: leave }];
}

/** What can be done with the indent now, and why the last try failed. */
export default function PickingDock({ picking, onNext }) {
  const { failed, offline } = picking;
  return (
    <>
      {failed && (
        <Notice
          tone="danger"
          title={failed.failure.message}
          actions={[offline && { label: 'Try again', onPress: failed.run }]}
        />
      )}
      <ButtonRow>
        {buttonsFor(picking, onNext).map((button, place) => button && <BigButton key={place} {...button} />)}
      </ButtonRow>
    </>
  );
}
