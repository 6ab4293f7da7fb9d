import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pullToRefresh,
  renderScreen,
  restartApp,
  server,
  setOffline,
  waitUntilStored,
} from '../../test/appHarness';
import {
  SEA_MIST,
  WALL_PRIMER,
  addSeaMistLine,
  addServerLine,
  getQuantityInput,
  getServerQuantities,
  renderCart,
} from '../../test/cartHarness';
import { getProduct } from '../../test/mockCatalogue';

describe('CartScreen with two lines', () => {
  beforeEach(() => {
    addSeaMistLine(4);
    addServerLine('Wall Primer', 2);
  });

  test("shows a line's shade, unit price and total", async () => {
    await renderCart();

    expect(await screen.findByText('Sea Mist CO-214 · Pastel base')).toBeOnTheScreen();
    expect(screen.getByText('₹439.00 each')).toBeOnTheScreen();
    expect(screen.getByText('₹1,756.00')).toBeOnTheScreen();
  });

  test("shows the server's totals", async () => {
    await renderCart();

    expect(await screen.findByLabelText('Subtotal, ₹5,456.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax, ₹982.08')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, ₹6,438.08')).toBeOnTheScreen();
  });

  test('updates the subtotal at once, and shows tax and total as pending', async () => {
    await renderCart();
    server.faults.holdNext('PUT /cart');

    await pressButton(`Increase Packs of ${WALL_PRIMER}`);

    expect(screen.getByLabelText('Subtotal, ₹7,306.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax, Pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, Pending')).toBeOnTheScreen();
  });

  test('explains why a typed quantity stops at 999', async () => {
    await renderCart();

    fireEvent.changeText(getQuantityInput(WALL_PRIMER), '1200');

    expect(getQuantityInput(WALL_PRIMER)).toHaveDisplayValue('999');
    expect(await screen.findByText('Each line takes up to 999 packs.')).toBeOnTheScreen();
  });

  test('removes a line', async () => {
    await renderCart();

    await pressButton(`Remove ${SEA_MIST}`);

    await waitFor(() => expect(getServerQuantities()).toEqual({ 'Wall Primer': 2 }));
  });

  test('restores a removed line to its position on Undo', async () => {
    await renderCart();
    await pressButton(`Remove ${SEA_MIST}`);
    await screen.findByLabelText('Total, ₹4,366.00');

    await pressButton('Undo');

    await screen.findByLabelText('Total, ₹6,438.08');
    expect(Object.keys(getServerQuantities())).toEqual(['Interior Emulsion', 'Wall Primer']);
  });

  test('blocks checkout while a line is no longer available', async () => {
    getProduct('Wall Primer').active = false;

    await renderCart();

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  });

  test('edits the other lines while one is unavailable', async () => {
    getProduct('Wall Primer').active = false;
    await renderCart();

    await pressButton(`Increase Packs of ${SEA_MIST}`);

    await waitFor(() =>
      expect(getServerQuantities()).toEqual({ 'Interior Emulsion': 5, 'Wall Primer': 2 }),
    );
  });

  test('allows checkout once the unavailable line is removed', async () => {
    getProduct('Wall Primer').active = false;
    await renderCart();

    await pressButton('Remove it');

    expect(screen.getByRole('button', { name: 'Place order' })).toBeEnabled();
  });

  test("shows another phone's line after a pull to refresh", async () => {
    await renderCart();
    addServerLine('Wood Primer');

    await pullToRefresh();

    expect(await screen.findByText('Wood Primer · 1 L')).toBeOnTheScreen();
  });

  test('disables every write while offline', async () => {
    await renderCart();

    await setOffline(true);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Place order')).toBeDisabled();
    expect(screen.getByLabelText(`Increase Packs of ${WALL_PRIMER}`)).toBeDisabled();
    expect(screen.getByLabelText(`Remove ${WALL_PRIMER}`)).toBeDisabled();
  });

  test('shows the stored cart after a cold start in airplane mode', async () => {
    await renderCart();
    await waitUntilStored('6438.08');
    await setOffline(true);

    await restartApp();
    await navigateTo('Cart');

    expect(screen.getByLabelText('Total, ₹6,438.08')).toBeOnTheScreen();
  });

  test('shows a skeleton while the cart loads', async () => {
    server.faults.holdNext('GET /cart');

    await renderScreen('Cart');

    expect(screen.getByRole('progressbar', { name: 'Loading your cart' })).toBeOnTheScreen();
  });

  test('loads the cart on a retry after a failure', async () => {
    server.faults.failNext('GET /cart');
    const releaseRequest = server.faults.holdNext('GET /cart');
    await renderScreen('Cart');
    releaseRequest();

    await pressButton('Try again');

    expect(await screen.findByText('Wall Primer · 10 L')).toBeOnTheScreen();
  });
});

describe('CartScreen without lines', () => {
  test('leads to the Shop', async () => {
    await renderCart();

    await pressButton('Browse the Shop');

    expect(getCurrentRoute().name).toBe('Shop');
  });
});
