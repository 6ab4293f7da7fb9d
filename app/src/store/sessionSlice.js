import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `status` is "restoring", "signedIn" or "signedOut". `signOutReason` is null, "expired",
  // "notActivated" or "deletionRequested".
  initialState: { status: 'restoring', signOutReason: null },
  reducers: {
    startSession: () => ({ status: 'signedIn', signOutReason: null }),
    endSession: (state, { payload = null }) => ({ status: 'signedOut', signOutReason: payload }),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { startSession, endSession } = sessionSlice.actions;
export const { selectSessionStatus, selectSignOutReason } = sessionSlice.selectors;
