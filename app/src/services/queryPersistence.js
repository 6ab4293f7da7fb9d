import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { PERSISTED_QUERY_COUNTS } from '../constants/persistedQueries';
import { selectSessionStatus } from '../store/sessionSlice';

const KEY_PREFIX = 'query-v1';

function createPersister(storage) {
  return experimental_createQueryPersister({ storage, prefix: KEY_PREFIX, maxAge: Infinity });
}

function evictOldestQueries(queryCache, keyRoot) {
  queryCache
    .findAll({ queryKey: [keyRoot] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(PERSISTED_QUERY_COUNTS[keyRoot])
    .filter((query) => query.getObserversCount() === 0)
    .forEach((query) => queryCache.remove(query));
}

/**
 * Mirrors the allow-listed queries to storage. It listens to the cache because the persister's own
 * hook does not see `setQueryData`. Returns the function that stops it.
 */
export function persistQueries({ queryClient, store, deviceStorage }) {
  const persister = createPersister(deviceStorage);
  const queryCache = queryClient.getQueryCache();
  // An unchanged response keeps its object identity, so it needs no write.
  const lastDataByQuery = new WeakMap();

  return queryCache.subscribe(({ type, query, action }) => {
    const [keyRoot] = query.queryKey;
    const isSignedIn = selectSessionStatus(store.getState()) === 'signedIn';
    const hasNewData =
      action?.type === 'success' && lastDataByQuery.get(query) !== query.state.data;
    if (hasNewData) lastDataByQuery.set(query, query.state.data);
    if (!isSignedIn || !(keyRoot in PERSISTED_QUERY_COUNTS)) return;

    if (type === 'removed') {
      deviceStorage.removeItem(`${KEY_PREFIX}-${query.queryHash}`);
    } else if (hasNewData) {
      persister.persistQuery(query);
      evictOldestQueries(queryCache, keyRoot);
    }
  });
}

/** Restored queries are stale, so each is shown at once and refetched when it is first used. */
export async function restoreQueries({ queryClient, deviceStorage }) {
  await createPersister(deviceStorage).restoreQueries(queryClient);
  await queryClient.invalidateQueries();
}
