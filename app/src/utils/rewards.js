import { Big } from 'big.js';

/** Returns the largest quantity that can be redeemed, and the rule that sets it. */
export function getRedemptionLimit({ maxPerRedemption, stock, pointsCost }, pointsBalance) {
  const maxQuantity = Math.min(maxPerRedemption, stock, Math.floor(pointsBalance / pointsCost));
  if (maxQuantity === maxPerRedemption) return { maxQuantity, limitedBy: 'maxPerRedemption' };
  return { maxQuantity, limitedBy: maxQuantity === stock ? 'stock' : 'points' };
}

export function describeRedemptionLimit({ maxQuantity, limitedBy }) {
  if (limitedBy === 'stock') return maxQuantity === 0 ? 'Out of stock' : `Only ${maxQuantity} left`;
  if (limitedBy === 'points') {
    return maxQuantity === 0 ? 'Not enough points' : `Your points cover ${maxQuantity}`;
  }
  return maxQuantity === 1 ? 'One at a time' : `Up to ${maxQuantity} at a time`;
}

export function describeStock(stock, formatNumber) {
  return stock === 0 ? 'Out of stock' : `${formatNumber(stock)} in stock`;
}

/** "2 × Steel flask" */
export function formatGiftQuantity({ quantity, giftName }) {
  return `${quantity} × ${giftName}`;
}

/** Expresses a rate in whole points: "0.015" is 15 `points` for an `amount` of 1,000. */
export function getEarningRatio(pointsEarnRate) {
  const rate = new Big(pointsEarnRate);
  let amount = 1;
  while (!rate.times(amount).mod(1).eq(0)) amount *= 10;
  return { points: rate.times(amount).toNumber(), amount };
}
