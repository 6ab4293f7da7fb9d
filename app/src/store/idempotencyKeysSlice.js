import { createSlice } from '@reduxjs/toolkit';

/** The keys of the order and the redemption whose outcomes are not yet known. */
export const idempotencyKeysSlice = createSlice({
  name: 'idempotencyKeys',
  initialState: { order: null, redemption: null },
  reducers: {
    setIdempotencyKey(state, { payload: { kind, key } }) {
      state[kind] = key;
    },
    clearIdempotencyKey(state, { payload: kind }) {
      state[kind] = null;
    },
  },
  selectors: { selectIdempotencyKey: (state, kind) => state[kind] },
});

export const { setIdempotencyKey, clearIdempotencyKey } = idempotencyKeysSlice.actions;
export const { selectIdempotencyKey } = idempotencyKeysSlice.selectors;
