import { useIndentLookup } from '../../hooks/useIndentLookup';
import BigButton from '../common/BigButton';
import IndentCard from './IndentCard';
import Lookup from './Lookup';
import Sheet from './Sheet';

const TITLE = 'Link an indent';
const NO_INDENTS = {
  icon: 'cube-outline',
  title: 'No indents to link',
  advice: 'A checklist works without one.',
};

/** `onChoose` gets an indent, or null for none. */
export default function IndentLookup({ onChoose, onClose }) {
  return (
    <Sheet label={TITLE} onClose={onClose}>
      <Lookup
        title={TITLE}
        searchLabel="Search by indent number"
        lookup={useIndentLookup()}
        empty={NO_INDENTS}
        renderItem={({ item }) => <IndentCard mixed indent={item} onPress={() => onChoose(item)} />}
        dock={<BigButton look="plain" label="No indent" onPress={() => onChoose(null)} />}
        onClose={onClose}
      />
    </Sheet>
  );
}
