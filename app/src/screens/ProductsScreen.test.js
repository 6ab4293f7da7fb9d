import { screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  getCurrentRoute,
  pressButton,
  renderScreen,
  server,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';
import {
  WALL_PRIMER,
  WOOD_PRIMER,
  addFillerLines,
  addSeaMistLine,
  addServerLine,
  getQuantityInput,
  getServerQuantities,
  pressButtonsAtOnce,
} from '../../test/cartHarness';
import { getProduct } from '../../test/mockCatalogue';

async function renderProducts(category = 'Primers') {
  await renderScreen('Products', { category });
  await waitUntilIdle();
}

describe('ProductsScreen', () => {
  test("lists only the category's products, with base and prices", async () => {
    await renderProducts('Interior');

    expect(await screen.findByText('Pastel base, sold untinted')).toBeOnTheScreen();
    expect(screen.getByText('₹1,520.00')).toBeOnTheScreen();
    expect(screen.queryByText('Wall Primer')).not.toBeOnTheScreen();
  });

  test('turns Add into a stepper before the server answers', async () => {
    await renderProducts();
    server.faults.holdNext('PUT /cart');

    await pressButton(`Add ${WALL_PRIMER}`);

    expect(getQuantityInput(WALL_PRIMER)).toHaveDisplayValue('1');
  });

  test('removes the line when its stepper reaches 0', async () => {
    addServerLine('Wall Primer', 1);
    await renderProducts();

    await pressButton(`Decrease Packs of ${WALL_PRIMER}`);

    await waitFor(() => expect(getServerQuantities()).toEqual({}));
    expect(screen.getByRole('button', { name: `Add ${WALL_PRIMER}` })).toBeOnTheScreen();
  });

  test('does not count a tinted line as the untinted pack', async () => {
    addSeaMistLine(4);
    await renderProducts('Interior');

    await pressButton('Add Interior Emulsion, Pastel base, 1 L');

    expect(screen.getByLabelText('2 items, before tax, ₹2,156.00')).toBeOnTheScreen();
  });

  test('does not lower a quantity that another phone has just added', async () => {
    await renderProducts();
    addServerLine('Wall Primer', 5);

    await pressButton(`Add ${WALL_PRIMER}`);

    await waitFor(() => expect(findRequests('PUT /cart').at(-1).status).toBe(200));
    expect(getServerQuantities()).toEqual({ 'Wall Primer': 5 });
  });

  test('opens the cart from the cart bar', async () => {
    addServerLine('Wall Primer');
    await renderProducts();

    await pressButton('View cart');

    expect(getCurrentRoute().name).toBe('Cart');
  });

  test('opens the shades of a tintable product', async () => {
    await renderProducts('Interior');

    await pressButton(/^Tint this product/);

    const productId = getProduct('Interior Emulsion').id;
    expect(getCurrentRoute()).toMatchObject({ name: 'ProductShades', params: { productId } });
  });

  test('explains the limit instead of adding line 101', async () => {
    addFillerLines(100);
    await renderProducts();

    await pressButton(`Add ${WALL_PRIMER}`);

    expect(await screen.findByText(/^A cart holds up to 100 lines/)).toBeOnTheScreen();
    expect(screen.getByText('100 items, before tax')).toBeOnTheScreen();
  });

  test('raises an existing line in a cart of 100 lines', async () => {
    addFillerLines(99);
    addServerLine('Wall Primer', 1);
    await renderProducts();

    await pressButton(`Increase Packs of ${WALL_PRIMER}`);

    await waitFor(() => expect(getServerQuantities()['Wall Primer']).toBe(2));
  });

  test('names a product that was withdrawn after the list loaded', async () => {
    await renderProducts();
    getProduct('Wall Primer').active = false;

    await pressButton(`Add ${WALL_PRIMER}`);

    expect(
      await screen.findByText('Wall Primer · 10 L: That item is no longer available.'),
    ).toBeOnTheScreen();
  });

  test('saves the other edits of a request that is refused', async () => {
    await renderProducts();
    getProduct('Wall Primer').active = false;

    await pressButtonsAtOnce([`Add ${WALL_PRIMER}`, `Add ${WOOD_PRIMER}`]);

    await waitFor(() => expect(getServerQuantities()).toEqual({ 'Wood Primer': 1 }));
  });

  test('shows an edit that failed to send', async () => {
    await renderProducts();
    server.faults.failNext('PUT /cart');

    await pressButton(`Add ${WALL_PRIMER}`);

    expect(await screen.findByText("We couldn't update your cart")).toBeOnTheScreen();
  });

  test('disables Add while offline', async () => {
    await renderProducts();

    await setOffline(true);

    expect(await screen.findByRole('button', { name: `Add ${WALL_PRIMER}` })).toBeDisabled();
  });

  test('leads back to the Shop from a category that no longer exists', async () => {
    await renderProducts('Wallpaper');

    await pressButton('Browse the Shop');

    expect(getCurrentRoute().name).toBe('Shop');
  });
});
