import { View } from 'react-native';
import Glyph from '../components/common/Glyph';
import Tappable from '../components/common/Tappable';
import Words from '../components/common/Words';
import { CORNER, FACES, GAP } from '../constants/tokens';
import { stylesFor, usePalette } from '../hooks/usePalette';

export default function TabStrip({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const { accent, quietInk } = usePalette();
  return (
    <View role="tablist" aria-label="Workspace" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon }) => {
        const current = state.routes[state.index].name === name;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={current}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, current && styles.currentPill]}>
              <Glyph
                name={current ? icon : `${icon}-outline`}
                size={22}
                color={current ? accent : quietInk}
              />
            </View>
            <Words
              kind="tag"
              tone={current ? 'accent' : 'quiet'}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              style={!current && styles.resting}
            >
              {name}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2, paddingVertical: GAP.tight },
  pill: { paddingVertical: GAP.hair, paddingHorizontal: GAP.base, borderRadius: CORNER.round },
  currentPill: { backgroundColor: palette.tones.accent.tint },
  resting: { fontFamily: FACES.regular },
}));
