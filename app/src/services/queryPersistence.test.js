import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../store/createStore';
import { endSession, startSession } from '../store/sessionSlice';
import { createDeviceStorage } from './deviceStorage';
import { createQueryClient } from './queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';

const DAY_MS = 24 * 60 * 60 * 1000;
const DECK_KEY = ['deckShades', 'coastal'];

const deviceStorage = createDeviceStorage();
let store;
let queryClient;

beforeEach(async () => {
  await deviceStorage.clear();
  store = createStore();
  store.dispatch(startSession());
  queryClient = createQueryClient();
  persistQueries({ queryClient, store, deviceStorage });
});

afterEach(() => queryClient.clear());

/** The persister serializes asynchronously before it writes. */
async function waitForWrites() {
  await new Promise(setImmediate);
  await deviceStorage.waitForWrites();
}

async function readStoredEntries() {
  await waitForWrites();
  return deviceStorage.entries();
}

async function readAfterRestart(queryKey) {
  await waitForWrites();
  const nextQueryClient = createQueryClient();
  await restoreQueries({ queryClient: nextQueryClient, deviceStorage });
  return nextQueryClient.getQueryData(queryKey);
}

/** Caches the orders with ids from 1 to `orderCount`, oldest first. */
function cacheOrders(orderCount, startTime = 0) {
  for (let id = 1; id <= orderCount; id += 1) {
    queryClient.setQueryData(['order', id], { id }, { updatedAt: startTime + id });
  }
}

describe('query persistence', () => {
  test('restores shades after 40 days', async () => {
    queryClient.setQueryData(DECK_KEY, ['Sea Mist'], { updatedAt: Date.now() - 40 * DAY_MS });

    expect(await readAfterRestart(DECK_KEY)).toEqual(['Sea Mist']);
  });

  test('restores shades whose last refetch failed', async () => {
    queryClient.setQueryData(DECK_KEY, ['Sea Mist']);

    await queryClient.prefetchQuery({
      queryKey: DECK_KEY,
      queryFn: () => Promise.reject(new Error('Timeout')),
      staleTime: 0,
    });

    expect(await readAfterRestart(DECK_KEY)).toEqual(['Sea Mist']);
  });

  test('never stores a formula and its price', async () => {
    queryClient.setQueryData(['formula', 'sea-mist'], { unitPrice: '439.00' });

    expect(await readStoredEntries()).toEqual([]);
  });

  test('does not rewrite an unchanged deck', async () => {
    AsyncStorage.multiSet.mockClear();

    queryClient.setQueryData(DECK_KEY, ['Sea Mist']);
    queryClient.setQueryData(DECK_KEY, ['Sea Mist']);

    await waitForWrites();
    expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('stores nothing after sign-out', async () => {
    store.dispatch(endSession());

    queryClient.setQueryData(['cart'], { items: [] });

    expect(await readStoredEntries()).toEqual([]);
  });

  test('drops the oldest order when a 21st is stored', async () => {
    cacheOrders(21);

    expect(await readAfterRestart(['order', 1])).toBeUndefined();
    expect(await readAfterRestart(['order', 2])).toEqual({ id: 2 });
  });

  test('stores every concurrently prefetched order when 20 are already stored', async () => {
    cacheOrders(20);
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    queryClient.prefetchQuery({ queryKey: ['order', 22], queryFn: () => response });

    queryClient.setQueryData(['order', 21], { id: 21 });
    resolveResponse({ id: 22 });

    expect(await readAfterRestart(['order', 22])).toEqual({ id: 22 });
  });

  test('stores a new order when 20 were stored while the clock was ahead', async () => {
    cacheOrders(20, Date.now() + 365 * DAY_MS);

    queryClient.setQueryData(['order', 21], { id: 21 });

    expect(await readAfterRestart(['order', 21])).toEqual({ id: 21 });
  });

  test('stores only the first 3 pages of a list', async () => {
    queryClient.setQueryData(['orders'], {
      pages: [1, 2, 3, 4],
      pageParams: [null, 'b', 'c', 'd'],
    });

    expect(await readAfterRestart(['orders'])).toEqual({
      pages: [1, 2, 3],
      pageParams: [null, 'b', 'c'],
    });
  });

  test('restores the other queries when one entry is corrupt', async () => {
    queryClient.setQueryData(['cart'], { items: [] });
    queryClient.setQueryData(DECK_KEY, ['Sea Mist']);
    await waitForWrites();

    await AsyncStorage.setItem('query-v1-["cart"]#0', '{"state":');

    expect(await readAfterRestart(['cart'])).toBeUndefined();
    expect(await readAfterRestart(DECK_KEY)).toEqual(['Sea Mist']);
  });
});
