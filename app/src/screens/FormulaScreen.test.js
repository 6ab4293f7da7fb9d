import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { addCartLine } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressControl,
  server,
  typeText,
} from '../../test/appHarness';
import { renderFormulaScreen, renderLiveFormula } from '../../test/formulaActions';

describe('FormulaScreen', () => {
  test('shows the base and each colorant amount for one pack', async () => {
    await renderLiveFormula();

    expect(screen.getByText('Pastel base')).toBeOnTheScreen();
    expect(screen.getByLabelText('PG, Phthalo green, 12.00 ml for 1 pack')).toBeOnTheScreen();
    expect(screen.getByLabelText('YO, Yellow oxide, 3.00 ml for 1 pack')).toBeOnTheScreen();
  });

  test('scales the amounts and the total with the number of packs', async () => {
    await renderLiveFormula();

    await typeText('Packs', '4');

    expect(
      screen.getByLabelText('PG, Phthalo green, 12.00 ml for 1 pack, 48.00 ml for 4 packs'),
    ).toBeOnTheScreen();
    expect(screen.getByText('₹1,756.00')).toBeOnTheScreen();
  });

  test('limits the packs to 999 and says so', async () => {
    await renderLiveFormula();

    await typeText('Packs', '1000');

    expect(screen.getByText('Total for 999 packs')).toBeOnTheScreen();
    expect(await screen.findByText('You can order up to 999 packs.')).toBeOnTheScreen();
  });

  test('keeps a 0.00 ml line visible and advises a larger pack', async () => {
    server.data.formulas[0].lines[1].mlPerLitre = '0.0040';

    await renderLiveFormula();

    expect(screen.getByText('0.00 ml')).toBeOnTheScreen();
    expect(screen.getByText(/Too little YO .* Choose a larger pack/)).toBeOnTheScreen();
  });

  describe('selection', () => {
    test('offers only the products that have the shade', async () => {
      await renderLiveFormula({ shadeId: server.data.shades[1].id });

      expect(screen.getByRole('radio', { name: 'Interior Emulsion' })).toBeOnTheScreen();
      expect(screen.queryByRole('radio', { name: 'Exterior Emulsion' })).toBeNull();
    });

    test('names the base when two products share a name', async () => {
      Object.assign(server.data.products[1], { name: 'Interior Emulsion', baseName: 'Mid base' });

      await renderLiveFormula();

      expect(screen.getByRole('radio', { name: 'Interior Emulsion · Mid base' })).toBeOnTheScreen();
    });

    test('keeps the pack size when the product changes', async () => {
      await renderLiveFormula();
      await pressControl('radio', '4 L');

      await pressControl('radio', 'Exterior Emulsion');

      expect(await screen.findByLabelText('Base price, ₹1,980.00')).toBeOnTheScreen();
    });

    test('preselects the product and pack size of the last visit', async () => {
      await renderLiveFormula();
      await pressControl('radio', 'Exterior Emulsion');
      await pressControl('radio', '4 L');
      await pressButton('Back');

      await navigateTo('Formula', { shadeId: server.data.shades[0].id });

      expect(await screen.findByRole('radio', { name: 'Exterior Emulsion' })).toBeChecked();
      expect(screen.getByRole('radio', { name: '4 L' })).toBeChecked();
    });

    test('says so when it shows another product than the requested one', async () => {
      await renderLiveFormula({ productId: randomUUID() });

      expect(screen.getByText(/This is Interior Emulsion, 1 L, instead/)).toBeOnTheScreen();
    });
  });

  describe('Add to cart', () => {
    test('adds the tinted packs at the unit price', async () => {
      await renderLiveFormula();
      await typeText('Packs', '3');

      await pressButton('Add to cart');

      await screen.findByText('3 packs added');
      expect(server.data.carts[0].items).toMatchObject([
        { shadeId: server.data.shades[0].id, quantity: 3, unitPrice: '439.00' },
      ]);
    });

    test('offers to open the cart afterwards', async () => {
      await renderLiveFormula();
      await pressButton('Add to cart');

      await pressButton('View cart');

      expect(getCurrentRoute().name).toBe('Cart');
    });

    test("shows the server's rejection", async () => {
      const packSizeId = server.data.products[0].packSizes[0].id;
      addCartLine(server.data, { packSizeId, shadeId: server.data.shades[0].id, quantity: 999 });
      await renderLiveFormula();

      await pressButton('Add to cart');

      expect(await screen.findByText('Each line takes 1 to 999 packs.')).toBeOnTheScreen();
    });
  });

  describe('without a formula', () => {
    test('says so for a shade that no product has', async () => {
      server.data.formulas = [];

      await renderFormulaScreen();

      expect(await screen.findByText('Formula not available')).toBeOnTheScreen();
    });

    test('says so for a shade that no longer exists', async () => {
      await renderFormulaScreen({ shadeId: randomUUID() });

      expect(await screen.findByText('Formula not available')).toBeOnTheScreen();
    });

    test('disables Add to cart once the formula is withdrawn', async () => {
      await renderLiveFormula();
      server.data.formulas = [];

      await pressControl('radio', '4 L');

      await screen.findByText('Formula not available');
      expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
    });

    test('stops offering a withdrawn product once another is chosen', async () => {
      await renderLiveFormula();
      server.data.formulas.pop();
      await pressControl('radio', 'Exterior Emulsion');
      await screen.findByText('Formula not available');

      await pressControl('radio', 'Interior Emulsion');

      await waitFor(() => expect(screen.queryByText('Exterior Emulsion')).not.toBeOnTheScreen());
    });

    test('loads the formula on a retry after a server error', async () => {
      server.faults.failNext('GET /formula');
      await renderFormulaScreen();

      await pressButton('Try again');

      expect(await screen.findByText('12.00 ml')).toBeOnTheScreen();
    });
  });
});
