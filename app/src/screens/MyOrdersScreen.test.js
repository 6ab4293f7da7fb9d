import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOrder } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressControl,
  renderScreen,
  restartApp,
  server,
  setOffline,
  waitUntilIdle,
  waitUntilStored,
} from '../../test/appHarness';

describe('MyOrdersScreen', () => {
  test("shows each order's number, status, date and total", async () => {
    server.data.orders = [
      createOrder({
        number: 'ORD-20250106-0008',
        status: 'Confirmed',
        createdAt: new Date(2025, 0, 6, 10, 5).toISOString(),
        total: '6438.08',
      }),
    ];

    await renderScreen('MyOrders');

    const name = 'ORD-20250106-0008, Confirmed, 6 Jan 2025, 10:05 am, ₹6,438.08';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens an order', async () => {
    const order = createOrder();
    server.data.orders = [order];
    await renderScreen('MyOrders');

    await pressButton(new RegExp(order.number));

    expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: order.id } });
  });

  test('filters by status', async () => {
    server.data.orders = [
      createOrder({ number: 'ORD-1', status: 'Submitted' }),
      createOrder({ number: 'ORD-2', status: 'Delivered' }),
    ];
    await renderScreen('MyOrders');

    await pressControl('radio', 'Delivered');

    await screen.findByText('ORD-2');
    expect(screen.queryByText('ORD-1')).toBeNull();
  });

  test('searches by shade', async () => {
    server.data.orders = [
      createOrder({ number: 'ORD-1', lines: [{ shadeName: 'Sea Mist' }] }),
      createOrder({ number: 'ORD-2', lines: [{ shadeName: 'Fired Clay' }] }),
    ];
    await renderScreen('MyOrders');

    fireEvent.changeText(screen.getByLabelText('Number, product or shade'), 'fired ');

    await waitFor(() => expect(screen.getByText(/^ORD-/)).toHaveTextContent('ORD-2'));
  });

  test('has its own wording when a search finds nothing', async () => {
    server.data.orders = [createOrder()];
    await renderScreen('MyOrders');

    fireEvent.changeText(screen.getByLabelText('Number, product or shade'), 'varnish');

    expect(await screen.findByText('No orders match')).toBeOnTheScreen();
  });

  test('leads an account without orders to the Shop', async () => {
    await renderScreen('MyOrders');

    await pressButton('Browse the Shop');

    expect(getCurrentRoute().name).toBe('Shop');
  });

  test('refreshes when it regains focus', async () => {
    await renderScreen('MyOrders');
    await screen.findByText('No orders yet');
    await navigateTo('More');
    await waitUntilIdle();
    server.data.orders = [createOrder({ number: 'ORD-1' })];

    await navigateTo('MyOrders');

    expect(await screen.findByText('ORD-1')).toBeOnTheScreen();
  });

  test('opens a recent order that was never viewed after a cold start in airplane mode', async () => {
    server.data.orders = [createOrder({ number: 'ORD-1', note: 'Use the side gate' })];
    await renderScreen('Formulate');
    await waitUntilStored('Use the side gate');
    await setOffline(true);
    await restartApp();

    await navigateTo('MyOrders');
    await pressButton(/ORD-1/);

    expect(await screen.findByText('Use the side gate')).toBeOnTheScreen();
  });
});
