import { View } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import { progressInWords } from '../../utils/checklistWording';
import { dotted } from '../../utils/wording';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import Tappable from '../common/Tappable';
import Words from '../common/Words';

/** A supervisor's `count` is the team's, while the list that it opens holds only their `own`. */
export default function DraftsTile({ count, own, onOpen, onResume }) {
  const styles = useStyles();
  const [latest] = own;
  return (
    <Panel style={styles.tile}>
      <Tappable onPress={onOpen}>
        <Across style={styles.row}>
          <Words kind="display">{count}</Words>
          <Words kind="detail" style={FILL}>
            {dotted('Checklists in draft', count > own.length && `${own.length} yours`)}
          </Words>
          <Glyph name="chevron-forward" color={usePalette().ink} />
        </Across>
      </Tappable>
      {latest && (
        <Across style={[styles.row, styles.latest]}>
          <View style={FILL}>
            <Words kind="strong" numberOfLines={2}>
              {latest.name}
            </Words>
            <Words kind="detail">{progressInWords(latest.answered, latest.total)}</Words>
          </View>
          <BigButton
            small
            look="tinted"
            label="Resume"
            style={styles.resume}
            onPress={() => onResume(latest.id)}
          />
        </Across>
      )}
    </Panel>
  );
}

const useStyles = stylesFor((palette) => ({
  tile: { gap: 0, paddingVertical: GAP.hair },
  row: { minHeight: TARGET.main, paddingVertical: GAP.tight },
  latest: { borderTopWidth: 1, borderColor: palette.hairline },
  resume: { minWidth: 96, borderRadius: CORNER.round },
}));
