import { screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  server,
  setAppState,
  setOffline,
  waitUntilStored,
} from '../../test/appHarness';
import {
  renderFormulaScreen,
  renderLiveFormula,
  waitForLivePrice,
} from '../../test/formulaActions';

function setBasePrice(basePrice) {
  server.data.products[0].packSizes[0].basePrice = basePrice;
}

function openFormula() {
  return navigateTo('Formula', { shadeId: server.data.shades[0].id });
}

describe('FormulaScreen prices', () => {
  test('splits the unit price into base price and colorant cost', async () => {
    await renderLiveFormula();

    expect(screen.getByLabelText('Base price, ₹400.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Colorant cost, ₹39.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unit price, ₹439.00')).toBeOnTheScreen();
  });

  test('says when the price was checked', async () => {
    await renderLiveFormula();

    expect(screen.getByText(/^Price checked at \d+:\d\d [ap]m$/)).toBeOnTheScreen();
  });

  test('requests the formula of a known product without waiting for the shade', async () => {
    const releaseShade = server.faults.holdNext(`GET /shades/${server.data.shades[0].id}`);

    await renderFormulaScreen({ productId: server.data.products[0].id });

    await waitFor(() => expect(findRequests('GET /formula')).toHaveLength(1));
    releaseShade();
  });

  describe.each([
    ['a new visit', () => pressButton('Back'), openFormula],
    ['a return from the cart', () => navigateTo('Cart'), () => pressButton('Back')],
    ['a return to the foreground', () => setAppState('background'), () => setAppState('active')],
    ['a reconnection', () => setOffline(true), () => setOffline(false)],
  ])('after %s', (_, leaveScreen, returnToScreen) => {
    test('shows no price until the new one arrives', async () => {
      await renderLiveFormula();
      await leaveScreen();
      setBasePrice('500.00');
      const releaseFormula = server.faults.holdNext('GET /formula');

      await returnToScreen();

      await screen.findByRole('button', { name: 'Add to cart', disabled: true });
      expect(screen.queryByText(/₹/)).toBeNull();
      releaseFormula();
      expect(await screen.findByLabelText('Unit price, ₹539.00')).toBeOnTheScreen();
    });
  });

  test("keeps the rows, without the previous pack's figures, while another pack loads", async () => {
    await renderLiveFormula();
    const releaseFormula = server.faults.holdNext('GET /formula');

    await pressControl('radio', '4 L');

    expect(screen.getByText('Phthalo green')).toBeOnTheScreen();
    expect(screen.queryByText(/₹|\d ml/)).toBeNull();
    releaseFormula();
  });

  test('keeps the recipe and drops the price when a check fails', async () => {
    await renderLiveFormula();
    await setAppState('background');
    server.faults.failNext('GET /formula');

    await setAppState('active');

    await screen.findByText("Couldn't check the price");
    expect(screen.getByText('12.00 ml')).toBeOnTheScreen();
    expect(screen.queryByText(/₹/)).toBeNull();
  });

  test('shows and announces a price that changed before Add to cart', async () => {
    await renderLiveFormula();
    setBasePrice('500.00');

    await pressButton('Add to cart');

    expect(
      await screen.findByText('Prices updated. 1 pack added at the new price.'),
    ).toBeOnTheScreen();
    expect(await screen.findByLabelText('Unit price, ₹539.00')).toBeOnTheScreen();
  });

  describe('offline', () => {
    test('keeps the recipe and drops the price', async () => {
      await renderLiveFormula();

      await setOffline(true);

      expect(screen.getByText('12.00 ml')).toBeOnTheScreen();
      expect(screen.queryByText(/₹/)).toBeNull();
    });

    test('disables the writes under the banner', async () => {
      await renderLiveFormula();

      await setOffline(true);

      expect(screen.getByText("You're offline")).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('shows no recipe for a pack that was not loaded', async () => {
      await renderLiveFormula();
      await setOffline(true);

      await pressControl('radio', '4 L');

      expect(screen.getByText("The formula appears here once you're connected.")).toBeOnTheScreen();
    });
  });

  describe('Hide prices', () => {
    test('removes every price and keeps the recipe', async () => {
      await renderLiveFormula();

      await pressButton('Hide prices');

      expect(screen.queryByText(/₹/)).toBeNull();
      expect(screen.getByText('12.00 ml')).toBeOnTheScreen();
    });

    test('is undone by Show prices', async () => {
      await renderLiveFormula();
      await pressButton('Hide prices');

      await pressButton('Show prices');

      expect(screen.getByLabelText('Unit price, ₹439.00')).toBeOnTheScreen();
    });

    test('is remembered after a restart', async () => {
      await renderLiveFormula();
      await pressButton('Hide prices');
      await waitUntilStored('arePricesHidden\\":true');

      await restartApp();
      await openFormula();

      await waitForLivePrice();
      expect(screen.queryByText(/₹/)).toBeNull();
    });
  });
});
