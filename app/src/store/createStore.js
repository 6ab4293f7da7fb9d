import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { cartDraftSlice } from './cartDraftSlice';
import { idempotencyKeysSlice } from './idempotencyKeysSlice';
import { preferencesSlice } from './preferencesSlice';
import { recentShadesSlice } from './recentShadesSlice';
import { sessionSlice } from './sessionSlice';

/** Replaces every slice but the session. A slice absent from the payload returns to its initial state. */
export const replaceAccountState = createAction('replaceAccountState');

// The checks stay on, without their warning about a slow machine.
const DEVELOPMENT_CHECKS = {
  immutableCheck: { warnAfter: Infinity },
  serializableCheck: { warnAfter: Infinity },
};

const reduceSlices = combineSlices(
  sessionSlice,
  cartDraftSlice,
  idempotencyKeysSlice,
  preferencesSlice,
  recentShadesSlice,
);

function reduceState(state, action) {
  const isReplaced = replaceAccountState.match(action);
  return reduceSlices(isReplaced ? { ...action.payload, session: state.session } : state, action);
}

export function createStore() {
  return configureStore({
    reducer: reduceState,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware(DEVELOPMENT_CHECKS),
  });
}
