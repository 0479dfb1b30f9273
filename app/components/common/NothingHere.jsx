import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import BigButton from './BigButton';
import Glyph from './Glyph';
import Words from './Words';

/** An empty or failed state: what is the case, and what to do next. */
export default function NothingHere({ icon, title, advice, action }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Glyph name={icon} size={28} color={usePalette().tones.accent.ink} />
      </View>
      <Words kind="title" style={styles.centred}>
        {title}
      </Words>
      {Boolean(advice) && (
        <Words kind="detail" style={styles.centred}>
          {advice}
        </Words>
      )}
      {action && <BigButton style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  state: { alignItems: 'center', gap: GAP.tight, paddingVertical: 40, paddingHorizontal: GAP.wide },
  badge: { padding: GAP.base, borderRadius: CORNER.card, backgroundColor: palette.tones.accent.tint },
  centred: { textAlign: 'center' },
  action: { marginTop: GAP.tight, minWidth: 180 },
}));
