import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSavedScheme } from '../../../../dev/mock-server/fixtures';
import {
  navigateTo,
  phone,
  pressButton,
  renderScreen,
  restartApp,
  server,
  setOffline,
  waitUntilStored,
} from '../../../test/appHarness';
import { getShadeId } from '../../../test/mockCatalogue';
import { findRoom, selectOption } from '../../../test/visualizeActions';

function addSavedScheme(overrides) {
  const savedScheme = createSavedScheme({ name: 'Client A', ...overrides });
  server.data.savedSchemes.push(savedScheme);
  return savedScheme;
}

async function openList() {
  await renderScreen('Visualize');
  await selectOption('Saved');
}

test('reopens a scheme in its room with its shades', async () => {
  addSavedScheme({
    roomTemplate: 'study',
    zoneShades: { walls: getShadeId('Indigo Vat'), trim: getShadeId('Chalk') },
  });
  await openList();

  await pressButton(/^Client A, /);

  expect(await findRoom('Study, walls in Indigo Vat, trim in Chalk')).toBeOnTheScreen();
});

test('reopens a scheme with a removed shade and names the zone', async () => {
  addSavedScheme({ zoneShades: { walls: getShadeId('Sea Mist'), trim: randomUUID() } });
  await openList();

  await pressButton(/^Client A, /);

  expect(await findRoom('Living room, walls in Sea Mist')).toBeOnTheScreen();
  expect(screen.getByText('The shade on the trim is no longer in the range.')).toBeOnTheScreen();
});

test('renames a scheme, also one with a removed shade', async () => {
  addSavedScheme({ zoneShades: { walls: randomUUID() } });
  await openList();

  await pressButton('Rename Client A');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Client B');
  await pressButton('Save name');

  expect(await screen.findByRole('button', { name: /^Client B, / })).toBeOnTheScreen();
});

test('shares a scheme under its name', async () => {
  addSavedScheme();
  await openList();

  await pressButton('Share Client A');

  expect(phone.documentService.shareDocument).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Client A' }),
  );
});

describe('Delete', () => {
  test('removes the scheme after confirmation', async () => {
    addSavedScheme();
    await openList();

    await pressButton('Delete Client A');
    await pressButton('Delete scheme');

    expect(await screen.findByText('No saved schemes yet')).toBeOnTheScreen();
  });

  test('keeps the scheme when the dialog is cancelled', async () => {
    addSavedScheme();
    await openList();

    await pressButton('Delete Client A');
    await pressButton('Keep scheme');

    expect(screen.queryByText('Delete this scheme?')).not.toBeOnTheScreen();
    expect(server.data.savedSchemes).toHaveLength(1);
  });

  test('succeeds when another phone deleted the scheme first', async () => {
    addSavedScheme();
    await openList();
    await pressButton('Delete Client A');
    server.data.savedSchemes = [];

    await pressButton('Delete scheme');

    expect(await screen.findByText('Scheme deleted')).toBeOnTheScreen();
  });

  test('shows a failure in the dialog', async () => {
    server.faults.failNext(`DELETE /saved-schemes/${addSavedScheme().id}`);
    await openList();

    await pressButton('Delete Client A');
    await pressButton('Delete scheme');

    expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('the empty list leads to Paint', async () => {
    await openList();

    await pressButton('Paint a room');

    expect(screen.getByRole('radio', { name: 'Paint' })).toBeChecked();
  });

  test('shows a skeleton while loading', async () => {
    server.faults.holdNext('GET /saved-schemes');

    await openList();

    expect(screen.getByRole('progressbar', { name: 'Loading your schemes' })).toBeOnTheScreen();
  });

  test('loads the list on "Try again" after a failure', async () => {
    addSavedScheme();
    const releaseRequest = server.faults.holdNext('GET /saved-schemes');
    server.faults.failNext('GET /saved-schemes');
    await openList();
    releaseRequest();

    await pressButton('Try again');

    expect(await screen.findByText('Client A')).toBeOnTheScreen();
  });

  test('reopens a stored scheme after a cold start in airplane mode', async () => {
    addSavedScheme();
    await openList();
    await waitUntilStored('Client A');
    await setOffline(true);
    await restartApp();
    await navigateTo('Visualize');
    await selectOption('Saved');

    await pressButton(/^Client A, /);

    expect(await findRoom('Living room, walls in Sea Mist')).toBeOnTheScreen();
  });

  test.each(['Rename Client A', 'Delete Client A'])('disables %s offline', async (name) => {
    addSavedScheme();
    await openList();
    await screen.findByText('Client A');

    await setOffline(true);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
