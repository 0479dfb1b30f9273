import { Chip } from 'react-native-paper';
import { SEARCH_FIELDS } from '../../../rules/search';
import { CORNER, GAP, TARGET, TYPE_SCALE } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import Across from '../common/Across';

const NAMES = { number: 'Indent number', location: 'Location', item: 'Item' };

/** At most one is chosen. In a browser Paper does not announce which, so the label does. */
export default function FieldChips({ chosen, onToggle }) {
  const styles = useStyles();
  return (
    <Across wrap>
      {SEARCH_FIELDS.map((field) => (
        <Chip
          key={field}
          compact
          icon={field === chosen ? 'checkmark' : undefined}
          accessibilityLabel={field === chosen ? `${NAMES[field]} only` : NAMES[field]}
          style={[styles.chip, field === chosen && styles.chosen]}
          textStyle={styles.name}
          onPress={() => onToggle(field)}
        >
          {NAMES[field]}
        </Chip>
      ))}
    </Across>
  );
}

const useStyles = stylesFor(({ card, hairline, ink, tones }) => ({
  chip: { borderRadius: CORNER.control, borderColor: hairline, backgroundColor: card },
  chosen: { borderColor: tones.accent.edge, backgroundColor: tones.accent.tint },
  name: {
    ...TYPE_SCALE.label,
    minHeight: 0,
    marginVertical: (TARGET.least - TYPE_SCALE.label.lineHeight) / 2,
    paddingHorizontal: GAP.hair / 2,
    color: ink,
  },
}));
