import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read an entry above about 2 MB. A UTF-16 code unit takes at most 3 bytes in
// UTF-8, so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300000;
const CHUNK_SUFFIX_PATTERN = /#\d+$/;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff;
    chunks.push(text.slice(start, splitsSurrogatePair ? end - 1 : end));
  }
  return chunks;
}

async function readValue(key) {
  const chunkCount = Number(await AsyncStorage.getItem(key));
  if (!chunkCount) return null;
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`);
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  return chunks.join('');
}

async function removeEntries(key, keptKeys = []) {
  const removedKeys = (await AsyncStorage.getAllKeys()).filter(
    (storedKey) =>
      storedKey.replace(CHUNK_SUFFIX_PATTERN, '') === key && !keptKeys.includes(storedKey),
  );
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}

async function writeValue(key, value) {
  const chunkEntries = splitIntoChunks(value).map((chunk, index) => [`${key}#${index}`, chunk]);
  const entries = [...chunkEntries, [key, String(chunkEntries.length)]];
  await AsyncStorage.multiSet(entries);
  await removeEntries(
    key,
    entries.map(([entryKey]) => entryKey),
  );
}

/**
 * AsyncStorage for values of any length: `key` holds the chunk count, and `key#0`, `key#1` the
 * chunks. Operations run in order and never reject, so a full disk or an unreadable entry does not
 * stop the app: a failed read gives null.
 */
export function createDeviceStorage() {
  let lastOperation = Promise.resolve();

  function enqueueOperation(runOperation) {
    lastOperation = lastOperation.then(runOperation).catch(() => null);
    return lastOperation;
  }

  const getItem = (key) => enqueueOperation(() => readValue(key));

  return {
    getItem,
    setItem: (key, value) => enqueueOperation(() => writeValue(key, value)),
    removeItem: (key) => enqueueOperation(() => removeEntries(key)),
    clear: () => enqueueOperation(() => AsyncStorage.clear()),
    waitForWrites: () => lastOperation,
    async entries() {
      const storedKeys = (await enqueueOperation(() => AsyncStorage.getAllKeys())) ?? [];
      const keys = storedKeys.filter((key) => !CHUNK_SUFFIX_PATTERN.test(key));
      return Promise.all(keys.map(async (key) => [key, await getItem(key)]));
    },
  };
}
