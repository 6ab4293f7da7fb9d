import { screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  getCurrentRoute,
  pressButton,
  pullToRefresh,
  restartApp,
  server,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';
import {
  WALL_PRIMER,
  addServerLine,
  getServerQuantities,
  renderCart,
} from '../../test/cartHarness';

async function expectOnlyOrderOpen(message = /^Your order was already placed/) {
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(server.data.orders).toHaveLength(1);
  expect(getCurrentRoute().params).toEqual({ orderId: server.data.orders[0].id });
}

async function waitForLookups(lookupCount) {
  await waitFor(() => {
    const lookups = findRequests('GET /orders').filter(({ query }) => query.idempotencyKey);
    expect(lookups.length).toBeGreaterThanOrEqual(lookupCount);
  });
  await waitUntilIdle();
}

beforeEach(async () => {
  addServerLine('Wall Primer', 2);
  await renderCart();
});

test('opens an order whose response was lost', async () => {
  server.faults.dropNextResponse('POST /orders');

  await pressButton('Place order');

  await expectOnlyOrderOpen();
});

describe('an order whose response and first lookup were both lost', () => {
  beforeEach(async () => {
    server.faults.dropNextResponse('POST /orders');
    server.faults.failNext('GET /orders');
    await pressButton('Place order');
    await waitForLookups(1);
  });

  test('opens on a retry', async () => {
    await pressButton('Try again');

    await expectOnlyOrderOpen('Order placed');
  });

  test('opens after a reconnection', async () => {
    await setOffline(true);
    await setOffline(false);

    await expectOnlyOrderOpen();
  });

  test('opens after a restart', async () => {
    await restartApp();

    await expectOnlyOrderOpen();
  });

  test('opens when a refresh finds the cart emptied', async () => {
    await pullToRefresh();

    await expectOnlyOrderOpen();
  });

  test('does not return to the cart through an edit of its line', async () => {
    await pressButton(`Increase Packs of ${WALL_PRIMER}`);

    await expectOnlyOrderOpen();
    expect(getServerQuantities()).toEqual({});
  });
});

describe('an order that never reached the server', () => {
  beforeEach(async () => {
    server.faults.failNext('POST /orders', 503);
    await pressButton('Place order');
    await waitForLookups(1);
  });

  test('is not sent by a reconnection', async () => {
    await setOffline(true);
    await setOffline(false);

    await waitForLookups(2);
    expect(findRequests('POST /orders')).toHaveLength(1);
  });

  test('is not sent by a restart', async () => {
    await restartApp();

    await waitForLookups(2);
    expect(findRequests('POST /orders')).toHaveLength(1);
  });

  test('leaves the cart editable', async () => {
    await pressButton(`Increase Packs of ${WALL_PRIMER}`);

    await waitFor(() => expect(getServerQuantities()).toEqual({ 'Wall Primer': 3 }));
  });
});
