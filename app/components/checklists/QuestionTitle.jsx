import { memo } from 'react';
import Words from '../common/Words';

function QuestionTitle({ question, number, style }) {
  return (
    <Words kind="strong" style={style}>
      {`${number}. ${question.text}`}
      {question.required && (
        <Words kind="strong" tone="danger">
          {'\u00a0*'}
        </Words>
      )}
    </Words>
  );
}

export default memo(QuestionTitle);
