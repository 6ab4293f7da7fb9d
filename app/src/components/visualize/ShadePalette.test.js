import { screen, within } from '@testing-library/react-native';
import {
  navigateTo,
  pressButton,
  renderScreen,
  server,
  waitUntilIdle,
} from '../../../test/appHarness';
import { selectOption } from '../../../test/visualizeActions';
import HorizontalScroll from '../HorizontalScroll';
import ShadePalette from './ShadePalette';

async function renderPalette() {
  await renderScreen('Visualize');
  await screen.findByRole('radio', { name: 'Sea Mist, CO-214' });
  await screen.findByRole('radio', { name: 'Turmeric, EC-074' });
  return within(screen.UNSAFE_getByType(ShadePalette.type));
}

function getLabels(palette) {
  return palette.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

test('suggests shades to an account that has no recent ones', async () => {
  const palette = await renderPalette();

  expect(getLabels(palette).slice(0, 2)).toEqual(['Sea Mist, CO-214', 'Fired Clay, EC-118']);
});

test("checks the selected zone's shade", async () => {
  const palette = await renderPalette();

  await selectOption('Turmeric');

  expect(palette.getByRole('radio', { checked: true })).toHaveAccessibleName('Turmeric, EC-074');
});

test('keeps its order when a shade is selected', async () => {
  const palette = await renderPalette();
  const initialLabels = getLabels(palette);

  await selectOption('Turmeric');

  expect(getLabels(palette)).toEqual(initialLabels);
});

test('starts with the most recent shade when the tab regains focus', async () => {
  const palette = await renderPalette();
  await selectOption('Turmeric');

  await navigateTo('More');
  await navigateTo('Visualize');

  expect(getLabels(palette)[0]).toBe('Turmeric, EC-074');
});

// React creates a new props object for each element that its parent renders again.
test('does not re-render its list when the shade changes', async () => {
  const palette = await renderPalette();
  await waitUntilIdle();
  const initialProps = palette.UNSAFE_getByType(HorizontalScroll).props;

  await selectOption('Turmeric');

  expect(palette.UNSAFE_getByType(HorizontalScroll).props === initialProps).toBe(true);
});

test('re-renders only the two swatches whose selection changes', async () => {
  const palette = await renderPalette();
  await selectOption('Sea Mist');
  const initialProps = palette.getAllByRole('radio').map((option) => option.props);

  await selectOption('Turmeric');

  const renderedLabels = palette
    .getAllByRole('radio')
    .filter((option) => !initialProps.includes(option.props))
    .map((option) => option.props.accessibilityLabel);
  expect(renderedLabels).toEqual(['Sea Mist, CO-214', 'Turmeric, EC-074']);
});

test('shows a skeleton while the catalogue loads', async () => {
  server.faults.holdNext('GET /fan-decks');

  await renderScreen('Visualize');

  expect(screen.getByRole('progressbar', { name: 'Loading the shades' })).toBeOnTheScreen();
});

test('loads the shades on "Try again" after a failure', async () => {
  const releaseRequest = server.faults.holdNext('GET /fan-decks');
  server.faults.failNext('GET /fan-decks');
  await renderScreen('Visualize');
  releaseRequest();

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: 'Sea Mist, CO-214' })).toBeOnTheScreen();
});
