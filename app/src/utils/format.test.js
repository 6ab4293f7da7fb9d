import { createNumberFormatters, formatAddress, formatItemDetails, formatVolume } from './format';

describe('createNumberFormatters', () => {
  test.each([
    [{ locale: 'en-IN', currency: 'INR' }, '₹99,99,999.99'],
    [{ locale: 'en-GB', currency: 'GBP' }, '£9,999,999.99'],
    [undefined, '9,999,999.99'],
  ])('formats an amount for the company %j as %s', (company, expected) => {
    expect(createNumberFormatters(company).formatCurrency('9999999.99')).toBe(expected);
  });

  test.each([
    [0, '0 items'],
    [1, '1 item'],
    [1200, '1,200 items'],
  ])('formats a count of %i as %s', (count, expected) => {
    expect(createNumberFormatters().formatCount(count, 'item')).toBe(expected);
  });
});

test.each([
  [900, '900\u00a0ml'],
  [1000, '1\u00a0L'],
  [3785, '3.785\u00a0L'],
])('formatVolume shows %i ml as %s', (volumeMl, expected) => {
  expect(formatVolume(volumeMl)).toBe(expected);
});

test('formatAddress puts a multi-line street address on one line', () => {
  const address = { lines: 'Shop 2,\nMarket Road', city: 'Pune', postcode: '411002' };

  expect(formatAddress(address)).toBe('Shop 2, Market Road, Pune 411002');
});

test('formatItemDetails is empty for a ready-mixed product', () => {
  expect(formatItemDetails({ shadeName: null, shadeCode: null, baseName: null })).toBe('');
});
