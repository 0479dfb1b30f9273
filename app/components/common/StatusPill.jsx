import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Words from './Words';

function StatusPill({ text, tone = 'neutral', icon, floating }) {
  const { tint, edge, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, floating && styles.floating, { backgroundColor: tint, borderColor: edge }]}>
      {icon && <Glyph name={icon} size={floating ? 18 : 14} color={ink} />}
      <Words kind={floating ? 'label' : 'tag'} tone={tone} style={styles.text}>
        {text}
      </Words>
    </View>
  );
}

export default memo(StatusPill);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.hair,
    paddingVertical: GAP.hair,
    paddingHorizontal: 10,
    borderRadius: CORNER.round,
  },
  floating: {
    gap: GAP.tight,
    paddingVertical: GAP.tight,
    paddingHorizontal: GAP.base,
    borderWidth: 1,
    boxShadow: '0 4px 12px rgba(13, 15, 19, 0.18)',
  },
  text: { flexShrink: 1 },
});
