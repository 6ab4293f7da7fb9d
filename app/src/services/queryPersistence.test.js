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
    for (let index = 1; index <= 21; index += 1) {
      queryClient.setQueryData(['order', index], { index }, { updatedAt: index });
    }

    expect(await readAfterRestart(['order', 1])).toBeUndefined();
    expect(await readAfterRestart(['order', 2])).toEqual({ index: 2 });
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
