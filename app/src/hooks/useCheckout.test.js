import { screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  getCurrentRoute,
  navigateTo,
  pressButton,
  server,
  waitUntilIdle,
} from '../../test/appHarness';
import { WALL_PRIMER, addServerLine, pressButtonsAtOnce, renderCart } from '../../test/cartHarness';
import { holdTimers } from '../../test/heldTimers';
import { getProduct } from '../../test/mockCatalogue';

const INCREASE = `Increase Packs of ${WALL_PRIMER}`;
const DOUBLE_TAP_INTERVAL_MS = 600;
const REQUEST_TIMEOUT_MS = 15000;

function updatePackSize(changes) {
  Object.assign(getProduct('Wall Primer').packSizes[0], changes);
}

async function submitHeldOrder() {
  const releaseRequest = server.faults.holdNext('POST /orders');
  await pressButton('Place order');
  await waitFor(() => expect(findRequests('POST /orders')).toHaveLength(1));
  return releaseRequest;
}

// 2 packs at 1850.00 come to 4366.00 with tax.
beforeEach(async () => {
  addServerLine('Wall Primer', 2);
  await renderCart();
});

describe('a successful checkout', () => {
  test('opens the order and says that it is placed', async () => {
    await pressButton('Place order');

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
    const orderId = server.data.orders[0].id;
    expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId } });
  });

  test('empties the cart without waiting for a refetch', async () => {
    server.faults.holdNext('GET /cart');
    await pressButton('Place order');
    await screen.findByText('Order placed');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Cart, 0 items' })).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    await pressButtonsAtOnce(['Place order', 'Place order']);

    await screen.findByText('Order placed');
    expect(findRequests('POST /orders')).toHaveLength(1);
  });

  test('includes an edit that was not sent yet', async () => {
    await pressButtonsAtOnce([INCREASE, 'Place order']);

    await screen.findByText('Order placed');
    expect(server.data.orders).toMatchObject([{ lines: [{ quantity: 3 }] }]);
  });
});

describe('a checkout in flight', () => {
  test('locks the cart, also after the user leaves and returns', async () => {
    await submitHeldOrder();

    await pressButton('Back');
    await navigateTo('Cart');

    expect(screen.getByLabelText('Place order')).toBeBusy();
    expect(screen.getByLabelText(INCREASE)).toBeDisabled();
  });

  test('reports its failure on the screen that the user has gone to', async () => {
    const releaseRequest = await submitHeldOrder();
    await pressButton('Back');

    server.faults.failNext('POST /orders');
    releaseRequest();

    expect(await screen.findByText("We couldn't finish your order")).toBeOnTheScreen();
  });
});

describe('a price change', () => {
  test('shows the old and new amounts and places nothing', async () => {
    updatePackSize({ basePrice: '1900.00' });

    await pressButton('Place order');

    expect(await screen.findByText('Prices updated')).toBeOnTheScreen();
    expect(screen.getByText(/^The total was ₹4,366.00\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Was ₹1,850.00, now ₹1,900.00 each')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, ₹4,484.00')).toBeOnTheScreen();
    expect(server.data.orders).toEqual([]);
  });

  test('places the order at the new total on the second tap', async () => {
    updatePackSize({ basePrice: '1900.00' });
    await pressButton('Place order');
    await screen.findByText('Prices updated');

    await pressButton('Place order');

    await screen.findByText('Order placed');
    expect(server.data.orders).toMatchObject([{ total: '4484.00' }]);
  });

  test('ignores the second half of a double tap', async () => {
    updatePackSize({ basePrice: '1900.00' });
    const endInterval = holdTimers(DOUBLE_TAP_INTERVAL_MS);
    await pressButton('Place order');
    await screen.findByText('Prices updated');
    await waitUntilIdle();

    await pressButtonsAtOnce(['Place order']);
    endInterval();

    await screen.findByRole('button', { name: 'Place order', disabled: false });
    expect(findRequests('POST /orders')).toHaveLength(1);
  });

  test('includes a change of the tax rate', async () => {
    updatePackSize({ taxRate: '0.2800' });

    await pressButton('Place order');

    expect(await screen.findByText('Prices updated')).toBeOnTheScreen();
  });

  test('is still shown when its response was lost', async () => {
    updatePackSize({ basePrice: '1900.00' });
    server.faults.dropNextResponse('POST /orders');
    await pressButton('Place order');

    await pressButton('Try again');

    expect(await screen.findByText('Prices updated')).toBeOnTheScreen();
    expect(server.data.orders).toEqual([]);
  });
});

describe("another phone's change", () => {
  test('is shown and places nothing', async () => {
    addServerLine('Wood Primer');

    await pressButton('Place order');

    expect(await screen.findByText('Your cart has changed')).toBeOnTheScreen();
    expect(screen.getByText('Wood Primer · 1 L')).toBeOnTheScreen();
    expect(server.data.orders).toEqual([]);
  });

  test('needs another tap when it arrives with an unsent edit', async () => {
    addServerLine('Wood Primer');

    await pressButtonsAtOnce([INCREASE, 'Place order']);

    expect(await screen.findByText('Your cart has changed')).toBeOnTheScreen();
    expect(findRequests('POST /orders')).toEqual([]);
  });

  test('points to My Orders when it emptied the cart', async () => {
    Object.assign(server.data.carts[0], { version: 2, items: [] });

    await pressButton('Place order');

    expect(await screen.findByText(/Check My Orders/)).toBeOnTheScreen();
  });
});

describe('a failed checkout', () => {
  test('keeps the cart', async () => {
    server.faults.failNext('POST /orders', 503);

    await pressButton('Place order');

    expect(await screen.findByText("We couldn't finish your order")).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, ₹4,366.00')).toBeOnTheScreen();
  });

  test('keeps the cart and offers a retry after a timeout', async () => {
    const fireTimeout = holdTimers(REQUEST_TIMEOUT_MS);
    await submitHeldOrder();

    fireTimeout();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByLabelText('Total, ₹4,366.00')).toBeOnTheScreen();
  });

  test('is retried with the same key', async () => {
    server.faults.failNext('POST /orders', 503);
    await pressButton('Place order');

    await pressButton('Try again');

    await screen.findByText('Order placed');
    const keys = findRequests('POST /orders').map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('sends no order when an unsent edit fails', async () => {
    server.faults.errorStatus = 503;

    await pressButtonsAtOnce([INCREASE, 'Place order']);

    expect(await screen.findByText("We couldn't update your cart")).toBeOnTheScreen();
    expect(findRequests('POST /orders')).toEqual([]);
  });

  test('marks a line that was withdrawn after the cart loaded', async () => {
    getProduct('Wall Primer').active = false;

    await pressButton('Place order');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
