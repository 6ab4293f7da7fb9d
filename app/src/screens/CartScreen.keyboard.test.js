import { screen } from '@testing-library/react-native';
import { addSeaMistLine, renderCart } from '../../test/cartHarness';
import { hideKeyboard, showKeyboard } from '../../test/keyboardActions';

afterEach(hideKeyboard);

test('Done replaces Place order while the keyboard is open', async () => {
  addSeaMistLine(1);
  await renderCart();
  await screen.findByRole('button', { name: 'Place order' });

  showKeyboard(300);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Place order' })).toBeNull();
});
