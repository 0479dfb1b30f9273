import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isResolved } from '../../rules/lines';
import { selectRecords } from '../redux/workSlice';
import { indentKey } from '../services/offline/indentCopies';
import { isLineOf } from '../services/offline/lineActions';
import { useIndentList } from './useIndentList';
import { useRead } from './useRead';
import { useProfile, useWorkspace } from './useWorkspace';

/** An indent, with this device's unsent changes laid over its lines. */
export function useIndent(id) {
  const { indents, lines: lineActions } = useWorkspace();
  const userId = useProfile().id;
  const read = useRead(indentKey(id), () => indents.read(id));
  const indent = read.data;
  const unsent = useSelector(
    (state) => Object.values(selectRecords(state)).filter(isLineOf(id)),
    shallowEqual,
  );
  const isMine = indent?.assigneeId === userId;
  const pickable = isMine && indent.status === 'picking';
  // Once out of range, the picker finds the way back here through the device's copy of this list.
  useIndentList('picking', { enabled: pickable });

  const lines = useMemo(() => {
    const changed = new Map(unsent.map((line) => [line.id, line]));
    return (indent?.lines ?? []).map((line) => changed.get(line.id) ?? line);
  }, [indent, unsent]);

  const refusal = unsent.find((line) => line.refusal)?.refusal;
  const number = indent?.number;
  return {
    read,
    indent,
    lines,
    isMine,
    pickable,
    unsent,
    refusal,
    /** There are unsent lines that picking on will not get to the server. */
    stranded: Boolean(refusal) || (unsent.length > 0 && !pickable && !read.loading),
    allResolved: lines.every(isResolved),
    edit: useCallback((line, change) => lineActions.edit({ number }, line, change), [lineActions, number]),
  };
}
