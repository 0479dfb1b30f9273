import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import Tappable from './Tappable';

/** The card. With `onPress` it is a button; `outline` is the tone of a border that draws the eye. */
export default function Panel({ outline, style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Tappable : View;
  return <Surface style={[styles.panel, styles[outline], style]} {...rest} />;
}

const useStyles = stylesFor(({ card, hairline, tones }) => {
  const outlined = ({ ink }) => ({ borderColor: ink, borderWidth: 2, padding: GAP.base - 1 });
  return {
    panel: {
      gap: GAP.tight,
      padding: GAP.base,
      borderWidth: 1,
      borderRadius: CORNER.card,
      borderColor: hairline,
      backgroundColor: card,
    },
    accent: outlined(tones.accent),
    caution: outlined(tones.caution),
    danger: outlined(tones.danger),
  };
});
