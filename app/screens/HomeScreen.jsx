import PersonCard from '../components/common/PersonCard';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import { useProfile } from '../hooks/useWorkspace';
import { longDay } from '../utils/moments';

export default function HomeScreen() {
  const profile = useProfile();
  return (
    <ScreenFrame tab>
      <ScrollBody>
        <PersonCard profile={profile} detail={longDay(new Date())} />
      </ScrollBody>
    </ScreenFrame>
  );
}
