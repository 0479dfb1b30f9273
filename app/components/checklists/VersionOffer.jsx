import { useState } from 'react';
import { useCarryOver } from '../../hooks/useCarryOver';
import Across from '../common/Across';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Words from '../common/Words';

const NAMED_AT_FIRST = 3;

function QuestionNames({ heading, questions, whole }) {
  if (questions.length === 0) return null;
  const names = questions.slice(0, whole ? undefined : NAMED_AT_FIRST).map(({ text }) => `“${text}”`);
  const more = questions.length - names.length;
  return (
    <Words kind="detail">{`${heading}: ${names.join(', ')}${more > 0 ? ` and ${more} more` : ''}`}</Words>
  );
}

export default function VersionOffer({ draftId, version, newest, onKeep, onStart }) {
  const { kept, again, added, dropped, unsettled } = useCarryOver(draftId, version, newest);
  const [whole, setWhole] = useState(false);
  const hasMore = !whole && [again, added, dropped].some(({ length }) => length > NAMED_AT_FIRST);
  return (
    <Panel>
      <Words kind="strong">{`Version ${newest.version} is available`}</Words>
      <Words kind="detail">
        {`You can finish this one as it is, or start version ${newest.version} with your answers. This draft stays until you discard it.`}
      </Words>
      <Across wrap>
        <StatusPill tone="good" text={`${kept.length} kept`} />
        <StatusPill tone="caution" text={`${again.length} to answer again`} />
        <StatusPill tone="accent" text={`${added.length} new`} />
      </Across>
      <QuestionNames heading="To answer again" questions={again} whole={whole} />
      <QuestionNames heading="New" questions={added} whole={whole} />
      <QuestionNames heading="No longer asked" questions={dropped} whole={whole} />
      {hasMore && <BigButton small look="plain" label="Name them all" onPress={() => setWhole(true)} />}
      {unsettled && (
        <Words kind="label" tone="caution">
          {"To start it, first choose between the two devices' answers."}
        </Words>
      )}
      <ButtonRow>
        <BigButton look="plain" label={`Keep version ${version.version}`} onPress={onKeep} />
        <BigButton
          look="tinted"
          label={`Start version ${newest.version}`}
          disabled={unsettled}
          onPress={onStart}
        />
      </ButtonRow>
    </Panel>
  );
}
