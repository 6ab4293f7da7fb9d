import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createShade } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  pressButton,
  pressControl,
  renderScreen,
  server,
} from '../../test/appHarness';
import { listShadeLabels, searchForShades } from '../../test/shadeActions';

function renderFirstDeck() {
  return renderScreen('ShadeGrid', { fanDeckId: server.data.fanDecks[0].id });
}

describe('ShadeGridScreen', () => {
  test('opens Shade detail from a tile', async () => {
    await renderFirstDeck();

    await pressButton('Sea Mist, CO-214');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ShadeDetail',
      params: { shadeId: server.data.shades[0].id },
    });
  });

  test('searches only its own deck', async () => {
    await renderFirstDeck();

    searchForShades('ha');

    await waitFor(() => expect(listShadeLabels()).toEqual(['Harbour Haze, CO-340']));
  });

  test('offers only the colour families of its deck', async () => {
    await renderFirstDeck();

    const chips = await screen.findAllByRole('radio');

    expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual([
      'All colours',
      'Greens',
      'Blues',
      'Purples',
    ]);
  });

  test('filters by colour family', async () => {
    await renderFirstDeck();

    await pressControl('radio', 'Purples');

    expect(listShadeLabels()).toEqual(['Dusk Lilac, CO-410']);
  });

  test('extends a search without results to every colour family', async () => {
    await renderFirstDeck();
    await pressControl('radio', 'Purples');
    searchForShades('mist');

    await pressButton('Search all colours');

    expect(listShadeLabels()).toEqual(['Sea Mist, CO-214']);
  });

  test('explains an incomplete hex value', async () => {
    await renderFirstDeck();

    searchForShades('#a9c7');

    expect(await screen.findByText(/^A hex value has six characters/)).toBeOnTheScreen();
  });

  test('mounts fewer than 100 tiles for a deck of 5,000', async () => {
    server.data.shades = Array.from({ length: 5000 }, (_, index) =>
      createShade({ code: `CO-${index}`, hex: '#808080' }),
    );

    await renderFirstDeck();
    await screen.findByText('CO-0');
    await screen.findByText('Neutrals');

    expect(listShadeLabels().length).toBeLessThan(100);
  });

  test('shows a skeleton while the deck loads', async () => {
    server.data.fanDecks.pop();
    server.faults.holdNext('GET /shades');

    await renderFirstDeck();

    expect(screen.getByLabelText('Loading the shades')).toBeOnTheScreen();
  });

  test('shows an error when the deck fails to load', async () => {
    server.data.fanDecks.pop();
    const releaseRequest = server.faults.holdNext('GET /shades');
    server.faults.failNext('GET /shades');
    await renderFirstDeck();

    releaseRequest();

    expect(await screen.findByText("Couldn't load the shades")).toBeOnTheScreen();
  });

  test('says so when the deck has no shades', async () => {
    server.data.shades = [];

    await renderFirstDeck();

    expect(await screen.findByText('No shades yet')).toBeOnTheScreen();
  });

  test('says so when the deck no longer exists', async () => {
    await renderScreen('ShadeGrid', { fanDeckId: randomUUID() });

    expect(await screen.findByText('Fan deck not found')).toBeOnTheScreen();
  });
});
