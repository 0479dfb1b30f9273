import { may } from '../../rules/roles';
import ScreenFrame from '../components/common/ScreenFrame';
import ProgressBoard from '../components/home/ProgressBoard';
import SetUpBoard from '../components/home/SetUpBoard';
import { useProfile } from '../hooks/useWorkspace';

export default function HomeScreen() {
  return (
    <ScreenFrame tab>{may(useProfile(), 'administer') ? <SetUpBoard /> : <ProgressBoard />}</ScreenFrame>
  );
}
