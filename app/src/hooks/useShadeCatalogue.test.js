import { screen, waitFor } from '@testing-library/react-native';
import { createShade } from '../../../dev/mock-server/fixtures';
import {
  findRequests,
  pressButton,
  readStoredText,
  renderScreen,
  restartApp,
  runPolls,
  server,
  setOffline,
  waitUntilIdle,
  waitUntilStored,
} from '../../test/appHarness';
import { listShadeLabels, searchForShades } from '../../test/shadeActions';

async function cacheEveryDeck() {
  await renderScreen('Formulate');
  await waitUntilStored('Sea Mist');
  await waitUntilStored('Fired Clay');
}

describe('useShadeCatalogue', () => {
  test('shows a deck that was never opened after a cold start in airplane mode', async () => {
    await cacheEveryDeck();
    await setOffline(true);

    await restartApp();
    await pressButton(/^Earth and Clay/);

    expect(await screen.findByText('Fired Clay')).toBeOnTheScreen();
  });

  test('revalidates each unchanged deck with one 304', async () => {
    await cacheEveryDeck();

    await restartApp();

    await waitFor(() =>
      expect(findRequests('GET /shades').map(({ status }) => status)).toEqual([200, 200, 304, 304]),
    );
  });

  test('keeps the shades of a deck that was not modified', async () => {
    await cacheEveryDeck();
    await restartApp();
    await waitUntilIdle();

    searchForShades('mist');

    expect(listShadeLabels()).toEqual(['Sea Mist, CO-214']);
  });

  test('replaces a deck that has changed', async () => {
    await cacheEveryDeck();
    server.data.shades[0].name = 'Sea Fret';

    await restartApp();
    searchForShades('CO-214');

    expect(await screen.findByText('Sea Fret')).toBeOnTheScreen();
  });

  test('keeps the cached shades when the refetch fails', async () => {
    await cacheEveryDeck();
    server.faults.errorStatus = 500;
    await restartApp();
    await waitUntilIdle();

    searchForShades('mist');

    expect(listShadeLabels()).toEqual(['Sea Mist, CO-214']);
  });

  test('retries a failed deck without a tap', async () => {
    server.data.fanDecks.pop();
    server.faults.failNext('GET /shades');
    await renderScreen('Formulate');
    await waitFor(() => expect(findRequests('GET /shades')).toMatchObject([{ status: 500 }]));
    await waitUntilIdle();

    await runPolls();

    await waitUntilStored('Sea Mist');
  });

  test('deletes a removed deck from storage', async () => {
    await cacheEveryDeck();
    server.data.fanDecks.pop();

    await restartApp();

    await waitFor(async () => expect(await readStoredText()).not.toContain('Fired Clay'));
  });

  test('stores a deck of 5,000 shades in under 500 KB', async () => {
    server.data.shades = Array.from({ length: 5000 }, (_, index) =>
      createShade({ code: `CO-${index}`, name: 'Harbour Morning' }),
    );

    await renderScreen('Formulate');
    await waitUntilStored('CO-4999');

    expect((await readStoredText()).length).toBeLessThan(500000);
  });
});
