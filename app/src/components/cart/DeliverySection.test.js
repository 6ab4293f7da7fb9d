import { fireEvent, screen } from '@testing-library/react-native';
import { createAddress } from '../../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressControl,
  server,
  waitUntilIdle,
} from '../../../test/appHarness';
import { addServerLine, renderCart } from '../../../test/cartHarness';

async function selectGodown() {
  await pressButton('Change address');
  await pressControl('radio', /Godown/);
}

async function typeNote(text) {
  await pressButton('Add a note (optional)');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

async function placeOrder() {
  await pressButton('Place order');
  await screen.findByText('Order placed');
  return server.data.orders[0];
}

describe('DeliverySection', () => {
  beforeEach(() => {
    addServerLine('Wall Primer');
    server.data.addresses.push(createAddress({ label: 'Godown' }));
  });

  test('delivers to the default address unless another is chosen', async () => {
    await renderCart();

    const order = await placeOrder();

    expect(order.addressSnapshot.label).toBe('Main shop');
  });

  test('delivers to the chosen address', async () => {
    await renderCart();
    await selectGodown();

    const order = await placeOrder();

    expect(order.addressSnapshot.label).toBe('Godown');
  });

  test('places nothing and shows the default when the chosen address was deleted', async () => {
    await renderCart();
    await selectGodown();
    server.data.addresses.pop();

    await pressButton('Place order');

    expect(await screen.findByText("We couldn't find that address.")).toBeOnTheScreen();
    expect(await screen.findByText('Main shop')).toBeOnTheScreen();
    expect(server.data.orders).toEqual([]);
  });

  test('opens the address form from the sheet', async () => {
    await renderCart();
    await pressButton('Change address');

    await pressButton('Add an address');

    expect(getCurrentRoute().name).toBe('AddressForm');
  });

  test('asks for an address when the account has none', async () => {
    server.data.addresses = [];
    await renderCart();

    await pressButton('Add a delivery address');

    expect(getCurrentRoute()).toMatchObject({
      name: 'AddressForm',
      params: { isForCheckout: true },
    });
  });

  test('sends the note with the order', async () => {
    await renderCart();
    await typeNote('Deliver after 4 pm');
    await pressButton('Done');

    const order = await placeOrder();

    expect(order.note).toBe('Deliver after 4 pm');
  });

  test('keeps a typed note when its sheet is closed', async () => {
    await renderCart();
    await typeNote('PO 2291');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Edit note: PO 2291' })).toBeOnTheScreen();
  });

  test('refuses a note of 501 characters', async () => {
    await renderCart();
    await typeNote('n'.repeat(501));

    await pressButton('Done');

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  test('starts the next order without the previous note and address', async () => {
    await renderCart();
    await selectGodown();
    await typeNote('PO 2291');
    await pressButton('Done');
    await placeOrder();
    await waitUntilIdle();
    addServerLine('Wood Primer');

    await navigateTo('Cart');

    expect(await screen.findByText('Add a note (optional)')).toBeOnTheScreen();
    expect(screen.getByText('Main shop')).toBeOnTheScreen();
  });
});
