import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    // A name, not an id: another shade may be tinted in another base of the same range.
    lastProductName: null,
    lastVolumeMl: null,
    arePricesHidden: false,
    areaUnit: 'sqFt',
    isPushPromptDismissed: false,
  },
  reducers: { updatePreferences: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectPreferences: (state) => state },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
