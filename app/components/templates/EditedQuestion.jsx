import { memo } from 'react';
import { usePalette } from '../../hooks/usePalette';
import { useEditedQuestion } from '../../hooks/useTemplateForm';
import { isFaulty, questionOf } from '../../utils/templateForm';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import QuestionFields from './QuestionFields';
import QuestionOutline from './QuestionOutline';
import QuestionTools, { PositionField } from './QuestionTools';

function EditedQuestion({ id }) {
  const question = useEditedQuestion(id);
  const { quietInk } = usePalette();
  const { typed, number } = question;
  if (!typed) return null;

  if (!question.isOpen) {
    const faulty = isFaulty(typed);
    return (
      <Panel aria-expanded={false} outline={faulty && 'danger'} onPress={question.open}>
        <Across>
          <QuestionOutline question={questionOf(typed)} number={number} style={FILL} />
          {faulty && <StatusPill tone="danger" text="Needs fixing" />}
          <Glyph name="chevron-down" color={quietInk} />
        </Across>
      </Panel>
    );
  }

  return (
    <Panel outline="accent">
      <QuestionTools question={question} />
      <QuestionFields question={question} />
      <PositionField question={question} />
      {question.canAdd && (
        <ButtonRow>
          <BigButton small look="plain" label="Duplicate" onPress={question.duplicate} />
          <BigButton small look="plain" label="Add below" onPress={question.addBelow} />
        </ButtonRow>
      )}
    </Panel>
  );
}

export default memo(EditedQuestion);
