import { pressButton, renderScreen, server, waitUntilIdle } from './appHarness';

/** Opens the first gift. By default the balance is 500, the cost 200, the stock 5 and the maximum 3. */
export async function renderGiftDetail(giftOverrides) {
  const gift = Object.assign(server.data.gifts[0], giftOverrides);
  await renderScreen('GiftDetail', { giftId: gift.id });
  await waitUntilIdle();
}

export async function confirmRedemption() {
  await pressButton('Redeem');
  await pressButton('Yes, redeem');
}
