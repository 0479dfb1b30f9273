import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import { FILL } from '../common/Across';
import Glyph from '../common/Glyph';
import Labelled from '../common/Labelled';
import Tappable from '../common/Tappable';
import Words from '../common/Words';

/** A field whose value is chosen in a Lookup. `name` tells it from others of the same `label`. */
export default function LookupField({ label, name = label, value = 'Choose…', problem, style, onPress }) {
  const styles = useStyles();
  return (
    <Labelled label={label} problem={problem} style={style}>
      <Tappable
        aria-label={`${name}: ${value}`}
        style={[styles.field, problem && styles.faulty]}
        onPress={onPress}
      >
        <Words numberOfLines={2} style={FILL}>
          {value}
        </Words>
        <Glyph name="search" color={usePalette().quietInk} />
      </Tappable>
    </Labelled>
  );
}

const useStyles = stylesFor(({ card, fieldEdge, tones }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.tight,
    minHeight: TARGET.main,
    paddingHorizontal: GAP.base,
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: fieldEdge,
    backgroundColor: card,
  },
  faulty: { borderColor: tones.danger.ink },
}));
