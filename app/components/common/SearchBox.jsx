import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import TextBox from './TextBox';

// Not in the style sheet: on the web that makes a class, which loses to Paper's inline padding.
const BETWEEN_ICONS = { paddingLeft: TARGET.least, paddingRight: TARGET.least };

/** A box that filters as it is typed in. Pass its text through useSettled before asking the server. */
export default function SearchBox({ label, placeholder = label, value, onChangeText, ...input }) {
  const { quietInk } = usePalette();
  return (
    <View style={styles.box}>
      <TextBox
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        contentStyle={BETWEEN_ICONS}
        {...input}
      />
      <Glyph name="search" color={quietInk} style={styles.lens} />
      {value !== '' && (
        <GlyphButton
          quiet
          icon="close-circle"
          label="Clear the search"
          style={styles.clear}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  lens: { position: 'absolute', left: GAP.base, pointerEvents: 'none' },
  clear: { position: 'absolute', right: GAP.hair },
});
