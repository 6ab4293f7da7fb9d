import { screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressControl,
  renderScreen,
  restartApp,
  server,
  setOffline,
  typeText,
  waitUntilStored,
} from '../../test/appHarness';
import { addSavedFormula, waitForLivePrice } from '../../test/formulaActions';

const SEARCH_LABEL = 'Customer, job or shade';

async function renderSavedFormula(overrides) {
  const savedFormula = addSavedFormula({ label: 'Mrs Rao', ...overrides });
  await renderScreen('SavedFormulas');
  await screen.findByText('Mrs Rao');
  return savedFormula;
}

describe('SavedFormulasScreen', () => {
  test('lists the job, shade, pack and date', async () => {
    await renderSavedFormula({ createdAt: new Date(2026, 2, 12).toISOString() });

    expect(screen.getByRole('button', { name: /^Mrs Rao/ })).toHaveTextContent(
      /Sea Mist CO-214.*Interior Emulsion · Pastel base · 1 L.*Saved 12 Mar 2026/,
    );
  });

  test('leads to the fan decks when nothing is saved', async () => {
    await renderScreen('SavedFormulas');

    await pressButton('Find a shade');

    expect(getCurrentRoute().name).toBe('Formulate');
  });

  test('loads the list on a retry after a server error', async () => {
    addSavedFormula({ label: 'Mrs Rao' });
    const releaseRequest = server.faults.holdNext('GET /saved-formulas');
    server.faults.failNext('GET /saved-formulas');
    await renderScreen('SavedFormulas');
    releaseRequest();

    await pressButton('Try again');

    expect(await screen.findByText('Mrs Rao')).toBeOnTheScreen();
  });

  describe('search', () => {
    test('keeps only the matching jobs', async () => {
      addSavedFormula({ label: 'Hotel lobby' });
      await renderSavedFormula();

      await typeText(SEARCH_LABEL, 'lobby');

      expect(screen.getByText('Hotel lobby')).toBeOnTheScreen();
      expect(screen.queryByText('Mrs Rao')).toBeNull();
    });

    test('has its own wording without results', async () => {
      await renderSavedFormula();

      await typeText(SEARCH_LABEL, 'Fernandes');

      expect(screen.getByText('No formulas found')).toBeOnTheScreen();
    });

    test('finds a formula beyond the first page after a cold start offline', async () => {
      for (let index = 0; index < 100; index += 1) addSavedFormula({ label: `Flat ${index}` });
      addSavedFormula({ label: 'Oldest job', createdAt: '2020-01-10T05:00:00.000Z' });
      await renderScreen('More');
      await waitUntilStored('Oldest job');
      await setOffline(true);
      await restartApp();
      await navigateTo('SavedFormulas');

      await typeText(SEARCH_LABEL, 'oldest');

      expect(await screen.findByText('Oldest job')).toBeOnTheScreen();
    });
  });

  describe('opening', () => {
    test("shows the saved pack at today's price", async () => {
      const fourLitrePack = server.data.products[0].packSizes[1];
      await renderSavedFormula({ packSizeId: fourLitrePack.id });
      fourLitrePack.basePrice = '1600.00';

      await pressButton(/^Mrs Rao/);

      expect(await screen.findByLabelText('Base price, ₹1,600.00')).toBeOnTheScreen();
    });

    test('shows one recipe when the formula is unchanged', async () => {
      await renderSavedFormula();

      await pressButton(/^Mrs Rao/);

      await waitForLivePrice();
      expect(screen.getAllByText('Phthalo green')).toHaveLength(1);
    });

    test('keeps the saved recipe within reach while the server fails', async () => {
      await renderSavedFormula();
      server.faults.errorStatus = 503;
      await pressButton(/^Mrs Rao/);
      await screen.findByText("Couldn't load the formula");

      await pressButton(/Recipe saved on/);

      expect(await screen.findByText('12.00 ml')).toBeOnTheScreen();
    });

    test('shows the saved recipe of a withdrawn formula', async () => {
      server.data.formulas = [];
      await renderSavedFormula();

      await pressButton(/Withdrawn/);

      expect(getCurrentRoute().name).toBe('SavedRecipe');
    });

    test('shows the saved recipe offline', async () => {
      await renderSavedFormula();
      await setOffline(true);

      await pressButton(/^Mrs Rao/);

      expect(getCurrentRoute().name).toBe('SavedRecipe');
    });
  });

  describe('a changed formula', () => {
    beforeEach(async () => {
      server.data.formulas[0].lines[0].mlPerLitre = '14.0000';
      await renderSavedFormula();
      await pressButton(/Changed/);
      await waitForLivePrice();
    });

    test("shows today's recipe above the saved one", () => {
      const [currentRow, savedRow] = screen.getAllByLabelText(/^PG/);

      expect(currentRow).toHaveTextContent(/14\.00 ml/);
      expect(savedRow).toHaveTextContent(/12\.00 ml/);
    });

    test('says which recipe an order gets', () => {
      expect(screen.getByText(/^An order gets today's recipe/)).toBeOnTheScreen();
    });

    test('is not compared with the formula of another product', async () => {
      server.data.products[1].baseName = 'Mid base';

      await pressControl('radio', 'Exterior Emulsion');

      await waitForLivePrice();
      expect(screen.queryByText('This formula has changed')).toBeNull();
    });
  });

  describe('deleting', () => {
    test('removes the formula after the question', async () => {
      await renderSavedFormula();
      await pressButton('Delete Mrs Rao');

      await pressButton('Delete');

      expect(await screen.findByText('No saved formulas yet')).toBeOnTheScreen();
      expect(server.data.savedFormulas).toEqual([]);
    });

    test('keeps the formula when the dealer declines', async () => {
      await renderSavedFormula();
      await pressButton('Delete Mrs Rao');

      await pressButton('Keep it');

      expect(screen.queryByText('Delete saved formula?')).toBeNull();
      expect(server.data.savedFormulas).toHaveLength(1);
    });

    test('succeeds on a retry after a lost response', async () => {
      const { id } = await renderSavedFormula();
      server.faults.dropNextResponse(`DELETE /saved-formulas/${id}`);
      await pressButton('Delete Mrs Rao');
      await pressButton('Delete');
      await screen.findByText(/We couldn't reach Tintwell/);

      await pressButton('Delete');

      expect(await screen.findByText('Saved formula deleted')).toBeOnTheScreen();
    });

    test('is disabled offline', async () => {
      await renderSavedFormula();

      await setOffline(true);

      expect(screen.getByRole('button', { name: 'Delete Mrs Rao' })).toBeDisabled();
    });
  });
});
