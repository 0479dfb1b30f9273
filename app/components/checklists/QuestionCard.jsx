import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { answerProblem, isAnswered, rangeInWords } from '../../../rules/answers';
import { LIMITS, characterCount } from '../../../rules/limits';
import { capitalised } from '../../utils/wording';
import Across from '../common/Across';
import Caption from '../common/Caption';
import GlyphButton from '../common/GlyphButton';
import Panel from '../common/Panel';
import Words from '../common/Words';
import AnswerControl from './AnswerControl';
import QuestionTitle from './QuestionTitle';

/**
 * A question with its control. `input` is what the control shows and `value` the answer made of it.
 * A `pointedAt` question is one that Review sent the user to.
 */
export default function QuestionCard({ question, number, input, value, pointedAt, onInput }) {
  const missing = pointedAt && question.required && !isAnswered(value);
  const problem = missing ? 'Required' : answerProblem(question, value);
  const range = rangeInWords(question);
  const clear = useCallback(() => onInput(undefined), [onInput]);
  const caption = <Caption problem={problem} hint={range && capitalised(range)} style={styles.caption} />;

  return (
    <Panel outline={pointedAt && (problem ? 'danger' : 'accent')}>
      <QuestionTitle question={question} number={number} style={styles.title} />
      <AnswerControl question={question} input={input} invalid={Boolean(problem)} onInput={onInput} />
      {question.type === 'text' ? (
        <Across>
          {caption}
          <Words kind="detail" tone={problem ? 'danger' : 'quiet'} style={styles.counter}>
            {`${characterCount(String(input ?? ''))} / ${LIMITS.text}`}
          </Words>
        </Across>
      ) : (
        caption
      )}
      {input !== undefined && (
        <GlyphButton
          quiet
          icon="close-circle-outline"
          label={`Clear answer ${number}`}
          style={styles.clear}
          onPress={clear}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: 28 },
  clear: { position: 'absolute', top: -2, right: 0 },
  caption: { flexShrink: 1 },
  counter: { marginLeft: 'auto' },
});
