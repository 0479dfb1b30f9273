import { Text } from 'react-native';
import { TYPE_SCALE } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';

/** All text. `kind` is a step of the type scale; `tone` is "quiet", "onAccent" or a status tone. */
export default function Words({
  kind = 'body',
  tone = kind === 'detail' ? 'quiet' : 'plain',
  style,
  ...text
}) {
  const styles = useStyles();
  return <Text style={[styles[kind], styles[tone], style]} {...text} />;
}

const useStyles = stylesFor((palette) => ({
  ...TYPE_SCALE,
  plain: { color: palette.ink },
  quiet: { color: palette.quietInk },
  onAccent: { color: palette.onAccent },
  ...Object.fromEntries(Object.entries(palette.tones).map(([tone, { ink }]) => [tone, { color: ink }])),
}));
