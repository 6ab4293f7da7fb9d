import { replaceAccountState } from '../store/createStore';

const STORAGE_KEY = 'state';
// A release that changes a stored slice's shape raises this and converts older versions on restore.
const FORMAT_VERSION = 1;

/** Stores the account's Redux state on every change. Returns the function that stops it. */
export function persistState({ store, deviceStorage }) {
  return store.subscribe(() => {
    const { session, ...state } = store.getState();
    if (session.status !== 'signedIn') return;
    deviceStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, state }));
  });
}

/** Returns whether this installation has stored state, readable or not. */
export async function restoreState({ store, deviceStorage }) {
  const storedJson = await deviceStorage.getItem(STORAGE_KEY);
  if (storedJson === null) return false;
  try {
    store.dispatch(replaceAccountState(JSON.parse(storedJson).state));
  } catch {
    // A corrupt entry leaves the initial state, which the next change stores in its place.
  }
  return true;
}
