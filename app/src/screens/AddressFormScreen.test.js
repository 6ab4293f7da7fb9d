import { fireEvent, screen } from '@testing-library/react-native';
import { createAddress } from '../../../dev/mock-server/fixtures';
import { pressButton, renderScreen, server, setOffline } from '../../test/appHarness';

const GODOWN_FIELDS = {
  'Name of this address': 'Godown',
  'Street address': 'Plot 7, MIDC',
  'Town or city': 'Pune',
  Postcode: '411 026',
};

async function openForm(rowName) {
  await renderScreen('Profile');
  await pressButton(rowName);
}

function fillFields(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('AddressFormScreen', () => {
  test('adds an address to the profile', async () => {
    await openForm('Add an address');

    fillFields(GODOWN_FIELDS);
    await pressButton('Save address');

    expect(await screen.findByText('Plot 7, MIDC, Pune 411 026')).toBeOnTheScreen();
  });

  test('edits an address', async () => {
    await openForm(/Main shop/);

    fillFields({ 'Street address': '16 Market Road' });
    await pressButton('Save address');

    expect(await screen.findByText('16 Market Road, Pune 411002')).toBeOnTheScreen();
  });

  test('moves the default', async () => {
    server.data.addresses.push(createAddress({ label: 'Godown' }));
    await openForm(/Godown/);

    fireEvent(screen.getByLabelText('Default address'), 'valueChange', true);
    await pressButton('Save address');

    await screen.findByText('Address saved');
    expect(screen.getByRole('button', { name: /Godown/ })).toHaveTextContent(/Default/);
  });

  test('deletes an address after asking', async () => {
    await openForm(/Main shop/);

    await pressButton('Delete address');
    await pressButton('Delete');

    expect(await screen.findByText('You need one to place an order.')).toBeOnTheScreen();
  });

  test('names a missing field', async () => {
    await openForm('Add an address');

    fillFields({ ...GODOWN_FIELDS, Postcode: '' });
    await pressButton('Save address');

    expect(await screen.findByText('Enter the postcode.')).toBeOnTheScreen();
  });

  test('keeps what was typed when saving fails', async () => {
    await openForm('Add an address');
    server.faults.failNext('POST /addresses', 500);

    fillFields(GODOWN_FIELDS);
    await pressButton('Save address');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Street address')).toHaveDisplayValue('Plot 7, MIDC');
  });

  test('does not create a duplicate when retried after a lost response', async () => {
    await openForm('Add an address');
    fillFields(GODOWN_FIELDS);
    server.faults.dropNextResponse('POST /addresses');
    await pressButton('Save address');
    await screen.findByText(/couldn't reach/);

    await pressButton('Save address');

    await screen.findByText('Address saved');
    expect(server.data.addresses).toMatchObject([{ label: 'Main shop' }, { label: 'Godown' }]);
  });

  test('asks before leaving with unsaved edits', async () => {
    await openForm('Add an address');

    fillFields({ Postcode: '411026' });
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each(['Save address', 'Delete address'])('disables "%s" offline', async (name) => {
    await openForm(/Main shop/);

    await setOffline(true);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
