import * as fc from 'fast-check';
import { findCheapestPackMix } from './packMix';

function createPackPrices(pricesByVolumeMl) {
  return Object.entries(pricesByVolumeMl).map(([volumeMl, unitPrice]) => ({
    packSizeId: `pack-${volumeMl}`,
    volumeMl: Number(volumeMl),
    unitPrice,
  }));
}

function getQuantitiesByVolumeMl({ lines }) {
  return Object.fromEntries(lines.map((line) => [line.volumeMl, line.quantity]));
}

/** Tries every quantity of every pack, and returns the lowest total in minor units. */
function searchExhaustively([pack, ...otherPacks], requiredMl) {
  if (requiredMl <= 0) return 0;
  if (!pack) return Infinity;
  const totals = Array.from(
    { length: Math.ceil(requiredMl / pack.volumeMl) + 1 },
    (_, quantity) =>
      quantity * Math.round(pack.unitPrice * 100) +
      searchExhaustively(otherPacks, requiredMl - quantity * pack.volumeMl),
  );
  return Math.min(...totals);
}

const EMULSION_PRICES = createPackPrices({
  1000: '439.00',
  4000: '1676.00',
  10000: '4040.00',
  20000: '7780.00',
});

// Prices per ml lie close together, so that ties and mixes of several sizes are common.
const packPricesArbitrary = fc
  .uniqueArray(
    fc.record({
      volumeMl: fc.constantFrom(500, 900, 946, 1000, 2500, 3600, 3785, 4000, 10000, 20000),
      pricePerMl: fc.constantFrom(0.3, 0.39, 0.4, 0.41, 0.5),
      surcharge: fc.constantFrom(0, 0.01, 25.5, 300),
    }),
    { minLength: 1, maxLength: 4, selector: (pack) => pack.volumeMl },
  )
  .map((packs) =>
    packs.map(({ volumeMl, pricePerMl, surcharge }) => ({
      volumeMl,
      unitPrice: (volumeMl * pricePerMl + surcharge).toFixed(2),
    })),
  );
const requiredMlArbitrary = fc.integer({ min: 1, max: 45000 });
const PROPERTY_OPTIONS = { seed: 214, numRuns: 500 };

describe('findCheapestPackMix', () => {
  test('lists the packs largest first, with their totals', () => {
    expect(findCheapestPackMix(EMULSION_PRICES, 21500)).toEqual({
      lines: [
        { packSizeId: 'pack-20000', volumeMl: 20000, quantity: 1, lineTotal: '7780.00' },
        { packSizeId: 'pack-1000', volumeMl: 1000, quantity: 2, lineTotal: '878.00' },
      ],
      volumeMl: 22000,
      total: '8658.00',
    });
  });

  test('buys more than required when that costs less', () => {
    const packPrices = createPackPrices({ 1000: '500.00', 4000: '1400.00' });

    expect(getQuantitiesByVolumeMl(findCheapestPackMix(packPrices, 3000))).toEqual({ 4000: 1 });
  });

  test('omits the pack with the lowest price per litre when others fit better', () => {
    const packPrices = createPackPrices({ 4000: '1676.00', 10000: '4040.00' });

    expect(getQuantitiesByVolumeMl(findCheapestPackMix(packPrices, 12000))).toEqual({ 4000: 3 });
  });

  test('solves the largest volume when every size costs the same per litre', () => {
    const packPrices = createPackPrices({
      50: '20.00',
      100: '40.00',
      200: '80.00',
      500: '200.00',
      1000: '400.00',
      4000: '1600.00',
      10000: '4000.00',
      20000: '8000.00',
    });

    const mix = findCheapestPackMix(packPrices, 9999001);

    expect(getQuantitiesByVolumeMl(mix)).toEqual({ 20000: 499, 10000: 1, 4000: 2, 1000: 1, 50: 1 });
  });

  test('costs the same as the cheapest mix of an exhaustive search', () => {
    fc.assert(
      fc.property(packPricesArbitrary, requiredMlArbitrary, (packPrices, requiredMl) => {
        const expectedTotal = (searchExhaustively(packPrices, requiredMl) / 100).toFixed(2);

        expect(findCheapestPackMix(packPrices, requiredMl).total).toBe(expectedTotal);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('always holds at least the required volume', () => {
    fc.assert(
      fc.property(packPricesArbitrary, requiredMlArbitrary, (packPrices, requiredMl) => {
        expect(findCheapestPackMix(packPrices, requiredMl).volumeMl).toBeGreaterThanOrEqual(
          requiredMl,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
