import { createStore } from '../store/createStore';
import { addRecentShade, selectRecentShadeIds } from '../store/recentShadesSlice';
import { startSession } from '../store/sessionSlice';
import { createDeviceStorage } from './deviceStorage';
import { persistState, restoreState } from './statePersistence';

const deviceStorage = createDeviceStorage();

async function readRecentShadeIdsAfterRestart() {
  const store = createStore();
  await restoreState({ store, deviceStorage });
  return selectRecentShadeIds(store.getState());
}

beforeEach(() => deviceStorage.clear());

describe('state persistence', () => {
  test('restores recent shades, newest first and each once', async () => {
    const store = createStore();
    persistState({ store, deviceStorage });
    store.dispatch(startSession());

    for (const shadeId of ['a', 'b', 'a']) store.dispatch(addRecentShade(shadeId));

    expect(await readRecentShadeIdsAfterRestart()).toEqual(['a', 'b']);
  });

  test('opens format version 1', async () => {
    await deviceStorage.setItem(
      'state',
      '{"version":1,"state":{"recentShades":{"shadeIds":["a"]}}}',
    );

    expect(await readRecentShadeIdsAfterRestart()).toEqual(['a']);
  });

  test('starts from the initial state when the entry is corrupt', async () => {
    await deviceStorage.setItem('state', '{"version":1,"sta');

    expect(await readRecentShadeIdsAfterRestart()).toEqual([]);
  });
});
