import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_SHADE_COUNT = 12;

export const recentShadesSlice = createSlice({
  name: 'recentShades',
  initialState: { shadeIds: [] },
  reducers: {
    addRecentShade(state, { payload: shadeId }) {
      const otherIds = state.shadeIds.filter((id) => id !== shadeId);
      state.shadeIds = [shadeId, ...otherIds].slice(0, MAX_RECENT_SHADE_COUNT);
    },
  },
  selectors: { selectRecentShadeIds: (state) => state.shadeIds },
});

export const { addRecentShade } = recentShadesSlice.actions;
export const { selectRecentShadeIds } = recentShadesSlice.selectors;
