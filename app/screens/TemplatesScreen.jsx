import BigButton from '../components/common/BigButton';
import Notice from '../components/common/Notice';
import PagedList from '../components/common/PagedList';
import RefreshButton from '../components/common/RefreshButton';
import ScreenFrame from '../components/common/ScreenFrame';
import TitleBar from '../components/common/TitleBar';
import ActiveDialog from '../components/templates/ActiveDialog';
import TemplateCard from '../components/templates/TemplateCard';
import { useTemplateList } from '../hooks/useTemplateList';

const NONE_YET = {
  icon: 'document-text-outline',
  title: 'No templates yet',
  advice: 'A template holds the questions of a checklist. Start with New template.',
};

export default function TemplatesScreen() {
  const list = useTemplateList();
  const { read, switching, setSwitching } = list;
  const notices = list.unsaved.map((edits) => (
    <Notice
      key={edits.id}
      tone="caution"
      title={`Unsaved edits to ${edits.name.trim() || 'a template with no name'}`}
      text="They are on this device only."
      actions={[{ label: 'Continue editing', onPress: () => list.edit(edits) }]}
    />
  ));

  return (
    <ScreenFrame
      tab
      header={
        <TitleBar tab title="Templates">
          <RefreshButton read={read} />
        </TitleBar>
      }
      dock={<BigButton icon="add" label="New template" onPress={list.add} />}
    >
      <PagedList
        read={{ ...read, items: read.data }}
        empty={NONE_YET}
        above={notices.length > 0 && notices}
        renderItem={({ item }) => (
          <TemplateCard
            template={item}
            onEdit={() => list.edit(item)}
            onVersions={() => list.showVersions(item)}
            onSwitch={() => setSwitching(item)}
          />
        )}
      />
      {switching && <ActiveDialog template={switching} onDone={() => setSwitching(null)} />}
    </ScreenFrame>
  );
}
