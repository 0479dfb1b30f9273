import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TitleBar from '../components/common/TitleBar';
import MasterForm from '../components/masters/MasterForm';
import { useMasterRecord } from '../hooks/useMasters';
import { masterKind } from '../utils/masterKinds';

export default function MasterEditorScreen({ route: { params } }) {
  const kind = masterKind(params.kind);
  const read = useMasterRecord(kind, params.id);
  const header = <TitleBar title={`${params.id ? 'Edit' : 'New'} ${kind.noun}`} />;
  if (read.data || !params.id)
    return <MasterForm key={params.id} header={header} kind={kind} record={read.data} />;
  return (
    <ScreenFrame header={header}>
      <ScrollBody>
        <ReadStatus read={read} />
      </ScrollBody>
    </ScreenFrame>
  );
}
