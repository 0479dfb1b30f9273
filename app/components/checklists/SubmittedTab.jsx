import { StyleSheet } from 'react-native';
import { CORNER, GAP, TARGET } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import { useSubmittedRuns } from '../../hooks/useSubmittedRuns';
import Across, { FILL } from '../common/Across';
import Glyph from '../common/Glyph';
import GlyphButton from '../common/GlyphButton';
import PagedList from '../common/PagedList';
import Panel from '../common/Panel';
import Words from '../common/Words';
import ChecklistsFrame from './ChecklistsFrame';
import SubmittedCard from './SubmittedCard';

const NONE_YET = {
  icon: 'checkmark-done-outline',
  title: 'Nothing submitted yet',
  advice: 'A checklist appears here once it has been reviewed and submitted.',
};
const NO_MATCHES = { icon: 'funnel-outline', title: 'No matches', advice: 'Change the filter, or clear it.' };

function FilterBar({ runs: { filterWords, editFilters, clearFilters } }) {
  return (
    <Across>
      <Panel style={[FILL, styles.filter]} onPress={editFilters}>
        <Words kind="detail" tone="plain" style={FILL}>
          {filterWords || 'The whole team'}
        </Words>
        <Glyph name="funnel-outline" size={18} color={usePalette().accent} />
        <Words kind="label" tone="accent">
          Filter
        </Words>
      </Panel>
      {Boolean(filterWords) && <GlyphButton icon="close" label="Clear the filter" onPress={clearFilters} />}
    </Across>
  );
}

export default function SubmittedTab() {
  const runs = useSubmittedRuns();
  return (
    <ChecklistsFrame tab="submitted" read={runs.read}>
      <PagedList
        read={runs.read}
        empty={runs.filterWords ? NO_MATCHES : NONE_YET}
        above={runs.seesTeam && <FilterBar runs={runs} />}
        renderItem={({ item }) => <SubmittedCard run={item} onOpen={() => runs.open(item.id)} />}
      />
    </ChecklistsFrame>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET.least,
    paddingVertical: GAP.tight,
    borderRadius: CORNER.control,
  },
});
