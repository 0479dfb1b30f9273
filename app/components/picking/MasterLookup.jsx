import { useMasterLookup } from '../../hooks/useMasterLookup';
import { ROLE_NAMES, dotted } from '../../utils/wording';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Lookup from './Lookup';
import Sheet from './Sheet';

const WORDING = {
  items: ({ code, description, unit }) => [code, dotted(description, unit)],
  locations: ({ code, zone }) => [code, zone],
  pickers: ({ displayName, username, role }) => [displayName, dotted(username, ROLE_NAMES[role])],
};

function Choices({ master, onChoose, ...lookup }) {
  function renderItem({ item }) {
    const [name, detail] = WORDING[master](item);
    return (
      <Panel onPress={() => onChoose(item)}>
        <Words kind="strong">{name}</Words>
        <Words kind="detail">{detail}</Words>
      </Panel>
    );
  }

  return (
    <Lookup
      searchLabel={`Search ${master}`}
      lookup={useMasterLookup(master)}
      empty={{
        icon: 'albums-outline',
        title: `No ${master} yet`,
        advice: 'Ask an administrator to add them.',
      }}
      renderItem={renderItem}
      {...lookup}
    />
  );
}

/** `master` is "items", "locations" or "pickers". The sheet stays up when it changes, and the search starts anew. */
export default function MasterLookup(props) {
  return (
    <Sheet label={props.title} onClose={props.onClose}>
      <Choices key={props.master} {...props} />
    </Sheet>
  );
}
