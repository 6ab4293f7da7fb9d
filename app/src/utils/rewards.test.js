import { describeRedemptionLimit, getEarningRatio, getRedemptionLimit } from './rewards';

describe('the redemption limit of a 200-point gift', () => {
  const cases = [
    { balance: 500, stock: 5, maxPerRedemption: 3, maxQuantity: 2, text: 'Your points cover 2' },
    { balance: 200, stock: 5, maxPerRedemption: 3, maxQuantity: 1, text: 'Your points cover 1' },
    { balance: 900, stock: 2, maxPerRedemption: 3, maxQuantity: 2, text: 'Only 2 left' },
    { balance: 900, stock: 5, maxPerRedemption: 3, maxQuantity: 3, text: 'Up to 3 at a time' },
    { balance: 900, stock: 5, maxPerRedemption: 1, maxQuantity: 1, text: 'One at a time' },
    { balance: 199, stock: 5, maxPerRedemption: 3, maxQuantity: 0, text: 'Not enough points' },
    { balance: 900, stock: 0, maxPerRedemption: 3, maxQuantity: 0, text: 'Out of stock' },
    { balance: 0, stock: 0, maxPerRedemption: 3, maxQuantity: 0, text: 'Out of stock' },
  ];

  test.each(cases)(
    'is $maxQuantity ($text) for balance $balance, stock $stock and maximum $maxPerRedemption',
    ({ balance, stock, maxPerRedemption, maxQuantity, text }) => {
      const limit = getRedemptionLimit({ pointsCost: 200, stock, maxPerRedemption }, balance);

      expect(limit.maxQuantity).toBe(maxQuantity);
      expect(describeRedemptionLimit(limit)).toBe(text);
    },
  );
});

describe('getEarningRatio', () => {
  test.each([
    ['0.0100', { points: 1, amount: 100 }],
    ['0.015', { points: 15, amount: 1000 }],
    ['0.07', { points: 7, amount: 100 }],
    ['2', { points: 2, amount: 1 }],
    ['0.0000', { points: 0, amount: 1 }],
  ])('expresses the rate %s in whole points', (rate, expected) => {
    expect(getEarningRatio(rate)).toEqual(expected);
  });
});
