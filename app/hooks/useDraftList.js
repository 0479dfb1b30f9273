import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectWork } from '../redux/workSlice';
import { useWorkRefresh } from './useWorkRefresh';
import { useWorkspace } from './useWorkspace';

export function useDraftList() {
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  return {
    ...useWorkRefresh(),
    unreadable: useSelector((state) => selectWork(state).unreadableIds.length),
    open: useCallback((id) => navigation.navigate('Fill', { id }), [navigation]),
    discard: drafts.discard,
  };
}
