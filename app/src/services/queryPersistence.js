import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { PERSISTED_QUERY_COUNTS } from '../constants/persistedQueries';
import { selectSessionStatus } from '../store/sessionSlice';

const KEY_PREFIX = 'query-v1';
// A refetch requests every cached page in turn, so a long scroll must not outlive a restart.
const MAX_STORED_PAGE_COUNT = 3;

function truncatePages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

function serializeQuery({ state, ...query }) {
  return JSON.stringify({ ...query, state: { ...state, data: truncatePages(state.data) } });
}

function createPersister(storage) {
  return experimental_createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    maxAge: Infinity,
    serialize: serializeQuery,
  });
}

/** A time in the future dates from before a correction of the clock, so it counts as the oldest. */
function getUpdateTime({ state }, now) {
  return state.dataUpdatedAt > now ? 0 : state.dataUpdatedAt;
}

function evictOldestQueries(queryCache, keyRoot) {
  const now = Date.now();
  queryCache
    // Removing a query that has no data yet would cancel its prefetch.
    .findAll({ queryKey: [keyRoot], predicate: ({ state }) => state.data !== undefined })
    .sort((first, second) => getUpdateTime(second, now) - getUpdateTime(first, now))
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
  const lastWriteByQuery = new WeakMap();

  async function removeStoredQuery(query) {
    // The persister writes asynchronously, so an earlier write could otherwise follow the removal.
    await lastWriteByQuery.get(query);
    await deviceStorage.removeItem(`${KEY_PREFIX}-${query.queryHash}`);
  }

  return queryCache.subscribe(({ type, query, action }) => {
    const [keyRoot] = query.queryKey;
    const isSignedIn = selectSessionStatus(store.getState()) === 'signedIn';
    const hasNewData =
      action?.type === 'success' && lastDataByQuery.get(query) !== query.state.data;
    if (hasNewData) lastDataByQuery.set(query, query.state.data);
    if (!isSignedIn || !(keyRoot in PERSISTED_QUERY_COUNTS)) return;

    if (type === 'removed') {
      removeStoredQuery(query);
    } else if (hasNewData) {
      lastWriteByQuery.set(query, persister.persistQuery(query));
      evictOldestQueries(queryCache, keyRoot);
    }
  });
}

/** Restored queries are stale, so each is shown at once and refetched when it is first used. */
export async function restoreQueries({ queryClient, deviceStorage }) {
  await createPersister(deviceStorage).restoreQueries(queryClient);
  await queryClient.invalidateQueries();
}
