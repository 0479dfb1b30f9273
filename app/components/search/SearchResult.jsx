import { itemInWords, quantitiesInWords } from '../../utils/pickingWording';
import { dotted } from '../../utils/wording';
import Panel from '../common/Panel';
import Words from '../common/Words';
import IndentCard from '../picking/IndentCard';

export default function SearchResult({ row, onOpen }) {
  switch (row.type) {
    case 'heading':
      return (
        <Words kind="strong" role="heading" aria-level={2}>
          {row.id}
        </Words>
      );
    case 'indent':
      return <IndentCard mixed indent={row} onPress={() => onOpen(row.id)} />;
    default:
      return (
        <Panel onPress={() => onOpen(row.indentId, row.id)}>
          <Words kind="strong">{dotted(row.locationCode, row.indentNumber)}</Words>
          <Words kind="detail">{dotted(itemInWords(row), quantitiesInWords(row))}</Words>
        </Panel>
      );
  }
}
