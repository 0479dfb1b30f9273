import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import Panel from './Panel';

export default function LoadingCards() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.cards}>
      {['70%', '50%', '60%'].map((width) => (
        <Panel key={width}>
          <View style={[styles.bar, { width }]} />
          <View style={styles.bar} />
        </Panel>
      ))}
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  cards: { gap: GAP.snug },
  bar: { width: '35%', height: 18, borderRadius: CORNER.round, backgroundColor: palette.tones.neutral.tint },
}));
