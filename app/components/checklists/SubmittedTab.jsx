import { useNavigation } from '@react-navigation/native';
import { useSubmittedRuns } from '../../hooks/useSubmittedRuns';
import PagedList from '../common/PagedList';
import ChecklistsFrame from './ChecklistsFrame';
import SubmittedCard from './SubmittedCard';

const NONE_YET = {
  icon: 'checkmark-done-outline',
  title: 'Nothing submitted yet',
  advice: 'A checklist appears here once it has been reviewed and submitted.',
};

export default function SubmittedTab() {
  const navigation = useNavigation();
  const runs = useSubmittedRuns();
  return (
    <ChecklistsFrame tab="submitted" read={runs}>
      <PagedList
        read={runs}
        empty={NONE_YET}
        renderItem={({ item }) => (
          <SubmittedCard run={item} onOpen={() => navigation.navigate('Record', { id: item.id })} />
        )}
      />
    </ChecklistsFrame>
  );
}
