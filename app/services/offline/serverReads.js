import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, hashKey } from '@tanstack/react-query';
import { createBoundedCache, evictCache } from './boundedCache';

function firstPageOnly(query) {
  const { data } = query.state;
  if (!data?.pages) return query;
  const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data: first } };
}

/** One user's reads from the server, each kept on the device under a key of its own. */
export function createServerReads(storage, prefix) {
  const cache = createBoundedCache(storage, prefix);
  const persister = createQueryPersister({
    storage: cache,
    prefix: 'read',
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: (query) => JSON.stringify(firstPageOnly(query)),
  });
  // Our own calls decide whether we are online, and the workspace decides when to try again.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

  return {
    client,
    /** Replaces a read's data with a value, or with what a function makes of the old one. */
    put(queryKey, data) {
      if (client.setQueryData(queryKey, data)) persister.persistQueryByKey(queryKey, client);
    },
    /** Reads again whatever lies under these keys, or everything if none is given. */
    refresh(...queryKeys) {
      if (queryKeys.length === 0) client.invalidateQueries({}, { cancelRefetch: false });
      for (const queryKey of queryKeys) client.invalidateQueries({ queryKey });
    },
    /** What was last put under a key that no screen reads from the server. */
    recall: async (queryKey) => client.getQueryData(queryKey) ?? persister.retrieveQuery(hashKey(queryKey)),
    evict: () => evictCache(storage),
    close() {
      cache.close();
      client.clear();
    },
  };
}
