import { useProgress } from '../../hooks/useProgress';
import CardList, { Spaced } from '../common/CardList';
import Notice from '../common/Notice';
import RefreshButton from '../common/RefreshButton';
import StaleNotice from '../common/StaleNotice';
import CountTile, { TileRow } from './CountTile';
import DraftsTile from './DraftsTile';
import Greeting from './Greeting';
import MemberCard from './MemberCard';
import SectionTitle from './SectionTitle';

/** The tiles stay whatever became of the read, since drafts and their Resume need no server. */
function FailedRead({ read: { failure, savedAt } }) {
  if (savedAt) return <StaleNotice since={savedAt} reason={failure.message} />;
  return <Notice icon="cloud-offline-outline" title="No counts yet" text={failure.message} />;
}

const renderMember = ({ item }) => <MemberCard member={item} />;

export default function ProgressBoard() {
  const { read, counts, drafts, openIndents, openChecklists, resume } = useProgress();
  const tiles = (
    <Spaced>
      <Greeting />
      {read.failure && <FailedRead read={read} />}
      <SectionTitle title="Pending">
        <RefreshButton read={read} />
      </SectionTitle>
      <TileRow>
        <CountTile
          caption="Ready indents"
          icon="cube-outline"
          count={counts.ready}
          onPress={() => openIndents('ready')}
        />
        <CountTile
          caption="In picking"
          icon="walk-outline"
          tone="caution"
          count={counts.picking}
          onPress={() => openIndents('picking')}
        />
      </TileRow>
      <DraftsTile
        count={counts.drafts}
        own={drafts}
        onOpen={() => openChecklists('drafts')}
        onResume={resume}
      />
      <SectionTitle title="Completed today" />
      <TileRow>
        <CountTile
          caption="Picked indents"
          icon="checkmark-done-outline"
          tone="good"
          count={counts.picked}
          onPress={() => openIndents('picked')}
        />
        <CountTile
          caption="Checklists submitted"
          icon="clipboard-outline"
          tone="good"
          count={counts.submitted}
          onPress={() => openChecklists('submitted')}
        />
      </TileRow>
      {counts.team.length > 0 && <SectionTitle title="Team today" />}
    </Spaced>
  );
  return <CardList read={read} above={tiles} data={counts.team} renderItem={renderMember} />;
}
