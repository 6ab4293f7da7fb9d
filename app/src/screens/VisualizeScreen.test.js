import { act, screen, waitFor, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  findRequests,
  getCurrentRoute,
  navigateTo,
  phone,
  pressButton,
  renderScreen,
  restartApp,
  server,
  setOffline,
  waitUntilStored,
} from '../../test/appHarness';
import { getShadeId } from '../../test/mockCatalogue';
import { findRoom, selectOption } from '../../test/visualizeActions';

function getWallsFill(element) {
  return within(element).getAllByTestId('zone-walls')[0].props.fill.payload;
}

describe('painting', () => {
  test("tints the walls with the shade's exact hex", async () => {
    await renderScreen('Visualize');

    await selectOption('Sea Mist');

    expect(getWallsFill(await findRoom(/^Living room/))).toBe(processColor('#A9C7BF'));
  });

  test('paints the zone whose chip was pressed', async () => {
    await renderScreen('Visualize');

    await selectOption('Trim');
    await selectOption('Chalk');

    expect(await findRoom('Living room, trim in Chalk')).toBeOnTheScreen();
  });

  test('selects the zone that was tapped in the drawing', async () => {
    await renderScreen('Visualize');

    act(() =>
      fireGestureHandler(getByGestureTestId('room-tap'), [{ state: State.ACTIVE, x: 120, y: 20 }]),
    );

    expect(screen.getByRole('radio', { name: /^Ceiling/ })).toBeChecked();
  });

  test('outlines the selected zone', async () => {
    await renderScreen('Visualize');

    await selectOption('Ceiling');

    expect(screen.getByTestId('outline-ceiling')).toBeOnTheScreen();
  });

  test('Undo restores the previous shade', async () => {
    await renderScreen('Visualize');
    await selectOption('Sea Mist');
    await selectOption('Fired Clay');

    await pressButton('Undo');

    expect(await findRoom('Living room, walls in Sea Mist')).toBeOnTheScreen();
  });

  test.each([
    ['Clear walls', 'Living room, trim in Chalk'],
    ['Clear all', 'Living room, not painted'],
  ])('%s leaves "%s"', async (buttonName, expectedLabel) => {
    await renderScreen('Visualize', { walls: getShadeId('Sea Mist'), trim: getShadeId('Chalk') });

    await pressButton(buttonName);

    expect(await findRoom(expectedLabel)).toBeOnTheScreen();
  });

  test.each(['Paint', 'Compare', 'Saved'])('%s says that colours are approximate', async (mode) => {
    await renderScreen('Visualize');

    await selectOption(mode);

    expect(screen.getByText('Screen colours are approximate')).toBeOnTheScreen();
  });

  test('works after a cold start in airplane mode', async () => {
    await renderScreen('Formulate');
    await waitUntilStored('Fired Clay');
    await setOffline(true);
    await restartApp();
    await navigateTo('Visualize');

    await selectOption('Fired Clay');

    expect(await findRoom('Living room, walls in Fired Clay')).toBeOnTheScreen();
  });

  test('Share sends a sheet with the shade codes', async () => {
    await renderScreen('Visualize', { walls: getShadeId('Sea Mist') });

    await pressButton('Share');

    expect(phone.documentService.shareDocument).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('CO-214') }),
    );
  });
});

describe('the room picker', () => {
  test('shows each room in the current scheme', async () => {
    await renderScreen('Visualize');
    await selectOption('Sea Mist');

    await pressButton(/change room/);

    const options = within(screen.getByLabelText('Room')).getAllByRole('radio');
    expect(options.map(getWallsFill)).toEqual(Array(6).fill(processColor('#A9C7BF')));
  });

  test('keeps the scheme in the chosen room', async () => {
    await renderScreen('Visualize');
    await selectOption('Sea Mist');

    await pressButton(/change room/);
    await selectOption('Kitchen');

    expect(await findRoom('Kitchen, walls in Sea Mist')).toBeOnTheScreen();
  });
});

describe('a painted zone', () => {
  test("leads to its shade's Formula screen", async () => {
    await renderScreen('Visualize');
    await selectOption('Trim');
    await selectOption('Chalk');

    await pressButton('Formula for Chalk');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Formula',
      params: { shadeId: getShadeId('Chalk') },
    });
  });

  test("prefetches its shade's products", async () => {
    await renderScreen('Visualize');

    await selectOption('Sea Mist');

    await waitFor(() =>
      expect(findRequests(`GET /shades/${getShadeId('Sea Mist')}`)).toHaveLength(1),
    );
  });

  test('leads to Shade detail when its shade has no formula', async () => {
    const shadeId = getShadeId('Monsoon Sky');
    await renderScreen('Visualize', { walls: shadeId });
    await screen.findByText('Formula not available');

    await pressButton('Similar shades to Monsoon Sky');

    expect(getCurrentRoute()).toMatchObject({ name: 'ShadeDetail', params: { shadeId } });
  });
});

describe('route params', () => {
  test('apply again when the same ids arrive a second time', async () => {
    await renderScreen('Visualize', { walls: getShadeId('Sea Mist') });
    await findRoom('Living room, walls in Sea Mist');
    await selectOption('Fired Clay');
    await selectOption('Saved');
    await navigateTo('ShadeDetail', { shadeId: getShadeId('Sea Mist') });

    await pressButton('Visualize');

    expect(await findRoom('Living room, walls in Sea Mist')).toBeOnTheScreen();
  });

  test('wait for the catalogue to load', async () => {
    const releaseRequest = server.faults.holdNext('GET /fan-decks');
    await renderScreen('Visualize', {
      walls: getShadeId('Sea Mist'),
      ceiling: getShadeId('Chalk'),
    });

    releaseRequest();

    expect(await findRoom('Living room, walls in Sea Mist, ceiling in Chalk')).toBeOnTheScreen();
  });

  test('name the zone whose shade id is unknown', async () => {
    await renderScreen('Visualize', { trim: 'unknown-id' });

    expect(
      await screen.findByText('The shade on the trim is no longer in the range.'),
    ).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  async function compareShades(leftName, rightName) {
    await selectOption('Compare');
    await selectOption(leftName);
    await selectOption(rightName);
  }

  test('shows the two shades side by side', async () => {
    await renderScreen('Visualize');

    await compareShades('Sea Mist', 'Fired Clay');

    const panels = within(screen.getByLabelText('Side to paint')).getAllByRole('radio');
    expect(panels.map(getWallsFill)).toEqual([processColor('#A9C7BF'), processColor('#C47A5A')]);
  });

  test('changes the shade of the side that was pressed', async () => {
    await renderScreen('Visualize');
    await compareShades('Sea Mist', 'Fired Clay');

    await selectOption('Left');
    await selectOption('Turmeric');

    expect(screen.getByRole('radio', { name: 'Left, Turmeric' })).toBeChecked();
  });

  test.each([
    ['Keep left', 'Sea Mist'],
    ['Keep right', 'Fired Clay'],
  ])('%s paints the selected zone in %s', async (buttonName, expectedShadeName) => {
    await renderScreen('Visualize');
    await selectOption('Trim');
    await compareShades('Sea Mist', 'Fired Clay');

    await pressButton(buttonName);

    expect(await findRoom(`Living room, trim in ${expectedShadeName}`)).toBeOnTheScreen();
  });

  test('cannot keep a side that has no shade', async () => {
    await renderScreen('Visualize');

    await selectOption('Compare');

    expect(screen.getByRole('button', { name: 'Keep right' })).toBeDisabled();
  });
});
