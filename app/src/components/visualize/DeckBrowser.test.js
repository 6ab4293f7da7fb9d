import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { pressButton, renderScreen, waitUntilIdle } from '../../../test/appHarness';
import { hideKeyboard, showKeyboard } from '../../../test/keyboardActions';
import { findRoom, selectOption } from '../../../test/visualizeActions';
import List from '../List';
import DeckBrowser from './DeckBrowser';

async function openFanDecks() {
  await renderScreen('Visualize');
  await pressButton('Fan decks');
  await screen.findByRole('radio', { name: 'Deep Lagoon, CO-216' });
  await screen.findByRole('radio', { name: 'Chalk, EC-001' });
}

test('paints the room, which stays in view, with a search result', async () => {
  await openFanDecks();

  fireEvent.changeText(screen.getByLabelText('Code, name or hex'), 'ec 131');
  await selectOption('Brick Kiln');

  expect(await findRoom('Living room, walls in Brick Kiln')).toBeOnTheScreen();
});

test('lists only the shades of the chosen fan deck', async () => {
  await openFanDecks();

  await pressButton(/change fan deck/);
  await selectOption('Earth and Clay');

  const codes = screen.getAllByText(/^(CO|EC)-\d+$/).map((text) => text.props.children);
  expect(codes.sort()).toEqual(['EC-001', 'EC-050', 'EC-074', 'EC-118', 'EC-131']);
});

test('Done returns to the palette, which starts with the selected shade', async () => {
  await openFanDecks();
  await selectOption('Deep Lagoon');

  await pressButton('Done');

  const [firstOption] = within(screen.getByLabelText('Recent and suggested')).getAllByRole('radio');
  expect(firstOption).toHaveAccessibleName('Deep Lagoon, CO-216');
});

if (Platform.OS === 'android') {
  test("Android's back button returns to the palette", async () => {
    await openFanDecks();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: 'Fan decks' })).toBeOnTheScreen();
  });
}

// React creates a new props object for each element that its parent renders again.
test('does not re-render the grid when the shade changes', async () => {
  await openFanDecks();
  await waitUntilIdle();
  const browser = within(screen.UNSAFE_getByType(DeckBrowser.type));
  const initialProps = browser.UNSAFE_getByType(List).props;

  await selectOption('Deep Lagoon');

  expect(browser.UNSAFE_getByType(List).props === initialProps).toBe(true);
});

describe('at 320 × 568 with the keyboard open', () => {
  const initialWindow = Dimensions.get('window');

  beforeEach(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

  afterEach(() => {
    hideKeyboard();
    Dimensions.set({ window: initialWindow });
  });

  test('the header is hidden and the room is not', async () => {
    await openFanDecks();

    showKeyboard(253);

    expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
    expect(screen.getByRole('image', { name: /^Living room/ })).toBeOnTheScreen();
  });
});
