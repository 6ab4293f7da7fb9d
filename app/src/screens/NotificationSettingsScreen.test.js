import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Switch } from 'react-native';
import { createFakePushService } from '../../../dev/fakes/fakePushService';
import { phone, pressButton, renderScreen, server, setOffline } from '../../test/appHarness';

/** Testing Library's role queries do not recognize Android's native switch. */
function getSwitch(name) {
  return screen
    .UNSAFE_getAllByType(Switch)
    .find((element) => within(element).queryByLabelText(name));
}

function turnSwitchOff(name) {
  fireEvent(screen.getByLabelText(name), 'valueChange', false);
}

describe('the switches', () => {
  test.each([
    ['Orders', { notifyOrders: false, notifyAnnouncements: true }],
    ['News and offers', { notifyOrders: true, notifyAnnouncements: false }],
  ])('%s saves its own preference', async (name, expected) => {
    await renderScreen('NotificationSettings');

    turnSwitchOff(name);

    await waitFor(() => expect(server.data.accounts[0]).toMatchObject(expected));
  });

  test('show the new value while it is being saved', async () => {
    await renderScreen('NotificationSettings');
    server.faults.holdNext('PATCH /me');

    turnSwitchOff('Orders');

    await waitFor(() => expect(getSwitch('Orders').props.value).toBe(false));
  });

  test('revert and say why when saving fails', async () => {
    await renderScreen('NotificationSettings');
    server.faults.failNext('PATCH /me');

    turnSwitchOff('Orders');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    await waitFor(() => expect(getSwitch('Orders').props.value).toBe(true));
  });

  test('are disabled offline', async () => {
    await renderScreen('NotificationSettings');

    await setOffline(true);

    expect(getSwitch('Orders').props.disabled).toBe(true);
  });
});

describe('the permission', () => {
  test.each([
    ['granted', 'Notifications are on'],
    ['denied', 'Notifications are off'],
  ])("shows that it was %s in the system's dialog", async (promptResult, expectedTitle) => {
    phone.pushService = createFakePushService({ permission: 'undetermined', promptResult });
    await renderScreen('NotificationSettings');

    await pressButton('Turn on notifications');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("leads to the phone's Settings after a denial", async () => {
    phone.pushService.permission = 'denied';
    await renderScreen('NotificationSettings');

    await pressButton('Open Settings');

    expect(screen.getByText(/open Settings, tap Notifications/)).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
