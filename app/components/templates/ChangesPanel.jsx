import Panel from '../common/Panel';
import Words from '../common/Words';
import ChangeList from './ChangeList';

export default function ChangesPanel({ version, changes }) {
  return (
    <Panel>
      <Words kind="strong">{`What version ${version} changed`}</Words>
      <ChangeList changes={changes} />
    </Panel>
  );
}
