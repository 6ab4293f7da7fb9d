import { screen, waitFor } from '@testing-library/react-native';
import { createOrder } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  navigateTo,
  phone,
  pressButton,
  renderScreen,
  runPolls,
  server,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';

/** Adds the order after the order list has loaded, so that its screen is the first to request it. */
async function signInAndAddOrder(fields) {
  await renderScreen('MyOrders');
  await screen.findByText('No orders yet');
  await waitUntilIdle();
  const order = createOrder(fields);
  server.data.orders.push(order);
  return order;
}

async function openOrder(fields) {
  const order = createOrder(fields);
  server.data.orders.push(order);
  await renderScreen('OrderDetail', { orderId: order.id });
  await screen.findByText(order.number);
  return order;
}

describe('OrderDetailScreen', () => {
  test("shows a step with its time and the operator's note", async () => {
    const at = new Date(2025, 0, 8, 8, 15).toISOString();

    await openOrder({
      status: 'Dispatched',
      events: [{ status: 'Dispatched', at, note: 'Docket 4471' }],
    });

    expect(
      await screen.findByLabelText('Dispatched, 8 Jan 2025, 8:15 am, Docket 4471'),
    ).toBeOnTheScreen();
  });

  test.each(['Confirmed', 'Dispatched', 'Delivered', 'Cancelled'])(
    'hides Cancel when the order is %s',
    async (status) => {
      await openOrder({ status });

      expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    },
  );

  test('cancels a Submitted order after asking', async () => {
    await openOrder({ status: 'Submitted' });

    await pressButton('Cancel');
    await pressButton('Cancel order');

    expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  });

  test('says why a cancellation came too late', async () => {
    const order = await openOrder({ status: 'Submitted' });
    server.faults.failNext(`POST /orders/${order.id}/cancel`, 409, 'not_cancellable');

    await pressButton('Cancel');
    await pressButton('Cancel order');

    expect(await screen.findByText(/can no longer be cancelled/)).toBeOnTheScreen();
  });

  test('polls for a new status while it is open', async () => {
    const order = await signInAndAddOrder({ status: 'Submitted' });
    await navigateTo('OrderDetail', { orderId: order.id });
    await screen.findByText('Order received');
    order.status = 'Dispatched';

    await runPolls();

    expect(await screen.findByText('On its way')).toBeOnTheScreen();
  });

  test('opens the cart after Order again', async () => {
    await openOrder({ lines: [{ quantity: 4 }] });

    await pressButton('Order again');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Cart'));
    expect(server.data.carts[0].items).toMatchObject([{ quantity: 4 }]);
  });

  test('names a line that Order again could not add', async () => {
    await openOrder();
    server.data.products[0].active = false;

    await pressButton('Order again');

    expect(await screen.findByText('Interior Emulsion · 1 L · Sea Mist')).toBeOnTheScreen();
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Order again'])('disables %s offline', async (name) => {
    await openOrder({ status: 'Submitted' });

    await setOffline(true);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test("keeps the dealer's note as text in the shared summary", async () => {
    await openOrder({ note: '<b>Gate 2</b>' });

    await pressButton('Share as PDF');

    const [summary] = phone.documentService.shareDocument.mock.lastCall;
    expect(summary.html).toContain('&lt;b&gt;Gate 2&lt;/b&gt;');
  });

  test('shows a skeleton while it loads', async () => {
    const order = await signInAndAddOrder();
    server.faults.holdNext(`GET /orders/${order.id}`);

    await navigateTo('OrderDetail', { orderId: order.id });

    expect(screen.getByRole('progressbar', { name: 'Loading this order' })).toBeOnTheScreen();
  });

  test('loads on Try again after a failure', async () => {
    const order = await signInAndAddOrder();
    server.faults.failNext(`GET /orders/${order.id}`, 500);
    await navigateTo('OrderDetail', { orderId: order.id });

    await pressButton('Try again');

    expect(await screen.findByText('Order received')).toBeOnTheScreen();
  });

  test('says offline that the order was never loaded', async () => {
    const order = await signInAndAddOrder();
    await setOffline(true);

    await navigateTo('OrderDetail', { orderId: order.id });

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });
});
