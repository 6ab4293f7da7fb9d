import { screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderScreen,
  server,
  setOffline,
} from '../../test/appHarness';
import { getProduct } from '../../test/mockCatalogue';
import { listShadeLabels } from '../../test/shadeActions';

function renderProductShades(productName) {
  return renderScreen('ProductShades', { productId: getProduct(productName).id });
}

describe('ProductShadesScreen', () => {
  test('lists only the shades with a formula in the product', async () => {
    await renderProductShades('Exterior Emulsion');

    await waitFor(() => expect(listShadeLabels()).toEqual(['Sea Mist, CO-214']));
  });

  test('opens Formula for the product and the chosen shade', async () => {
    await renderProductShades('Exterior Emulsion');

    await pressButton('Sea Mist, CO-214');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Formula',
      params: { shadeId: server.data.shades[0].id, productId: getProduct('Exterior Emulsion').id },
    });
  });

  test('records the chosen shade as recent', async () => {
    await renderProductShades('Interior Emulsion');

    await pressButton('Tide Pool, CO-215');
    await navigateTo('Formulate');

    await waitFor(() => expect(listShadeLabels()).toEqual(['Tide Pool, CO-215']));
  });

  test('says so when the product has no formulas', async () => {
    server.data.formulas = [];

    await renderProductShades('Exterior Emulsion');

    expect(await screen.findByText('No shades to tint yet')).toBeOnTheScreen();
  });

  test('says so when the product was withdrawn', async () => {
    getProduct('Exterior Emulsion').active = false;

    await renderProductShades('Exterior Emulsion');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    await renderScreen('Formulate');
    await setOffline(true);

    await navigateTo('ProductShades', { productId: getProduct('Exterior Emulsion').id });

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });
});
