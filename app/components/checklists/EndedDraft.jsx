import { useState } from 'react';
import { useEndedDraft } from '../../hooks/useEndedDraft';
import { answerInWords } from '../../utils/checklistWording';
import { counted } from '../../utils/wording';
import BigButton from '../common/BigButton';
import { Spaced } from '../common/CardList';
import ConfirmDialog from '../common/ConfirmDialog';
import Notice from '../common/Notice';
import ScreenFrame from '../common/ScreenFrame';
import TitleBar from '../common/TitleBar';
import AnswerList from './AnswerList';

export default function EndedDraft({ draftId, version }) {
  const { submitted, unsent, openRecord, startAgain, dismiss } = useEndedDraft(draftId);
  const [dismissing, setDismissing] = useState(false);
  const rows = version.questions
    .map((question, index) => ({ question, number: index + 1, text: answerInWords(unsent.get(question.id)) }))
    .filter(({ question }) => unsent.has(question.id));

  return (
    <ScreenFrame
      header={<TitleBar title={version.name} subtitle={`${counted(unsent.size, 'answer')} not sent`} />}
      dock={<BigButton label="Start a new draft from this" onPress={startAgain} />}
    >
      <AnswerList
        rows={rows}
        above={
          <Spaced>
            <Notice
              tone="danger"
              title={
                submitted
                  ? 'This checklist was already submitted'
                  : 'This draft was discarded on another device'
              }
              text="The changes below never reached the server. A new draft would hold them, with your other answers."
              actions={[submitted && { label: 'See the submitted record', onPress: openRecord }]}
            />
          </Spaced>
        }
        below={
          <BigButton small look="plain" label="Drop these changes" onPress={() => setDismissing(true)} />
        }
      />
      {dismissing && (
        <ConfirmDialog
          title="Drop these changes?"
          text="They are on this device only, and will be removed for good."
          actions={[{ look: 'danger', label: 'Drop them', onPress: dismiss }]}
          onDismiss={() => setDismissing(false)}
        />
      )}
    </ScreenFrame>
  );
}
