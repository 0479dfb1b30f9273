import { View } from 'react-native';
import { questionInWords } from '../../utils/templateWording';
import Words from '../common/Words';

/** A question's wording, and what kind of answer it takes. */
export default function QuestionOutline({ question, number, style }) {
  return (
    <View style={style}>
      <Words kind="strong">{`${number}. ${question.text || '(no wording yet)'}`}</Words>
      <Words kind="detail">{questionInWords(question)}</Words>
    </View>
  );
}
