import { useNavigation } from '@react-navigation/native';
import ScrollBody from '../common/ScrollBody';
import Words from '../common/Words';
import Greeting from './Greeting';
import SectionTitle from './SectionTitle';
import Tile, { TileRow } from './Tile';

function SetUpTile({ title, tab = 'Masters', show, ...tile }) {
  const navigation = useNavigation();
  return (
    <Tile onPress={() => navigation.navigate(tab, show && { show })} {...tile}>
      <Words kind="strong">{title}</Words>
    </Tile>
  );
}

export default function SetUpBoard() {
  return (
    <ScrollBody>
      <Greeting />
      <SectionTitle title="Set up the site" />
      <TileRow>
        <SetUpTile title="Users" show="users" icon="people-outline" caption="Accounts, roles and passwords" />
        <SetUpTile
          title="Templates"
          tab="Templates"
          icon="clipboard-outline"
          caption="The questions of each checklist"
        />
      </TileRow>
      <TileRow>
        <SetUpTile title="Items" show="items" icon="cube-outline" caption="What an indent can ask for" />
        <SetUpTile
          title="Locations"
          show="locations"
          icon="location-outline"
          caption="Where items are picked from"
        />
      </TileRow>
    </ScrollBody>
  );
}
