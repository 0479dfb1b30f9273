import { useNavigation } from '@react-navigation/native';
import LinkCard from '../common/LinkCard';
import ScrollBody from '../common/ScrollBody';
import Badge from './Badge';
import Greeting from './Greeting';
import SectionTitle from './SectionTitle';

const master = (show) => ['Masters', { show }];

const STEPS = [
  ['Users', 'Accounts, roles and passwords', 'people-outline', master('users')],
  ['Templates', 'The questions of checklists', 'document-text-outline', ['Templates']],
  ['Items', 'What an indent can ask for', 'cube-outline', master('items')],
  ['Locations', 'Where items are picked from', 'location-outline', master('locations')],
];

export default function SetUpBoard() {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Greeting />
      <SectionTitle title="Set up the site" />
      {STEPS.map(([title, detail, icon, target]) => (
        <LinkCard
          key={title}
          title={title}
          detail={detail}
          before={<Badge icon={icon} />}
          onPress={() => navigation.navigate(...target)}
        />
      ))}
    </ScrollBody>
  );
}
