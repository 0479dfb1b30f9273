import { useNavigation, useRoute } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { isStuckLine } from '../../rules/lineSync';
import { may } from '../../rules/roles';
import { selectRecords } from '../redux/workSlice';
import { useIndentList } from './useIndentList';
import { useProfile, useVisibleSelector } from './useWorkspace';

const selectUnsentByIndent = createSelector([selectRecords], (records) => {
  const unsent = new Map();
  for (const line of Object.values(records).filter(({ kind }) => kind === 'line')) {
    const stuck = (unsent.get(line.indentId)?.stuck ?? 0) + Number(isStuckLine(line));
    unsent.set(line.indentId, { id: line.indentId, number: line.indentNumber, stuck });
  }
  return unsent;
});

export function useIndentsTab() {
  const navigation = useNavigation();
  const asked = useRoute().params?.show;
  const manages = may(useProfile(), 'manageIndents');
  const statuses = ['ready', 'picking', 'picked', ...(manages ? ['draft'] : [])];
  const status = statuses.includes(asked) ? asked : 'ready';
  const unsent = useVisibleSelector(selectUnsentByIndent);

  return {
    statuses,
    status,
    list: useIndentList(status),
    hasUnsent: (id) => unsent.has(id),
    /** Listed apart, since an indent that was handed over is in none of its old picker's lists. */
    troubled: [...unsent.values()].filter(({ stuck }) => stuck > 0),
    show: (show) => navigation.setParams({ show }),
    open: (indent) =>
      navigation.navigate(indent.status === 'draft' ? 'IndentEditor' : 'Indent', { id: indent.id }),
    create: manages ? () => navigation.navigate('IndentEditor') : null,
  };
}
