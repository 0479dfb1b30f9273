import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, READING_WIDTH } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import { useStorageFailing } from '../../hooks/useStorageFailing';
import { FILL } from './Across';
import Notice from './Notice';
import SyncPill from './SyncPill';

/**
 * Every screen: a fixed `header`, a body (a ScrollBody or a CardList), and the main actions in a `dock` that
 * stays above the keyboard. A `tab` screen leaves the bottom inset to the tab bar, and shows the sync pill.
 */
export default function ScreenFrame({ header, dock, tab, children }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const storageFailing = useStorageFailing();
  const bottomInset = tab ? 0 : bottom;

  return (
    // Android draws edge to edge, so there too the keyboard resizes nothing by itself.
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page}>
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.header}>
          {header}
          {storageFailing && (
            <Notice
              tone="danger"
              title="Not saved on this device"
              text="Its storage is full or failing. Keep the app open until your work has synced."
            />
          )}
        </View>
        <View style={[FILL, !dock && { marginBottom: bottomInset }]}>
          {children}
          {tab && <SyncPill />}
        </View>
        {dock && (
          <View style={[styles.dock, !tab && styles.bar, { paddingBottom: GAP.snug + bottomInset }]}>
            {dock}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = stylesFor((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  header: { gap: GAP.tight, paddingHorizontal: GAP.base, paddingVertical: GAP.tight },
  dock: { gap: GAP.tight, paddingHorizontal: GAP.base, paddingTop: GAP.tight },
  bar: {
    paddingTop: GAP.snug,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
