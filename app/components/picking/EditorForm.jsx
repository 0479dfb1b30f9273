import { useCallback, useRef } from 'react';
import { LIMITS } from '../../../rules/limits';
import { useIndentEditor } from '../../hooks/useIndentEditor';
import { assigneeInWords } from '../../utils/pickingWording';
import { counted, dotted } from '../../utils/wording';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import CardList, { Spaced } from '../common/CardList';
import LeaveDialog from '../common/LeaveDialog';
import Notice from '../common/Notice';
import ScreenFrame from '../common/ScreenFrame';
import StatusPill from '../common/StatusPill';
import TitleBar from '../common/TitleBar';
import EditorHeaderFields from './EditorHeaderFields';
import EditorLine from './EditorLine';
import MasterLookup from './MasterLookup';
import SupervisorActions from './SupervisorActions';

const LOOKUP_TITLES = { items: 'Choose an item', locations: 'Choose a location' };

export default function EditorForm({ opened }) {
  const list = useRef(null);
  const editor = useIndentEditor(opened, showFirstFault);
  const { saved, values, problems, lines, failure } = editor;
  const { lines: rows, ...header } = values;
  const isFull = rows.length >= LIMITS.lines;

  const renderLine = useCallback(
    ({ item, index }) => (
      <EditorLine
        key={item.id}
        line={item}
        number={index + 1}
        problems={problems[item.id]}
        actions={lines.actions}
      />
    ),
    [problems, lines.actions],
  );

  function showFirstFault(faults) {
    const index = rows.findIndex(({ id }) => id === Object.keys(faults)[0]);
    if (index < 0) list.current?.scrollToTop();
    else list.current?.scrollToIndex({ index, animated: false });
  }

  function choose(row) {
    lines.choose(row);
    if (lines.lookup.lineId === rows.at(-1)?.id) list.current.scrollToEnd({ animated: false });
  }

  return (
    <ScreenFrame
      header={
        <TitleBar
          title={saved ? 'Draft indent' : 'New indent'}
          subtitle={dotted(counted(rows.length, 'line'), saved && assigneeInWords(saved))}
        >
          {editor.unsaved && <StatusPill tone="caution" text="Not saved" />}
        </TitleBar>
      }
      dock={
        <>
          {failure && <Notice tone="danger" title={failure.message} text="What you typed is still here." />}
          {problems.lines && <Notice tone="danger" title={problems.lines} />}
          <ButtonRow>
            <BigButton
              look="plain"
              label="Save draft"
              busy={editor.busyWith === 'save'}
              onPress={editor.save}
            />
            <BigButton label="Release" busy={editor.busyWith === 'release'} onPress={editor.release} />
          </ButtonRow>
        </>
      }
    >
      <CardList
        ref={list}
        data={rows}
        renderItem={renderLine}
        above={
          <Spaced>
            <EditorHeaderFields
              {...header}
              problems={problems}
              set={editor.set}
              templates={editor.templates}
            />
            {saved && <SupervisorActions indent={saved} onChanged={editor.onSupervised} />}
          </Spaced>
        }
        below={
          <BigButton
            look="tinted"
            icon={isFull ? undefined : 'add'}
            label={isFull ? `An indent holds ${LIMITS.lines} lines at most` : 'Add line'}
            disabled={isFull}
            onPress={lines.add}
          />
        }
      />
      {lines.lookup && (
        <MasterLookup
          master={lines.lookup.master}
          title={LOOKUP_TITLES[lines.lookup.master]}
          onChoose={choose}
          onClose={lines.closeLookup}
        />
      )}
      <LeaveDialog guard={editor.guard} />
    </ScreenFrame>
  );
}
