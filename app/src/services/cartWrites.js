import {
  clearOrderedDraft,
  clearSentEdits,
  selectCartEdits,
  setSyncFailed,
} from '../store/cartDraftSlice';
import { selectIdempotencyKey } from '../store/idempotencyKeysSlice';
import { addItems, applyEdits, findLine, hasQuantities } from '../utils/cartLines';
import { ApiError, isRejection } from '../utils/errors';
import { replaceCart } from './api/cart';
import { fetchOrders } from './api/orders';
import { invalidateCart, loadCart, reloadCart, storeCart } from './cartCache';

const MAX_ATTEMPT_COUNT = 5;
const REJECTED_EDIT_CODES = ['item_unavailable', 'line_limit', 'quantity_limit'];
const UNKNOWN_OUTCOME_MESSAGE =
  "We couldn't confirm that. Check your cart before you add it again.";

/** Replaces the lines with `getLines(cart)`. On `cart_changed` it starts from the returned cart. */
async function writeLines(services, getLines) {
  const { apiClient, queryClient } = services;
  let cart = await loadCart(services);
  for (let attemptCount = 1; ; attemptCount += 1) {
    const lines = await getLines(cart);
    const items = lines.map(({ packSizeId, shadeId, quantity }) => ({
      packSizeId,
      shadeId,
      quantity,
    }));
    try {
      return storeCart(queryClient, await replaceCart(apiClient, { version: cart.version, items }));
    } catch (error) {
      if (REJECTED_EDIT_CODES.includes(error.code)) invalidateCart(queryClient);
      if (error.code !== 'cart_changed' || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      cart = error.data;
      await storeCart(queryClient, cart);
    }
  }
}

/** After a checkout without a response, the user may have edited lines that are already ordered. */
async function excludeOrderedEdits({ apiClient, store }, edits) {
  const idempotencyKey = selectIdempotencyKey(store.getState(), 'order');
  if (idempotencyKey !== null) {
    const { items: orders } = await fetchOrders(apiClient, { idempotencyKey });
    if (orders.length > 0) store.dispatch(clearOrderedDraft());
  }
  const draftLines = selectCartEdits(store.getState()).map((edit) => edit.line);
  return edits.filter((edit) => findLine(draftLines, edit.line));
}

async function sendEdits(services, edits, onEditRejected) {
  try {
    await writeLines(services, async (cart) =>
      applyEdits(cart.items, await excludeOrderedEdits(services, edits)),
    );
  } catch (error) {
    if (!REJECTED_EDIT_CODES.includes(error.code)) throw error;
    if (edits.length > 1) return sendEditsSeparately(services, edits, onEditRejected);
    onEditRejected(edits[0], error);
  }
  services.store.dispatch(clearSentEdits(edits));
}

/** A rejection does not name its line. Removals go first, because they make room for new lines. */
async function sendEditsSeparately(services, edits, onEditRejected) {
  for (const edit of [...edits].sort((first, second) => first.quantity - second.quantity)) {
    await sendEdits(services, [edit], onEditRejected);
  }
}

/**
 * Sends the draft's edits. One that the server rejects is dropped and passed to
 * `onEditRejected(edit, error)`. After any other failure the edits stay in the draft.
 */
export async function sendDraftEdits(services, onEditRejected) {
  const { store } = services;
  const edits = selectCartEdits(store.getState());
  if (edits.length === 0) return;
  store.dispatch(setSyncFailed(false));
  try {
    await sendEdits(services, edits, onEditRejected);
  } catch (error) {
    store.dispatch(setSyncFailed(true));
    throw error;
  }
}

/** For a write that adds to quantities, where "try again" could add them twice. */
export function createUnknownOutcomeError({ message, status }) {
  return new ApiError(message, { status, body: { message: UNKNOWN_OUTCOME_MESSAGE } });
}

/** Adds to the server's quantities. After an unknown outcome it reads the cart and never resends. */
export async function addItemsToCart(services, items) {
  let baseCart = await loadCart(services);
  try {
    await writeLines(services, (cart) => {
      baseCart = cart;
      return addItems(cart.items, items);
    });
  } catch (error) {
    if (isRejection(error)) throw error;
    const cart = await reloadCart(services).catch(() => null);
    if (cart?.version === baseCart.version) throw error;
    const isAdded = cart && hasQuantities(cart.items, addItems(baseCart.items, items));
    if (!isAdded) throw createUnknownOutcomeError(error);
  }
}
