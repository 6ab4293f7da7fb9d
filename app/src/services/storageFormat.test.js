import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { launchApp, navigateTo, phone, pressButton, setOffline } from '../../test/appHarness';
import { WALL_PRIMER, getQuantityInput } from '../../test/cartHarness';
// Frozen: it is what installed phones hold. A new format gets a conversion and its own fixture.
import snapshot from '../../test/fixtures/storageVersion1.json';
import { selectOption } from '../../test/visualizeActions';

const STORED_ANNOUNCEMENT_ID = '1b4a6358-bb0a-43b0-a1b3-f79c1538298c';
const STORED_ORDER_ID = 'e4fd85d9-78a0-41e9-a066-3f0ef8a63567';

describe('storage of format version 1, opened offline,', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries(snapshot.asyncStorage));
    await phone.secureStore.setItemAsync('tokens', snapshot.secureStore.tokens);
    await setOffline(true);
    await launchApp();
  });

  test.each([
    { subject: 'account', route: ['Formulate'], text: 'Lakeview Paints' },
    { subject: 'recent shades', route: ['Formulate'], text: 'Sea Mist' },
    { subject: 'products', route: ['Products', { category: 'Primers' }], text: 'Wood Primer' },
    { subject: 'cart', route: ['Cart'], text: '₹1,756.00' },
    { subject: 'chosen address', route: ['Cart'], text: /3 Canal Road/ },
    { subject: 'order list', route: ['MyOrders'], text: 'ORD-20260312-0001' },
    {
      subject: 'order',
      route: ['OrderDetail', { orderId: STORED_ORDER_ID }],
      text: 'Use the side gate',
    },
    { subject: 'feed', route: ['Updates'], text: 'Monsoon offer on exterior paints' },
    {
      subject: 'announcement',
      route: ['UpdateDetail', { announcementId: STORED_ANNOUNCEMENT_ID }],
      text: 'The Pune depot is closed on 4 March.',
    },
    { subject: 'saved formulas', route: ['SavedFormulas'], text: 'Mrs Rao' },
    { subject: 'gifts', route: ['Rewards'], text: '5 in stock' },
    { subject: 'redemptions', route: ['Rewards', { section: 'history' }], text: 'Requested' },
    { subject: 'statement', route: ['Rewards', { section: 'statement' }], text: 'Welcome bonus' },
  ])('shows its $subject', async ({ route, text }) => {
    await navigateTo(...route);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('shows the shades of a fan deck', async () => {
    await pressButton(/^Earth and Clay/);

    expect(await screen.findByText('Fired Clay')).toBeOnTheScreen();
  });

  test('shows its saved schemes', async () => {
    await navigateTo('Visualize');

    await selectOption('Saved');

    expect(await screen.findByText('Client A')).toBeOnTheScreen();
  });

  test('shows its cart draft', async () => {
    await navigateTo('Cart');

    expect(getQuantityInput(WALL_PRIMER)).toHaveDisplayValue('3');
    expect(screen.getByText('Deliver after 4 pm')).toBeOnTheScreen();
  });
});
