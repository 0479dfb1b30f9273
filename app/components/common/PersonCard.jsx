import { View } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import { ROLE_NAMES, initialsOf } from '../../utils/wording';
import Across, { FILL } from './Across';
import Panel from './Panel';
import StatusPill from './StatusPill';
import Words from './Words';

/** Who is signed in, which matters on a shared handheld. */
export default function PersonCard({ profile, detail }) {
  const styles = useStyles();
  return (
    <Panel>
      <Across style={styles.person}>
        <View aria-hidden style={styles.initials}>
          <Words kind="strong" tone="accent">
            {initialsOf(profile.displayName)}
          </Words>
        </View>
        <View style={FILL}>
          <Words kind="detail">{detail}</Words>
          <Across wrap style={styles.name}>
            <Words kind="title" role="heading" style={styles.shrinks}>
              {profile.displayName}
            </Words>
            <StatusPill tone="accent" text={ROLE_NAMES[profile.role]} />
          </Across>
        </View>
      </Across>
    </Panel>
  );
}

const useStyles = stylesFor((palette) => ({
  person: { gap: GAP.snug },
  name: { justifyContent: 'space-between', rowGap: GAP.hair },
  shrinks: { flexShrink: 1 },
  initials: {
    minWidth: TARGET.least,
    minHeight: TARGET.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: palette.tones.accent.tint,
  },
}));
