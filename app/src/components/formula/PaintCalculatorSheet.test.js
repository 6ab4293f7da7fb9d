import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, server, setOffline, typeText } from '../../../test/appHarness';
import { renderLiveFormula } from '../../../test/formulaActions';

async function renderCalculator(params) {
  await renderLiveFormula(params);
  await pressButton('How much paint?');
}

describe('PaintCalculatorSheet', () => {
  test('prices the cheapest mix for an area in two coats', async () => {
    await renderCalculator();

    await typeText('Area in sq ft', '1,500');

    expect(screen.getByLabelText('Paint needed, 23.3 L')).toBeOnTheScreen();
    expect(screen.getByText('1 × 20 L')).toBeOnTheScreen();
    expect(screen.getByText('1 × 4 L')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total before tax, ₹9,456.00')).toBeOnTheScreen();
  });

  test('needs more paint for another coat', async () => {
    await renderCalculator();
    await typeText('Area in sq ft', '1500');

    await pressButton('Increase Coats');

    expect(screen.getByLabelText('Paint needed, 34.9 L')).toBeOnTheScreen();
  });

  test('remembers the unit', async () => {
    await renderCalculator();
    await pressControl('radio', 'm²');
    await pressButton('Close');

    await pressButton('How much paint?');

    expect(screen.getByLabelText('Area in m²')).toBeOnTheScreen();
  });

  test('takes litres for a product without a coverage figure', async () => {
    await renderCalculator({ productId: server.data.products[1].id });

    await typeText('Litres needed', '7.5');

    expect(screen.getByText('2 × 4 L')).toBeOnTheScreen();
  });

  test('adds the whole mix to the cart', async () => {
    const shadeId = server.data.shades[0].id;
    const [, fourLitrePack, , twentyLitrePack] = server.data.products[0].packSizes;
    await renderCalculator();
    await pressControl('radio', 'Litres');
    await typeText('Litres needed', '44');

    await pressButton('Add mix to cart');

    await screen.findByText('3 packs added');
    expect(server.data.carts[0].items).toMatchObject([
      { shadeId, packSizeId: twentyLitrePack.id, quantity: 2 },
      { shadeId, packSizeId: fourLitrePack.id, quantity: 1 },
    ]);
  });

  test('asks for a number when the area is missing', async () => {
    await renderCalculator();

    await pressButton('Add mix to cart');

    expect(await screen.findByText(/^Enter a number above 0/)).toBeOnTheScreen();
  });

  test('validates the number in the unit that was chosen last', async () => {
    await renderCalculator();
    await typeText('Area in sq ft', '20000');
    await pressControl('radio', 'Litres');

    await pressButton('Add mix to cart');

    expect(await screen.findByText(/more than 10,000 litres/)).toBeOnTheScreen();
  });

  test('shows a rejection and keeps the area', async () => {
    await renderCalculator();
    await typeText('Area in sq ft', '1500');
    server.faults.failNext('PUT /cart', 422, 'line_limit');

    await pressButton('Add mix to cart');

    await screen.findByText(/^A cart holds up to 100 lines/);
    expect(screen.getByLabelText('Area in sq ft')).toHaveDisplayValue('1500');
  });

  test('shows the mix without prices while they are hidden', async () => {
    await renderLiveFormula();
    await pressButton('Hide prices');
    await pressButton('How much paint?');

    await typeText('Area in sq ft', '1500');

    expect(screen.getByText('1 × 20 L')).toBeOnTheScreen();
    expect(screen.queryByText(/₹/)).toBeNull();
  });

  test('withdraws the mix when the connection drops', async () => {
    await renderCalculator();
    await typeText('Area in sq ft', '1500');

    await setOffline(true);

    expect(screen.queryByText(/₹/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Add mix to cart' })).toBeDisabled();
  });
});
