import { createSlice } from '@reduxjs/toolkit';
import { getLineKey } from '../utils/cartLines';

function findEdit(edits, line) {
  return edits.find((edit) => getLineKey(edit.line) === getLineKey(line));
}

/**
 * What the server does not have yet. An edit is `{ line, quantity, isAddition, insertIndex }`, where
 * `quantity` is the line's target and 0 removes it. `isAddition` marks a line that the user added
 * and has only raised since: it must not lower a quantity that another phone has set meanwhile.
 */
export const cartDraftSlice = createSlice({
  name: 'cartDraft',
  initialState: { edits: [], hasSyncFailed: false, addressId: null, note: '' },
  reducers: {
    editLine(state, { payload: { line, quantity, insertIndex } }) {
      const edit = findEdit(state.edits, line);
      if (edit) {
        const isAddition = edit.isAddition && quantity > line.quantity;
        Object.assign(edit, { quantity, isAddition, insertIndex: insertIndex ?? edit.insertIndex });
      } else {
        state.edits.push({ line, quantity, isAddition: line.quantity === 0, insertIndex });
      }
    },
    /** Keeps an edit whose quantity changed while its request was in flight. */
    clearSentEdits(state, { payload: sentEdits }) {
      state.edits = state.edits.filter(
        ({ line, quantity }) => findEdit(sentEdits, line)?.quantity !== quantity,
      );
    },
    setSyncFailed(state, { payload: hasSyncFailed }) {
      state.hasSyncFailed = hasSyncFailed;
    },
    setDeliveryAddress(state, { payload: addressId }) {
      state.addressId = addressId;
    },
    setOrderNote(state, { payload: note }) {
      state.note = note;
    },
    /** Keeps only additions. Any other edit would put an ordered line back in the cart. */
    clearOrderedDraft(state) {
      state.edits = state.edits.filter((edit) => edit.isAddition);
      state.addressId = null;
      state.note = '';
    },
  },
  selectors: {
    selectCartEdits: (state) => state.edits,
    selectHasSyncFailed: (state) => state.hasSyncFailed && state.edits.length > 0,
    selectDeliveryAddressId: (state) => state.addressId,
    selectOrderNote: (state) => state.note,
  },
});

export const {
  editLine,
  clearSentEdits,
  setSyncFailed,
  setDeliveryAddress,
  setOrderNote,
  clearOrderedDraft,
} = cartDraftSlice.actions;
export const { selectCartEdits, selectHasSyncFailed, selectDeliveryAddressId, selectOrderNote } =
  cartDraftSlice.selectors;
