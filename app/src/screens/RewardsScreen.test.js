import { screen } from '@testing-library/react-native';
import {
  createGift,
  createOrder,
  createPointTransaction,
  createRedemption,
} from '../../../dev/mock-server/fixtures';
import {
  getCurrentRoute,
  pressButton,
  pressControl,
  renderScreen,
  server,
  setAppState,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';

const SECTIONS = [
  { section: 'gifts', route: 'GET /gifts', emptyTitle: 'No gifts just now' },
  { section: 'history', route: 'GET /redemptions', emptyTitle: 'Nothing redeemed yet' },
  { section: 'statement', route: 'GET /point-transactions', emptyTitle: 'No points activity yet' },
];

describe('the balance', () => {
  beforeEach(async () => {
    await renderScreen('Rewards');
    await waitUntilIdle();
    server.data.accounts[0].pointsBalance = 2480;
  });

  test('is refetched when another section opens', async () => {
    await pressControl('radio', 'Statement');

    expect(await screen.findByLabelText('Points balance, 2,480')).toBeOnTheScreen();
  });

  test('is refetched on return to the foreground', async () => {
    await setAppState('background');

    await setAppState('active');

    expect(await screen.findByLabelText('Points balance, 2,480')).toBeOnTheScreen();
  });
});

describe('gifts', () => {
  test('each shows its cost and stock', async () => {
    server.data.gifts.push(createGift({ name: 'Tool box', pointsCost: 1500, stock: 0 }));

    await renderScreen('Rewards');

    expect(await screen.findByLabelText('Steel flask, 200 points, 5 in stock')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Tool box, 1,500 points, Out of stock')).toBeOnTheScreen();
  });

  test('a tap opens Gift detail', async () => {
    await renderScreen('Rewards');

    await pressButton(/^Steel flask/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'GiftDetail',
      params: { giftId: server.data.gifts[0].id },
    });
  });
});

describe('history', () => {
  test("shows a request with its status and the operator's note", async () => {
    server.data.redemptions.push(
      createRedemption({ quantity: 2, status: 'Approved', statusNote: 'Comes on Friday.' }),
    );

    await renderScreen('Rewards', { section: 'history' });

    expect(await screen.findByText('2 × Steel flask')).toBeOnTheScreen();
    expect(screen.getByText('Approved')).toBeOnTheScreen();
    expect(screen.getByText('Comes on Friday.')).toBeOnTheScreen();
  });

  test('says that the points of a rejected request were refunded', async () => {
    server.data.redemptions.push(createRedemption({ status: 'Rejected', pointsSpent: 400 }));

    await renderScreen('Rewards', { section: 'history' });

    expect(await screen.findByText('400 refunded')).toBeOnTheScreen();
  });
});

describe('statement', () => {
  test.each([
    ['earned', 54, /^Reason, Earned, .*, \+54, Balance 1,500$/],
    ['spent', -400, /^Reason, Spent, .*, −400, Balance 1,500$/],
    ['refunded', 400, /^Reason, Refunded, .*, \+400, Balance 1,500$/],
    ['adjusted', -1200, /^Reason, Adjusted, .*, −1,200, Balance 1,500$/],
  ])('lists points that were %s', async (kind, amount, expectedLabel) => {
    server.data.pointTransactions.push(
      createPointTransaction({ kind, amount, reason: 'Reason', balanceAfter: 1500 }),
    );

    await renderScreen('Rewards', { section: 'statement' });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens the order that earned the points', async () => {
    const order = createOrder({ number: 'ORD-20260312-0007', status: 'Delivered' });
    server.data.orders.push(order);
    server.data.pointTransactions.push(
      createPointTransaction({ kind: 'earned', reason: order.number, orderId: order.id }),
    );
    await renderScreen('Rewards', { section: 'statement' });

    await pressButton(/^ORD-20260312-0007/);

    expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: order.id } });
  });

  test("explains the company's earning rate", async () => {
    await renderScreen('Rewards', { section: 'statement' });

    expect(await screen.findByText(/earn 1 point for every ₹100.00/)).toBeOnTheScreen();
  });

  test('promises no points when the earning rate is zero', async () => {
    server.data.accounts[0].company.pointsEarnRate = '0.0000';

    await renderScreen('Rewards', { section: 'statement' });

    await screen.findByText('No points activity yet');
    expect(screen.queryByText(/Delivered orders earn/)).toBeNull();
  });
});

describe.each(SECTIONS)('the $section section', ({ section, route, emptyTitle }) => {
  test('shows a skeleton while it loads', async () => {
    server.faults.holdNext(route);

    await renderScreen('Rewards', { section });

    expect(screen.getByRole('progressbar', { name: /^Loading/ })).toBeOnTheScreen();
  });

  test('reaches its empty state on Try again after an error', async () => {
    server.data.gifts = [];
    server.faults.failNext(route);
    await renderScreen('Rewards', { section });

    await pressButton('Try again');

    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  });
});

test('a section that was never loaded says so offline', async () => {
  await renderScreen('Rewards');
  await setOffline(true);

  await pressControl('radio', 'Statement');

  expect(screen.getByText('Connect to the internet to load your statement.')).toBeOnTheScreen();
});
