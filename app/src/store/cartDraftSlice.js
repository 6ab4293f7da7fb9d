import { createSlice } from '@reduxjs/toolkit';

export const cartDraftSlice = createSlice({
  name: 'cartDraft',
  initialState: { addressId: null, note: '' },
  reducers: {
    setDeliveryAddress(state, { payload: addressId }) {
      state.addressId = addressId;
    },
  },
});

export const { setDeliveryAddress } = cartDraftSlice.actions;
