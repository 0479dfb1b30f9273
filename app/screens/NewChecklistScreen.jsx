import { View } from 'react-native';
import Across, { FILL } from '../components/common/Across';
import CardList, { Spaced } from '../components/common/CardList';
import ConfirmDialog from '../components/common/ConfirmDialog';
import Glyph from '../components/common/Glyph';
import LoadingCards from '../components/common/LoadingCards';
import NothingHere from '../components/common/NothingHere';
import Panel from '../components/common/Panel';
import ScreenFrame from '../components/common/ScreenFrame';
import StaleNotice from '../components/common/StaleNotice';
import TitleBar from '../components/common/TitleBar';
import Words from '../components/common/Words';
import IndentLink from '../components/picking/IndentLink';
import { useNewChecklist } from '../hooks/useNewChecklist';
import { usePalette } from '../hooks/usePalette';
import { counted, dotted } from '../utils/wording';

function TemplateChoice({ template: { name, version, questions }, onPress }) {
  return (
    <Panel onPress={onPress}>
      <Across>
        <View style={FILL}>
          <Words kind="strong">{name}</Words>
          <Words kind="detail">{dotted(counted(questions.length, 'question'), `version ${version}`)}</Words>
        </View>
        <Glyph name="chevron-forward" color={usePalette().quietInk} />
      </Across>
    </Panel>
  );
}

function NoTemplates({ picker: { templates, loading, refresh, refreshing } }) {
  if (loading) return <LoadingCards />;
  if (templates) {
    return (
      <NothingHere
        icon="clipboard-outline"
        title="No checklists yet"
        advice="Ask an administrator to make one."
      />
    );
  }
  return (
    <NothingHere
      icon="cloud-offline-outline"
      title="This device has no checklists yet"
      advice="Connect once to fetch them. After that they start offline too."
      action={{ label: 'Try again', busy: refreshing, onPress: refresh }}
    />
  );
}

export default function NewChecklistScreen() {
  const picker = useNewChecklist();
  const { offer, staleSince } = picker;
  return (
    <ScreenFrame header={<TitleBar title="New checklist" subtitle="Choose which one to fill" />}>
      <CardList
        read={picker}
        data={picker.templates ?? []}
        renderItem={({ item }) => <TemplateChoice template={item} onPress={() => picker.choose(item)} />}
        above={
          <Spaced>
            {staleSince && <StaleNotice since={staleSince} />}
            {picker.templates?.length > 0 && (
              <IndentLink indent={picker.indent} onChange={picker.setIndent} />
            )}
          </Spaced>
        }
        ListEmptyComponent={<NoTemplates picker={picker} />}
      />
      {offer && (
        <ConfirmDialog
          title="You have a draft of this"
          text={dotted(offer.draft.name, offer.draft.detail)}
          actions={[
            { label: 'Resume draft', onPress: picker.resume },
            { look: 'tinted', label: 'Start another', onPress: picker.startAnother },
          ]}
          onDismiss={picker.dismissOffer}
        />
      )}
    </ScreenFrame>
  );
}
