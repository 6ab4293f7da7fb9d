import { screen } from '@testing-library/react-native';
import { createSavedFormula } from '../../dev/mock-server/fixtures';
import { renderScreen, server } from './appHarness';

export const JOB_FIELD_LABEL = 'Customer or job (optional)';

export function waitForLivePrice() {
  return screen.findByRole('button', { name: 'Add to cart', disabled: false });
}

/** Opens the Formula screen of Sea Mist, without waiting for its formula. */
export function renderFormulaScreen(params) {
  return renderScreen('Formula', { shadeId: server.data.shades[0].id, ...params });
}

export async function renderLiveFormula(params) {
  await renderFormulaScreen(params);
  await waitForLivePrice();
}

/** Gives the first account a saved formula of Sea Mist, and returns it. */
export function addSavedFormula(overrides) {
  const savedFormula = createSavedFormula(overrides);
  server.data.savedFormulas.push(savedFormula);
  return savedFormula;
}
