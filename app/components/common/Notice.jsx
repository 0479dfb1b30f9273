import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import Across, { FILL } from './Across';
import BigButton from './BigButton';
import Glyph from './Glyph';
import Words from './Words';

const ICONS = {
  neutral: 'information-circle',
  accent: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

/** The banner. Each of `actions` is a BigButton's props; falsy ones are skipped. */
export default function Notice({
  tone = 'neutral',
  icon = ICONS[tone],
  title,
  text,
  actions = [],
  children,
}) {
  const { tint, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Across style={styles.message} role={tone === 'danger' ? 'alert' : 'status'}>
        <Glyph name={icon} color={ink} />
        <View style={FILL}>
          <Words kind="label" tone={tone}>
            {title}
          </Words>
          {Boolean(text) && (
            <Words kind="detail" tone={tone}>
              {text}
            </Words>
          )}
        </View>
      </Across>
      {children}
      {actions.filter(Boolean).map((action) => (
        <BigButton key={action.label} small look="plain" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: GAP.tight, padding: GAP.snug, borderRadius: CORNER.control },
  message: { alignItems: 'flex-start' },
});
