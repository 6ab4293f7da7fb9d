import { screen, waitFor } from '@testing-library/react-native';
import { createGift } from '../../../dev/mock-server/fixtures';
import {
  findRequests,
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressButton,
  server,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';
import { confirmRedemption, renderGiftDetail } from '../../test/rewardActions';

/** Loses the response, and fails both requests that would reveal the outcome. */
async function redeemWithUnknownOutcome() {
  await pressButton('Redeem');
  await screen.findByText('Redeem 200 points?');
  await waitUntilIdle();
  server.faults.dropNextResponse('POST /redemptions');
  server.faults.failNext('GET /redemptions');
  server.faults.failNext('GET /me');
  await pressButton('Yes, redeem');
  await waitFor(() => expect(findRequests('GET /redemptions')[0]?.status).toBe(500));
  await waitUntilIdle();
}

async function expectRecoveredRedemption() {
  expect(
    await screen.findByText('Your earlier request for 1 × Steel flask went through'),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText('Points balance, 300')).toBeOnTheScreen();
  expect(server.data.redemptions).toHaveLength(1);
  expect(getCurrentRoute().params.redemptionId).toBe(server.data.redemptions[0].id);
}

beforeEach(() => renderGiftDetail());

describe('a redemption whose response was lost', () => {
  test('is shown without another tap', async () => {
    server.faults.dropNextResponse('POST /redemptions');

    await confirmRedemption();

    await expectRecoveredRedemption();
  });

  test('is shown when the connection returns', async () => {
    await redeemWithUnknownOutcome();
    await setOffline(true);

    await setOffline(false);

    await expectRecoveredRedemption();
  });

  test('is shown when the lower balance arrives', async () => {
    await redeemWithUnknownOutcome();
    await pressButton('Not now');

    await pressButton('Back');

    await expectRecoveredRedemption();
  });

  test('is shown after the app was killed during the request', async () => {
    const releaseRequest = server.faults.holdNext('POST /redemptions');
    await confirmRedemption();
    await waitFor(() => expect(findRequests('POST /redemptions')).toHaveLength(1));
    screen.unmount();
    releaseRequest();

    await launchApp();

    await expectRecoveredRedemption();
  });

  test('is shown instead of redeeming the next gift', async () => {
    const secondGift = createGift({ name: 'Cap', pointsCost: 50 });
    server.data.gifts.push(secondGift);
    await redeemWithUnknownOutcome();
    server.faults.holdNext('GET /redemptions');
    await pressButton('Not now');
    await navigateTo('GiftDetail', { giftId: secondGift.id });

    await confirmRedemption();

    await expectRecoveredRedemption();
  });

  test('is not repeated by Try again', async () => {
    await redeemWithUnknownOutcome();

    await pressButton('Try again');

    expect(await screen.findByLabelText('Points balance, 300')).toBeOnTheScreen();
    expect(server.data.redemptions).toHaveLength(1);
  });
});

test('reconnecting does not resend a redemption that failed', async () => {
  server.faults.failNext('POST /redemptions');
  await confirmRedemption();
  await screen.findByRole('button', { name: 'Try again' });
  await setOffline(true);

  await setOffline(false);

  await waitUntilIdle();
  expect(server.data.redemptions).toEqual([]);
});
