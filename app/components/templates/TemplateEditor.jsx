import { useTemplateEditor } from '../../hooks/useTemplateEditor';
import { counted } from '../../utils/wording';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import Caption from '../common/Caption';
import LeaveDialog from '../common/LeaveDialog';
import ScreenFrame from '../common/ScreenFrame';
import Words from '../common/Words';
import EditorHeader from './EditorHeader';
import SaveDialog from './SaveDialog';
import TemplateForm from './TemplateForm';
import TemplatePreview from './TemplatePreview';

function EditorDock({ editor }) {
  const { removed, faults } = editor;
  return (
    <>
      {removed && (
        <Across>
          <Words kind="label" role="status" style={FILL}>{`Question ${removed.index + 1} removed`}</Words>
          <BigButton small look="tinted" icon="arrow-undo" label="Undo" onPress={editor.undoRemoval} />
        </Across>
      )}
      <Caption problem={faults > 0 && `${counted(faults, 'question needs', 'questions need')} fixing`} />
      <ButtonRow>
        {editor.previewing ? (
          <BigButton look="plain" label="Edit" onPress={editor.backToForm} />
        ) : (
          <BigButton look="plain" label="Add question" onPress={editor.add} />
        )}
        <BigButton label="Save" onPress={editor.save} />
      </ButtonRow>
    </>
  );
}

export default function TemplateEditor() {
  const editor = useTemplateEditor();
  return (
    <ScreenFrame header={<EditorHeader editor={editor} />} dock={<EditorDock editor={editor} />}>
      {editor.previewing ? <TemplatePreview editor={editor} /> : <TemplateForm editor={editor} />}
      {editor.confirming && <SaveDialog onSaved={editor.finish} />}
      <LeaveDialog guard={editor.guard} />
    </ScreenFrame>
  );
}
