import DraftGate from '../components/checklists/DraftGate';
import FillForm from '../components/checklists/FillForm';

export default function FillScreen({ route }) {
  const { id } = route.params;
  return <DraftGate draftId={id}>{(version) => <FillForm key={id} version={version} />}</DraftGate>;
}
