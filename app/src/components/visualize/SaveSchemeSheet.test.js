import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSavedScheme } from '../../../../dev/mock-server/fixtures';
import {
  findRequests,
  pressButton,
  renderScreen,
  server,
  setOffline,
  waitUntilIdle,
} from '../../../test/appHarness';
import { getShadeId } from '../../../test/mockCatalogue';
import { findRoom, selectOption } from '../../../test/visualizeActions';

async function openSheet() {
  await renderScreen('Visualize', { walls: getShadeId('Sea Mist') });
  await pressButton('Save scheme');
}

async function submitName(name) {
  const field = screen.getByLabelText('Name');
  fireEvent.changeText(field, name);
  await act(async () => void fireEvent(field, 'submitEditing'));
}

test('lists the scheme once it is saved', async () => {
  await openSheet();

  await submitName(' Client A ');

  expect(
    await screen.findByRole('button', { name: 'Client A, Living room, walls in Sea Mist' }),
  ).toBeOnTheScreen();
});

test.each([
  ['1 character', 'A'],
  ['40 characters', 'A'.repeat(40)],
  ['40 emoji', '🏠'.repeat(40)],
])('accepts a name of %s', async (_description, name) => {
  await openSheet();

  await submitName(name);

  await screen.findByText('Scheme saved');
  expect(server.data.savedSchemes).toMatchObject([{ name }]);
});

test.each([
  ['0 characters', '', 'Give this scheme a name.'],
  ['only spaces', '   ', 'Give this scheme a name.'],
  ['41 characters', 'A'.repeat(41), 'Use 40 characters or fewer.'],
])('rejects a name of %s', async (_description, name, expectedMessage) => {
  await openSheet();

  await submitName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(findRequests('POST /saved-schemes')).toEqual([]);
});

test('saves once when submitted twice', async () => {
  const releaseRequest = server.faults.holdNext('POST /saved-schemes');
  await openSheet();

  await submitName('Client A');
  await submitName('Client A');
  releaseRequest();

  await screen.findByText('Scheme saved');
  expect(findRequests('POST /saved-schemes')).toHaveLength(1);
});

test('keeps the name after a failure', async () => {
  server.faults.failNext('POST /saved-schemes');
  await openSheet();

  await submitName('Client A');

  await screen.findByText(/went wrong/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Client A');
});

test('does not create a duplicate when retried after a lost response', async () => {
  server.faults.dropNextResponse('POST /saved-schemes');
  await openSheet();
  await waitUntilIdle();
  await submitName('Client A');
  await screen.findByText(/couldn't reach/);

  await submitName('Client A');

  await screen.findByText('Scheme saved');
  expect(server.data.savedSchemes).toHaveLength(1);
});

test('names the zone whose shade was removed before the save', async () => {
  await openSheet();
  server.data.shades = server.data.shades.filter((shade) => shade.name !== 'Sea Mist');

  await submitName('Client A');

  expect(await screen.findByText(/The shade on the walls is no longer/)).toBeOnTheScreen();
});

test('cannot be opened for an unpainted room', async () => {
  await renderScreen('Visualize');

  expect(screen.getByRole('button', { name: 'Save scheme' })).toBeDisabled();
});

test('cannot be opened offline', async () => {
  await renderScreen('Visualize', { walls: getShadeId('Sea Mist') });
  await findRoom('Living room, walls in Sea Mist');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Save scheme' })).toBeDisabled();
});

describe('a reopened scheme', () => {
  async function repaintSavedScheme(shadeName) {
    server.data.savedSchemes.push(createSavedScheme({ name: 'Client A' }));
    await renderScreen('Visualize');
    await selectOption('Saved');
    await pressButton(/^Client A, /);
    await selectOption(shadeName);
    await pressButton('Save scheme');
  }

  test('is updated under its own name', async () => {
    await repaintSavedScheme('Fired Clay');

    await pressButton('Update scheme');

    await screen.findByText('Scheme updated');
    expect(server.data.savedSchemes).toMatchObject([
      { name: 'Client A', zoneShades: { walls: getShadeId('Fired Clay') } },
    ]);
  });

  test('is copied under a new name', async () => {
    await repaintSavedScheme('Fired Clay');

    await submitName('Client B');

    await screen.findByText('Scheme saved');
    expect(server.data.savedSchemes).toMatchObject([
      { name: 'Client A', zoneShades: { walls: getShadeId('Sea Mist') } },
      { name: 'Client B', zoneShades: { walls: getShadeId('Fired Clay') } },
    ]);
  });
});
