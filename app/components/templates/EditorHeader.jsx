import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { LONG_TEMPLATE } from '../../utils/templateForm';
import { counted, dotted } from '../../utils/wording';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import GlyphButton from '../common/GlyphButton';
import SearchBox from '../common/SearchBox';
import TitleBar from '../common/TitleBar';

export default function EditorHeader({ editor }) {
  const { version, count, unsaved, sought } = editor;
  if (editor.previewing) return <TitleBar title="Preview" subtitle="Try it. Answers here are not kept." />;

  if (sought !== undefined) {
    return (
      <Across>
        <View style={FILL}>
          <SearchBox
            autoFocus
            label="Find a question"
            placeholder="Number or words"
            value={sought}
            onChangeText={editor.seek}
          />
        </View>
        <BigButton look="plain" label="Cancel" onPress={editor.backToForm} />
      </Across>
    );
  }

  return (
    <TitleBar
      title={version ? 'Edit template' : 'New template'}
      subtitle={version ? dotted(`Version ${version}`, unsaved && 'edited') : counted(count, 'question')}
    >
      {count >= LONG_TEMPLATE && (
        <GlyphButton
          style={styles.find}
          icon="search"
          label="Find a question"
          onPress={() => editor.seek('')}
        />
      )}
      {count > 0 && <BigButton small look="tinted" label="Preview" onPress={editor.preview} />}
    </TitleBar>
  );
}

const styles = StyleSheet.create({ find: { marginHorizontal: -GAP.tight } });
