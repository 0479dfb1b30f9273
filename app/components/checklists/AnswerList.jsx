import { View } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { stylesFor, usePalette } from '../../hooks/usePalette';
import { FILL } from '../common/Across';
import CardList from '../common/CardList';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import Words from '../common/Words';

function AnswerRow({ row: { question, number, text, faulty }, first, last, onOpen }) {
  const styles = useStyles();
  const { tones, quietInk } = usePalette();
  const Row = onOpen ? Tappable : View;
  const heading = `${number}. ${question.text}`;
  const pressing = onOpen && { 'aria-label': `${heading} ${text}`, onPress: () => onOpen(question.id) };
  return (
    <Row
      style={[styles.row, first && styles.first, last && styles.last, faulty && styles.faulty]}
      {...pressing}
    >
      <View style={FILL}>
        <Words kind="detail" tone={faulty ? 'danger' : 'quiet'}>
          {heading}
        </Words>
        <Words kind="strong" tone={faulty ? 'danger' : 'plain'}>
          {text}
        </Words>
      </View>
      {onOpen && <Glyph name="chevron-forward" color={faulty ? tones.danger.ink : quietInk} />}
    </Row>
  );
}

/** Answers to read, as one long card. Each of `rows` is `{question, number, text, faulty?}`. */
export default function AnswerList({ rows, onOpen, ...list }) {
  return (
    <CardList
      joined
      data={rows}
      keyExtractor={(row) => row.question.id}
      renderItem={({ item, index }) => (
        <AnswerRow row={item} first={index === 0} last={index === rows.length - 1} onOpen={onOpen} />
      )}
      {...list}
    />
  );
}

const useStyles = stylesFor(({ card, hairline, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.tight,
    minHeight: TARGET.main,
    paddingVertical: GAP.snug,
    paddingHorizontal: GAP.base,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: hairline,
    backgroundColor: card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  last: { borderBottomLeftRadius: CORNER.card, borderBottomRightRadius: CORNER.card },
  faulty: { backgroundColor: tones.danger.tint },
}));
