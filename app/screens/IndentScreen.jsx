import { useCallback, useRef } from 'react';
import { isResolved } from '../../rules/lines';
import CardList from '../components/common/CardList';
import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TitleBar from '../components/common/TitleBar';
import IndentHeader from '../components/picking/IndentHeader';
import IndentNotices from '../components/picking/IndentNotices';
import LineCard from '../components/picking/LineCard';
import PickingDock from '../components/picking/PickingDock';
import UnsentLines from '../components/picking/UnsentLines';
import { usePicking } from '../hooks/usePicking';

// With more than these, a line that was skipped can be out of sight.
const LINES_IN_VIEW = 3;

function Indent({ id, foundLineId }) {
  const picking = usePicking(id);
  const { indent, lines, read } = picking;
  const list = useRef(null);
  const onEdit = picking.pickable && picking.edit;
  const renderLine = useCallback(({ item }) => <LineCard line={item} onEdit={onEdit} />, [onEdit]);

  function scrollTo(isWanted) {
    const index = lines.findIndex(isWanted);
    if (index >= 0) list.current.scrollToIndex({ index, animated: false });
  }

  if (picking.stranded) return <UnsentLines picking={picking} />;

  const dock = (
    <PickingDock
      picking={picking}
      onNext={lines.length > LINES_IN_VIEW && (() => scrollTo((line) => !isResolved(line)))}
    />
  );
  if (!indent) {
    return (
      <ScreenFrame header={<TitleBar title="Indent" />} dock={!read.loading && dock}>
        <ScrollBody>
          <ReadStatus read={read} />
        </ScrollBody>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame header={<IndentHeader picking={picking} />} dock={dock}>
      <CardList
        ref={list}
        read={read}
        data={lines}
        renderItem={renderLine}
        above={<IndentNotices picking={picking} />}
        onLoad={() => scrollTo((line, index) => index >= LINES_IN_VIEW && line.id === foundLineId)}
      />
    </ScreenFrame>
  );
}

export default function IndentScreen({ route: { params } }) {
  return <Indent key={params.id} id={params.id} foundLineId={params.line} />;
}
