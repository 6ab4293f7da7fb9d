import { screen } from '@testing-library/react-native';
import { createOrder } from '../../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderScreen,
  server,
  setAppState,
  waitUntilIdle,
} from '../../../test/appHarness';

async function renderSubmittedOrder() {
  const order = createOrder({ status: 'Submitted' });
  server.data.orders.push(order);
  await renderScreen('OrderDetail', { orderId: order.id });
  return order;
}

describe('Order again, when the dealer has left before the response', () => {
  beforeEach(async () => {
    const order = await renderSubmittedOrder();
    const releaseRequest = server.faults.holdNext(`POST /orders/${order.id}/reorder`);
    await pressButton('Order again');
    await navigateTo('Visualize');
    releaseRequest();
  });

  test('shows a toast and stays on the current screen', async () => {
    expect(await screen.findByText('1 of 1 item added to your cart')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Visualize');
  });

  test('opens the cart from the toast', async () => {
    await pressButton('View cart');

    expect(getCurrentRoute().name).toBe('Cart');
  });
});

describe('Cancel', () => {
  test('explains a dispatch that happens while its dialog is open', async () => {
    const order = await renderSubmittedOrder();
    await pressButton('Cancel');
    await waitUntilIdle();
    await setAppState('background');

    order.status = 'Dispatched';
    await setAppState('active');

    expect(await screen.findByText(/has already been dispatched/)).toBeOnTheScreen();
  });
});
