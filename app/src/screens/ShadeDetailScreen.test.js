import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentRoute,
  navigateTo,
  phone,
  pressButton,
  renderScreen,
  server,
  setOffline,
  waitUntilStored,
} from '../../test/appHarness';
import { getShadeId } from '../../test/mockCatalogue';
import { listShadeLabels } from '../../test/shadeActions';

function renderShade(name) {
  return renderScreen('ShadeDetail', { shadeId: getShadeId(name) });
}

async function cacheSeaMist() {
  await renderScreen('Formulate');
  await waitUntilStored('Sea Mist');
  return { shadeId: getShadeId('Sea Mist') };
}

describe('a shade with a formula', () => {
  test('shows its name, code and hex from the cache while its products load', async () => {
    server.faults.holdNext(`GET /shades/${getShadeId('Sea Mist')}`);

    await renderShade('Sea Mist');

    expect(await screen.findByRole('heading', { name: 'Sea Mist' })).toBeOnTheScreen();
    expect(screen.getByText('CO-214')).toBeOnTheScreen();
    expect(screen.getByText('#A9C7BF')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading the products')).toBeOnTheScreen();
  });

  test('shows the base and pack sizes of a product', async () => {
    server.data.products[0].packSizes[0].volumeMl = 500;

    await renderShade('Sea Mist');

    expect(await screen.findByText('Pastel base · 500 ml, 4, 10, 20 L')).toBeOnTheScreen();
  });

  test('opens Formula for the product of a row', async () => {
    await renderShade('Sea Mist');

    await pressButton(/^Exterior Emulsion/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Formula',
      params: { shadeId: getShadeId('Sea Mist'), productId: server.data.products[1].id },
    });
  });

  test('loads the products on "Try again" after a failure', async () => {
    const params = await cacheSeaMist();
    server.faults.failNext(`GET /shades/${params.shadeId}`);
    await navigateTo('ShadeDetail', params);

    await pressButton('Try again');

    expect(await screen.findByText('Interior Emulsion')).toBeOnTheScreen();
  });

  test('paints the walls in Visualize', async () => {
    await renderShade('Sea Mist');

    await pressButton('Visualize');

    expect(await screen.findByRole('image', { name: /walls in Sea Mist$/ })).toBeOnTheScreen();
  });

  test('shares a sheet with its code', async () => {
    await renderShade('Sea Mist');

    await pressButton('Share this shade');

    expect(phone.documentService.shareDocument).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('CO-214') }),
    );
  });

  test('returns to itself from a similar shade', async () => {
    await renderShade('Sea Mist');
    await pressButton('Tide Pool, CO-215');
    await screen.findByRole('heading', { name: 'Tide Pool' });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Sea Mist' })).toBeOnTheScreen();
  });

  test('opens its coordinated scheme in Visualize', async () => {
    const schemePattern = /walls in Fired Clay, trim in Café Crème, ceiling in Chalk/;
    await renderShade('Fired Clay');

    await pressButton(schemePattern);

    expect(await screen.findByRole('image', { name: schemePattern })).toBeOnTheScreen();
  });
});

describe('a shade without a formula', () => {
  test('disables "Generate formula" and says why', async () => {
    await renderShade('Monsoon Sky');

    expect(await screen.findByText('Formula not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate formula' })).toBeDisabled();
  });

  test('suggests the nearest shade that has one', async () => {
    await renderShade('Monsoon Sky');

    await waitFor(() => expect(listShadeLabels()[0]).toBe('Harbour Haze, CO-340, Close'));
  });

  test('detects a formula that was withdrawn after the deck was cached', async () => {
    const params = await cacheSeaMist();
    server.data.formulas = [];

    await navigateTo('ShadeDetail', params);

    expect(await screen.findByText('Formula not available')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    const params = await cacheSeaMist();
    await setOffline(true);
    await navigateTo('ShadeDetail', params);
  });

  test('lacks only the product list', async () => {
    expect(await screen.findByText('Similar shades')).toBeOnTheScreen();
    expect(screen.getByText('Coordinated scheme')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Coastal' })).toBeOnTheScreen();
    expect(screen.getByText('Connect to the internet to load the products.')).toBeOnTheScreen();
  });

  test('disables "Generate formula"', () => {
    expect(screen.getByRole('button', { name: 'Generate formula' })).toBeDisabled();
  });
});

describe('an unknown shade', () => {
  test('says that a cached shade no longer exists', async () => {
    const params = await cacheSeaMist();
    server.data.shades.shift();

    await navigateTo('ShadeDetail', params);

    expect(await screen.findByText('Shade not found')).toBeOnTheScreen();
  });

  test('shows an error when a shade outside the cache fails to load', async () => {
    const shadeId = randomUUID();
    server.faults.failNext(`GET /shades/${shadeId}`);

    await renderScreen('ShadeDetail', { shadeId });

    expect(await screen.findByText("Couldn't load this shade")).toBeOnTheScreen();
  });
});
