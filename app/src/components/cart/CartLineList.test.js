import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/appHarness';
import { addFillerLines, renderCart } from '../../../test/cartHarness';
import AppText from '../AppText';

// Every part of the screen renders text, so the calls of AppText show which parts rendered.
jest.mock('../AppText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../AppText').default),
}));

function listRenderedTexts() {
  const texts = AppText.mock.calls.map(([props]) => String(props.children));
  return [...new Set(texts)].filter((text) => !text.startsWith('₹'));
}

describe('CartLineList with 100 lines', () => {
  beforeEach(async () => {
    addFillerLines(100);
    await renderCart();
    await screen.findByLabelText('Total, ₹35,400.00');
  });

  test('re-renders only the tapped line and the totals, up to the response', async () => {
    await pressButton('Increase Packs of Filler 2, 1 L');
    await screen.findByLabelText('Total, ₹35,754.00');
    AppText.mockClear();

    await pressButton('Increase Packs of Filler 3, 1 L');
    await screen.findByLabelText('Total, ₹36,108.00');

    expect(listRenderedTexts()).toEqual([
      'Filler 3 · 1\u00a0L',
      'Subtotal',
      'Tax',
      'Pending',
      'Total',
    ]);
  });

  test('mounts only the lines near the viewport', () => {
    expect(screen.getAllByText(/^Filler/).length).toBeLessThan(25);
  });
});
