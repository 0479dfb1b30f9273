import DraftGate from '../components/checklists/DraftGate';
import ReviewSheet from '../components/checklists/ReviewSheet';

export default function ReviewScreen({ route }) {
  const { id } = route.params;
  return (
    <DraftGate draftId={id}>{(version) => <ReviewSheet key={id} draftId={id} version={version} />}</DraftGate>
  );
}
