import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from './deviceStorage';

async function readRawValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

describe('deviceStorage', () => {
  const storage = createDeviceStorage();
  const largeText = 'रंग'.repeat(400000);

  test('reads back a value of several megabytes', async () => {
    await storage.setItem('deck', largeText);

    expect(await storage.entries()).toEqual([['deck', largeText]]);
  });

  test('keeps every entry under 1 MB', async () => {
    await storage.setItem('deck', largeText);

    const byteCounts = (await readRawValues()).map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1000000);
  });

  test('never splits a surrogate pair between entries', async () => {
    await storage.setItem('deck', `a${'🎨'.repeat(200000)}`);

    expect((await readRawValues()).every((value) => value.isWellFormed())).toBe(true);
  });

  test('frees the entries of a longer previous value', async () => {
    await storage.setItem('deck', largeText);

    await storage.setItem('deck', 'short');

    expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
  });

  test('clears a write that was still in progress', async () => {
    storage.setItem('deck', largeText);

    await storage.clear();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('keeps the previous value when the disk is full', async () => {
    await storage.setItem('deck', 'previous');
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

    await storage.setItem('deck', 'next');

    expect(await storage.getItem('deck')).toBe('previous');
  });
});
