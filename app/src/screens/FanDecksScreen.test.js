import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createShade } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pullToRefresh,
  renderScreen,
  restartApp,
  server,
  setOffline,
  waitUntilIdle,
  waitUntilStored,
} from '../../test/appHarness';
import { getShadeId } from '../../test/mockCatalogue';
import { listShadeLabels, searchForShades } from '../../test/shadeActions';

async function renderFanDecks() {
  await renderScreen('Formulate');
  await screen.findByText('Coastal');
  await waitUntilIdle();
}

async function visitShade(name) {
  await navigateTo('ShadeDetail', { shadeId: getShadeId(name) });
  await screen.findByRole('heading', { name });
  await pressButton('Back');
}

describe('deck list', () => {
  test('opens the grid of a deck', async () => {
    await renderFanDecks();

    await pressButton('Coastal, 7 shades');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ShadeGrid',
      params: { fanDeckId: server.data.fanDecks[0].id },
    });
  });

  test('shows a skeleton while the decks load', async () => {
    server.faults.holdNext('GET /fan-decks');

    await renderScreen('Formulate');

    expect(screen.getByLabelText('Loading the fan decks')).toBeOnTheScreen();
  });

  test('loads the decks on "Try again" after a failure', async () => {
    server.faults.failNext('GET /fan-decks');
    await renderScreen('Formulate');

    await pressButton('Try again');

    expect(await screen.findByText('Coastal')).toBeOnTheScreen();
  });

  test('says so when there are no decks', async () => {
    server.data.fanDecks = [];

    await renderScreen('Formulate');

    expect(await screen.findByText('No fan decks yet')).toBeOnTheScreen();
  });

  test('says offline that the decks were never loaded', async () => {
    server.faults.holdNext('GET /fan-decks');
    await renderScreen('Formulate');

    await setOffline(true);

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  test('shows the cached decks before any request is answered', async () => {
    await renderFanDecks();
    await waitUntilStored('Earth and Clay');
    server.faults.holdNext('GET /fan-decks');

    await restartApp();

    expect(await screen.findByText('Earth and Clay')).toBeOnTheScreen();
  });

  test('loads new shades on pull to refresh', async () => {
    await renderFanDecks();
    server.data.shades.push(createShade({ name: 'Driftwood' }));

    await pullToRefresh();
    searchForShades('drift');

    expect(await screen.findByText('Driftwood')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds shades in every deck', async () => {
    await renderFanDecks();

    searchForShades('ha');

    await waitFor(() =>
      expect(listShadeLabels()).toEqual(['Harbour Haze, CO-340', 'Chalk, EC-001']),
    );
  });

  test('lists the nearest shades to a hex value', async () => {
    await renderFanDecks();

    searchForShades('#c47a59');

    await waitFor(() => expect(listShadeLabels()[0]).toBe('Fired Clay, EC-118, Very close'));
    expect(screen.getByText('Nearest to #C47A59')).toBeOnTheScreen();
  });

  test('returns to the decks from a search without results', async () => {
    await renderFanDecks();
    searchForShades('xyz');

    await pressButton('Browse the decks');

    expect(await screen.findByText('Coastal')).toBeOnTheScreen();
  });

  test('warns while a deck is missing from the results', async () => {
    server.faults.holdNext('GET /shades');
    await renderScreen('Formulate');

    searchForShades('ha');

    expect(await screen.findByText(/^Some decks haven't loaded yet/)).toBeOnTheScreen();
  });

  test('completes the results on "Try again" after a deck failed', async () => {
    server.faults.failNext('GET /shades');
    await renderFanDecks();
    searchForShades('ha');

    await pressButton('Try again');

    await waitFor(() => expect(listShadeLabels()).toHaveLength(2));
  });

  test('opens one Shade detail on a double tap', async () => {
    await renderFanDecks();
    searchForShades('co 214');
    const tile = await screen.findByLabelText('Sea Mist, CO-214');

    await act(async () => {
      fireEvent.press(tile);
      fireEvent.press(tile);
    });
    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Formulate');
  });
});

describe('recent shades', () => {
  test('lists each viewed shade once, newest first', async () => {
    await renderFanDecks();

    for (const name of ['Sea Mist', 'Chalk', 'Sea Mist']) await visitShade(name);

    expect(listShadeLabels()).toEqual(['Sea Mist, CO-214', 'Chalk, EC-001']);
  });

  test('omits a shade that has left the catalogue', async () => {
    await renderFanDecks();
    await visitShade('Sea Mist');
    server.data.shades.shift();

    await pullToRefresh();

    await waitFor(() => expect(listShadeLabels()).toEqual([]));
  });

  test('reaches the cart in three taps', async () => {
    await renderFanDecks();
    await visitShade('Sea Mist');

    for (const label of ['Sea Mist, CO-214', 'Generate formula', 'Add to cart'])
      await pressButton(label);

    await waitFor(() =>
      expect(server.data.carts[0].items).toMatchObject([{ shadeId: getShadeId('Sea Mist') }]),
    );
  });
});
