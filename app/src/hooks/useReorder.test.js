import { screen, waitFor } from '@testing-library/react-native';
import { createOrder } from '../../../dev/mock-server/fixtures';
import { navigateTo, pressButton, server } from '../../test/appHarness';
import { SEA_MIST, addSeaMistLine, getServerQuantities, renderCart } from '../../test/cartHarness';

describe('useReorder with 1 pack in the cart and 10 in the order', () => {
  let orderId;

  beforeEach(async () => {
    server.data.orders.push(createOrder({ status: 'Delivered', lines: [{ quantity: 10 }] }));
    orderId = server.data.orders[0].id;
    addSeaMistLine(1);
    await renderCart();
  });

  test('adds on top of an edit that was not sent yet', async () => {
    server.faults.failNext('PUT /cart');
    await pressButton(`Increase Packs of ${SEA_MIST}`);
    await screen.findByText("We couldn't update your cart");
    await navigateTo('OrderDetail', { orderId });

    await pressButton('Order again');

    await waitFor(() => expect(getServerQuantities()).toEqual({ 'Interior Emulsion': 12 }));
  });

  test('asks the user to check the cart after a lost response', async () => {
    server.faults.dropNextResponse(`POST /orders/${orderId}/reorder`);
    await navigateTo('OrderDetail', { orderId });

    await pressButton('Order again');

    expect(await screen.findByText(/Check your cart before you add it again/)).toBeOnTheScreen();
  });
});
