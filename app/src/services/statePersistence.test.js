import snapshot from '../../test/fixtures/storageVersion1.json';
import { createStore } from '../store/createStore';
import { selectIdempotencyKey } from '../store/idempotencyKeysSlice';
import { selectPreferences } from '../store/preferencesSlice';
import { addRecentShade, selectRecentShadeIds } from '../store/recentShadesSlice';
import { startSession } from '../store/sessionSlice';
import { createDeviceStorage } from './deviceStorage';
import { persistState, restoreState } from './statePersistence';

const deviceStorage = createDeviceStorage();

async function readStateAfterRestart() {
  const store = createStore();
  await restoreState({ store, deviceStorage });
  return store.getState();
}

beforeEach(() => deviceStorage.clear());

describe('state persistence', () => {
  test('restores recent shades, newest first and each once', async () => {
    const store = createStore();
    persistState({ store, deviceStorage });
    store.dispatch(startSession());

    for (const shadeId of ['a', 'b', 'a']) store.dispatch(addRecentShade(shadeId));

    expect(selectRecentShadeIds(await readStateAfterRestart())).toEqual(['a', 'b']);
  });

  test('restores the pending order key and the preferences of format version 1', async () => {
    await deviceStorage.setItem('state', snapshot.asyncStorage['state#0']);

    const state = await readStateAfterRestart();

    expect(selectIdempotencyKey(state, 'order')).toEqual(expect.any(String));
    expect(selectPreferences(state)).toMatchObject({ lastVolumeMl: 4000, areaUnit: 'sqM' });
  });

  test('starts from the initial state when the entry is corrupt', async () => {
    await deviceStorage.setItem('state', '{"version":1,"sta');

    expect(selectRecentShadeIds(await readStateAfterRestart())).toEqual([]);
  });
});
