import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TitleBar from '../components/common/TitleBar';
import EditorForm from '../components/picking/EditorForm';
import { useOpenedIndent } from '../hooks/useOpenedIndent';

export default function IndentEditorScreen() {
  const { ready, draft, read } = useOpenedIndent();
  if (ready) return <EditorForm opened={draft} />;
  return (
    <ScreenFrame header={<TitleBar title="Draft indent" />}>
      <ScrollBody>
        <ReadStatus read={read} />
      </ScrollBody>
    </ScreenFrame>
  );
}
