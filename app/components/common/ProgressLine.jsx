import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';

/** Draws what the words beside it already say. */
export default function ProgressLine({ done, total, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.done, { width: `${(100 * done) / Math.max(total, 1)}%` }]} />
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  track: { height: 6, borderRadius: CORNER.round, overflow: 'hidden', backgroundColor: palette.track },
  done: { height: 6, backgroundColor: palette.accent },
}));
