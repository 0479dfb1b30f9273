import { useProfile } from '../../hooks/useWorkspace';
import { longDay } from '../../utils/moments';
import PersonCard from '../common/PersonCard';

export default function Greeting() {
  return <PersonCard profile={useProfile()} detail={longDay(new Date())} />;
}
