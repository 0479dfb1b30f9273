import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { readTypedNumber } from '../../../rules/numbers';
import { GAP, TARGET } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import { LONG_TEMPLATE } from '../../utils/templateForm';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import Glyph from '../common/Glyph';
import GlyphButton from '../common/GlyphButton';
import Labelled from '../common/Labelled';
import Tappable from '../common/Tappable';
import TextBox from '../common/TextBox';
import Words from '../common/Words';

/** The top of an open question: fold it, move it by one, or remove it. */
export default function QuestionTools({ question: { number, count, close, moveTo, remove } }) {
  return (
    <Across style={styles.tools}>
      <Tappable aria-expanded style={[FILL, styles.fold]} onPress={close}>
        <Words kind="strong" tone="accent" style={styles.title}>{`Question ${number}`}</Words>
        <Glyph name="chevron-up" color={usePalette().accent} />
      </Tappable>
      <GlyphButton
        icon="arrow-up"
        label="Move up"
        disabled={number === 1}
        onPress={() => moveTo(number - 1)}
      />
      <GlyphButton
        icon="arrow-down"
        label="Move down"
        disabled={number === count}
        onPress={() => moveTo(number + 1)}
      />
      <GlyphButton icon="trash-outline" label="Remove question" onPress={remove} />
    </Across>
  );
}

/** Moves a question any distance at once, in a template too long for the arrows. */
export function PositionField({ question: { count, moveTo } }) {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  if (count < LONG_TEMPLATE) return null;

  function move() {
    const { value } = readTypedNumber(text);
    const fits = Number.isInteger(value) && value >= 1 && value <= count;
    setProblem(fits ? null : `Enter a whole number from 1 to ${count}`);
    if (!fits) return;
    setText('');
    moveTo(value);
  }

  return (
    <Labelled label="Move to position" problem={problem}>
      <Across>
        <TextBox
          label="Move to position"
          placeholder={`1 to ${count}`}
          inputMode="numeric"
          invalid={problem}
          style={FILL}
          value={text}
          onChangeText={setText}
          onSubmitEditing={move}
        />
        <BigButton look="plain" label="Move" style={styles.move} onPress={move} />
      </Across>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 0, marginTop: -GAP.snug, marginRight: -GAP.snug, marginBottom: -GAP.tight },
  fold: { flexDirection: 'row', alignItems: 'center', gap: GAP.hair, minHeight: TARGET.least },
  title: { flexShrink: 1 },
  move: { minWidth: 96 },
});
