import { fireEvent, screen } from '@testing-library/react-native';
import { createAddress } from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  pressButton,
  renderScreen,
  server,
  setOffline,
} from '../../test/appHarness';

async function editField(label, text) {
  await renderScreen('Profile');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('ProfileScreen', () => {
  test('saves an edited firm name', async () => {
    await editField('Firm', 'Lakeview Colours');

    await pressButton('Save changes');

    await screen.findByText('Profile saved');
    expect(server.data.accounts[0].firmName).toBe('Lakeview Colours');
  });

  test('leaves without asking after a save', async () => {
    await editField('Firm', 'Lakeview Colours');
    await pressButton('Save changes');
    await screen.findByText('Profile saved');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Formulate');
  });

  test('explains a blank name', async () => {
    await editField('Your name', '  ');

    await pressButton('Save changes');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  test('keeps the edit when saving fails', async () => {
    await editField('Firm', 'Lakeview Colours');
    server.faults.failNext('PATCH /me', 500);

    await pressButton('Save changes');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Firm')).toHaveDisplayValue('Lakeview Colours');
  });

  test.each([
    ['Keep editing', 'Profile'],
    ['Discard', 'Formulate'],
  ])('after Back with unsaved edits, "%s" ends on %s', async (choice, routeName) => {
    await editField('Firm', 'Lakeview Colours');

    await pressButton('Back');
    await pressButton(choice);

    expect(getCurrentRoute().name).toBe(routeName);
  });

  test('disables saving offline', async () => {
    await editField('Firm', 'Lakeview Colours');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('shows the customer code', async () => {
    await renderScreen('Profile');

    expect(screen.getByLabelText('Customer code, DL-1042')).toBeOnTheScreen();
  });

  test('explains the limit of 50 addresses', async () => {
    server.data.addresses = Array.from({ length: 50 }, () => createAddress());

    await renderScreen('Profile');

    expect(await screen.findByText(/up to 50 addresses/)).toBeOnTheScreen();
  });
});
