import { Linking } from 'react-native';
import { getCurrentRoute, pressButton, renderScreen, server } from '../../test/appHarness';

describe('MoreScreen', () => {
  test.each([
    ['Profile and addresses', 'Profile'],
    ['Saved formulas', 'SavedFormulas'],
    ['Rewards, 500 points', 'Rewards'],
    ['Notification settings', 'NotificationSettings'],
    ['Delete account', 'DeleteAccount'],
  ])('"%s" opens %s', async (name, routeName) => {
    await renderScreen('More');

    await pressButton(name);

    expect(getCurrentRoute().name).toBe(routeName);
  });

  test("dials the office's number without its punctuation", async () => {
    const [account] = server.data.accounts;
    account.company = { ...account.company, supportPhone: '+91 (20) 5550-0100' };
    Linking.openURL.mockResolvedValue();
    await renderScreen('More');

    await pressButton(/Call the office/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+912055500100');
  });
});
