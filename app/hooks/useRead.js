import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';
import { useAction } from './useAction';
import { useWorkspace } from './useWorkspace';

function useReadState({ data, error, dataUpdatedAt, refetch }, enabled = true) {
  const manual = useAction(refetch);
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current && enabled) refetch({ cancelRefetch: false });
      return () => (hasLeft.current = true);
    }, [refetch, enabled]),
  );

  // Once the server has said no, an old copy must not stand in for its answer.
  const shown = error?.definite ? undefined : data;
  return {
    data: shown,
    loading: enabled && shown === undefined && !error,
    failure: error,
    savedAt: shown === undefined ? null : dataUpdatedAt,
    refresh: () => manual.run(),
    refreshing: manual.busy,
  };
}

/**
 * Reads from the server, showing the device's copy at once. It reads again on a return to the screen or to the
 * network. `options` are TanStack Query's; `persister: undefined` keeps a read off the device.
 */
export function useRead(queryKey, read, options) {
  const { api } = useWorkspace();
  return useReadState(useQuery({ queryKey, queryFn: () => read(api), ...options }), options?.enabled);
}

/** Likewise for a list: `read` takes the calls and a cursor, and `items` grows with `loadMore`. */
export function usePagedRead(queryKey, read, options) {
  const { api } = useWorkspace();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(api, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
  });
  const state = useReadState(query, options?.enabled);
  return {
    ...state,
    items: useMemo(() => state.data?.pages.flatMap((page) => page.items), [state.data]),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
