import { useEffect, useRef, useState } from 'react';
import { useFill } from '../../hooks/useFill';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import CardList from '../common/CardList';
import ScreenFrame from '../common/ScreenFrame';
import DiscardDialog from './DiscardDialog';
import DraftNotices from './DraftNotices';
import DraftQuestion from './DraftQuestion';
import FillHeader from './FillHeader';

export default function FillForm({ version }) {
  const { id, focus, save, review, discard } = useFill();
  const [discarding, setDiscarding] = useState(false);
  const [drawn, setDrawn] = useState(false);
  const list = useRef(null);

  useEffect(() => {
    const index = version.questions.findIndex((question) => question.id === focus);
    if (drawn && index >= 0) list.current.scrollToIndex({ index, animated: false });
  }, [drawn, focus, version]);

  return (
    <ScreenFrame
      header={<FillHeader draftId={id} version={version} />}
      dock={
        <ButtonRow>
          <BigButton look="plain" label="Save draft" busy={save.busy} onPress={save.run} />
          <BigButton label={focus ? 'Back to Review' : 'Review'} onPress={review} />
        </ButtonRow>
      }
    >
      <CardList
        ref={list}
        data={version.questions}
        extraData={focus}
        onLoad={() => setDrawn(true)}
        renderItem={({ item, index }) => (
          <DraftQuestion
            key={item.id}
            draftId={id}
            question={item}
            number={index + 1}
            pointedAt={item.id === focus}
          />
        )}
        above={<DraftNotices draftId={id} version={version} />}
        below={
          <BigButton
            small
            look="plain"
            icon="trash-outline"
            label="Discard draft"
            onPress={() => setDiscarding(true)}
          />
        }
      />
      {discarding && (
        <DiscardDialog name={version.name} onDiscard={discard} onDismiss={() => setDiscarding(false)} />
      )}
    </ScreenFrame>
  );
}
