import { recentMoment } from '../../utils/moments';
import Notice from './Notice';

export default function StaleNotice({ since, reason }) {
  return <Notice icon="time-outline" title={`Last updated ${recentMoment(since)}`} text={reason} />;
}
