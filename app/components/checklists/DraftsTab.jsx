import { useCallback, useState } from 'react';
import { useDraftList } from '../../hooks/useDraftList';
import { useDraftSummaries } from '../../hooks/useDraftSummaries';
import { counted } from '../../utils/wording';
import CardList, { Spaced } from '../common/CardList';
import LoadingCards from '../common/LoadingCards';
import NothingHere from '../common/NothingHere';
import Notice from '../common/Notice';
import StaleNotice from '../common/StaleNotice';
import ChecklistsFrame from './ChecklistsFrame';
import DiscardDialog from './DiscardDialog';
import DraftCard from './DraftCard';

const NO_DRAFTS = { icon: 'clipboard-outline', title: 'No drafts', advice: 'Start one with New checklist.' };

/** Apart from the tab, so that a sync reply does not redraw its frame. */
function DraftCards(list) {
  return <CardList data={useDraftSummaries()} {...list} />;
}

export default function DraftsTab() {
  const { open, ...list } = useDraftList();
  const [discarding, setDiscarding] = useState(null);
  // While this stays the same, the list draws only the cards whose summaries changed.
  const renderDraft = useCallback(
    ({ item }) => (
      <DraftCard summary={item} onOpen={() => open(item.id)} onDiscard={() => setDiscarding(item)} />
    ),
    [open, setDiscarding],
  );

  function discard() {
    list.discard(discarding.id);
    setDiscarding(null);
  }

  const notices = (list.unreadable > 0 || list.staleSince) && (
    <Spaced>
      {list.unreadable > 0 && (
        <Notice
          tone="danger"
          title={`${counted(list.unreadable, 'saved record')} on this device cannot be opened`}
          text="Nothing has been removed. Update the app, or tell your supervisor."
        />
      )}
      {list.staleSince && <StaleNotice since={list.staleSince} />}
    </Spaced>
  );

  return (
    <ChecklistsFrame tab="drafts" read={list}>
      <DraftCards
        read={list}
        renderItem={renderDraft}
        above={notices}
        ListEmptyComponent={list.loading ? <LoadingCards /> : <NothingHere {...NO_DRAFTS} />}
      />
      {discarding && (
        <DiscardDialog name={discarding.name} onDiscard={discard} onDismiss={() => setDiscarding(null)} />
      )}
    </ChecklistsFrame>
  );
}
