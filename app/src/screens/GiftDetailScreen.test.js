import { fireEvent, screen } from '@testing-library/react-native';
import {
  findRequests,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderScreen,
  server,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';
import { confirmRedemption, renderGiftDetail } from '../../test/rewardActions';

describe('the quantity', () => {
  test('stops at what the balance covers', async () => {
    await renderGiftDetail();

    await pressButton('Increase Quantity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
    expect(screen.getByRole('button', { name: 'Increase Quantity' })).toBeDisabled();
  });

  test('is limited when it is typed', async () => {
    await renderGiftDetail({ pointsCost: 10, maxPerRedemption: 3 });

    fireEvent.changeText(await screen.findByLabelText('Quantity'), '25');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  test('sets the total and the remaining balance', async () => {
    await renderGiftDetail();

    await pressButton('Increase Quantity');

    expect(screen.getByLabelText('Total, 400 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance after, 100')).toBeOnTheScreen();
  });

  test('falls to the remaining stock after a rejection', async () => {
    await renderGiftDetail();
    await pressButton('Increase Quantity');
    server.data.gifts[0].stock = 1;

    await confirmRedemption();

    expect(await screen.findByText('Only 1 left in stock.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Total, 200 points')).toBeOnTheScreen();
  });
});

describe('Redeem', () => {
  test.each([
    ['Not enough points', { pointsCost: 501 }, 'You need 1 more point.'],
    ['Out of stock', { stock: 0 }, 'Please check back later.'],
  ])('is disabled with the reason "%s"', async (reason, giftOverrides, advice) => {
    await renderGiftDetail(giftOverrides);

    expect(await screen.findByRole('button', { name: 'Redeem' })).toBeDisabled();
    expect(screen.getAllByText(reason).at(-1)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderGiftDetail();

    await setOffline(true);

    expect(await screen.findByRole('button', { name: 'Redeem' })).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('opens the history at the new request', async () => {
    await renderGiftDetail();
    await pressButton('Increase Quantity');

    await confirmRedemption();

    expect(await screen.findByText('2 × Steel flask')).toBeOnTheScreen();
    expect(getCurrentRoute().params).toEqual({
      section: 'history',
      redemptionId: server.data.redemptions[0].id,
    });
  });

  test("updates the header's points", async () => {
    await renderGiftDetail();
    await confirmRedemption();
    await screen.findByText('Requested');

    await pressButton('Back');

    expect(await screen.findByLabelText('300 points, open Rewards')).toBeOnTheScreen();
  });

  test('places a second redemption of the same gift', async () => {
    await renderGiftDetail();
    await confirmRedemption();
    await screen.findByLabelText('Points balance, 300');
    await navigateTo('GiftDetail', { giftId: server.data.gifts[0].id });

    await confirmRedemption();

    expect(await screen.findByLabelText('Points balance, 100')).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  test('sends nothing when it is declined', async () => {
    await renderGiftDetail();
    await pressButton('Redeem');

    await pressButton('Not now');

    expect(screen.queryByText('Redeem 200 points?')).toBeNull();
    expect(findRequests('POST /redemptions')).toEqual([]);
  });

  test('shows a cost that changed after the gift was opened', async () => {
    await renderGiftDetail();
    server.data.gifts[0].pointsCost = 250;

    await pressButton('Redeem');

    expect(await screen.findByText('Redeem 250 points?')).toBeOnTheScreen();
  });

  test('is refused when the cost changes while it is open', async () => {
    await renderGiftDetail({ pointsCost: 200 });
    await pressButton('Redeem');
    await screen.findByText('Redeem 200 points?');
    await waitUntilIdle();
    server.data.gifts[0].pointsCost = 450;

    await pressButton('Yes, redeem');

    expect(await screen.findByText(/The points for this gift have changed/)).toBeOnTheScreen();
  });

  test('is disabled when the connection drops', async () => {
    await renderGiftDetail();
    await pressButton('Redeem');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Yes, redeem' })).toBeDisabled();
  });

  test('ignores a second tap', async () => {
    await renderGiftDetail();
    await pressButton('Redeem');
    const confirmButton = await screen.findByRole('button', { name: 'Yes, redeem' });

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);

    await screen.findByText('Requested');
    expect(findRequests('POST /redemptions')).toHaveLength(1);
  });

  test('retries a server error with the same idempotency key', async () => {
    await renderGiftDetail();
    server.faults.failNext('POST /redemptions', 503);
    await confirmRedemption();

    await pressButton('Try again');

    await screen.findByText('Requested');
    const keys = findRequests('POST /redemptions').map(({ headers }) => headers['idempotency-key']);
    const { idempotencyKey } = server.data.redemptions[0];
    expect(keys).toEqual([idempotencyKey, idempotencyKey]);
  });
});

describe('the gift', () => {
  test('shows a skeleton while it loads', async () => {
    server.faults.holdNext('GET /gifts');

    await renderScreen('GiftDetail', { giftId: server.data.gifts[0].id });

    expect(screen.getByRole('progressbar', { name: 'Loading this gift' })).toBeOnTheScreen();
  });

  test('loads on Try again after an error', async () => {
    server.faults.failNext('GET /gifts');
    await renderGiftDetail();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Steel flask' })).toBeOnTheScreen();
  });

  test('cannot be redeemed once it has been deleted', async () => {
    const deletedGift = server.data.gifts.pop();

    await renderScreen('GiftDetail', { giftId: deletedGift.id });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Redeem' })).toBeNull();
  });
});
