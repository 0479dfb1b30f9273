import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import Words from './Words';

/** The tabs within a list. Each of `tabs` is `{value, label}`. */
export default function ListTabs({ tabs, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <TouchableRipple
          key={tab.value}
          borderless
          role="tab"
          aria-selected={tab.value === value}
          style={[styles.tab, tab.value === value && styles.current]}
          onPress={() => onChange(tab.value)}
        >
          <Words kind={tabs.length > 3 ? 'label' : 'strong'} tone={tab.value === value ? 'accent' : 'plain'}>
            {tab.label}
          </Words>
        </TouchableRipple>
      ))}
    </View>
  );
}

const useStyles = stylesFor(({ card, hairline, tones }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tight },
  tab: {
    flexGrow: 1,
    minHeight: TARGET.least,
    paddingHorizontal: GAP.tight,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: hairline,
    backgroundColor: card,
  },
  current: { borderColor: tones.accent.edge, backgroundColor: tones.accent.tint },
}));
