import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  phone,
  pressButton,
  renderScreen,
  server,
  setOffline,
} from '../../test/appHarness';
import { addSavedFormula } from '../../test/formulaActions';

async function renderSavedRecipe(overrides) {
  const createdAt = new Date(2026, 2, 12).toISOString();
  const { id } = addSavedFormula({ label: 'Mrs Rao', createdAt, ...overrides });
  await renderScreen('SavedRecipe', { savedFormulaId: id });
  await screen.findByText('Mrs Rao');
}

describe('SavedRecipeScreen', () => {
  test('shows the dated recipe without a price', async () => {
    await renderSavedRecipe();

    expect(screen.getByText('As saved on 12 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText('12.00 ml')).toBeOnTheScreen();
    expect(screen.queryByText(/₹/)).toBeNull();
  });

  test("leads to today's price", async () => {
    await renderSavedRecipe();

    await pressButton("Get today's price");

    expect(await screen.findByLabelText('Unit price, ₹439.00')).toBeOnTheScreen();
  });

  test("disables today's price offline", async () => {
    await renderSavedRecipe();

    await setOffline(true);

    expect(screen.getByRole('button', { name: "Get today's price" })).toBeDisabled();
  });

  test('prints a label with the saved job and date, offline too', async () => {
    await renderSavedRecipe();
    await setOffline(true);
    await pressButton('Tin label');

    await pressButton('Print label');

    const [{ html }] = phone.documentService.printDocument.mock.lastCall;
    expect(html).toMatch(/Mrs Rao.*As saved on 12 Mar 2026/s);
  });

  test('says that the formula has changed since', async () => {
    server.data.formulas[0].lines[0].mlPerLitre = '14.0000';

    await renderSavedRecipe();

    expect(screen.getByText('This formula has changed')).toBeOnTheScreen();
  });

  test('leads from a withdrawn formula to its shade', async () => {
    server.data.formulas = [];
    await renderSavedRecipe();

    await pressButton('Find an alternative');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ShadeDetail',
      params: { shadeId: server.data.shades[0].id },
    });
  });

  test('keeps the recipe of a shade that was deleted from the catalogue', async () => {
    await renderSavedRecipe({ shadeId: null });

    expect(screen.getByText('This formula has been withdrawn')).toBeOnTheScreen();
    expect(screen.getByText('12.00 ml')).toBeOnTheScreen();
  });

  test('says so when the saved formula no longer exists', async () => {
    await renderScreen('SavedRecipe', { savedFormulaId: randomUUID() });

    expect(await screen.findByText('Recipe not found')).toBeOnTheScreen();
  });
});
