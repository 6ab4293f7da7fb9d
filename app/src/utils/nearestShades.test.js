import { differenceCiede2000, formatHex } from 'culori/fn';
import * as fc from 'fast-check';
import { describeCloseness, findNearestShades } from './nearestShades';

const measureDifference = differenceCiede2000();

function findNearestExhaustively(shades, hex) {
  return shades
    .map((shade) => ({ shade, difference: measureDifference(hex, shade.hex) }))
    .sort((first, second) => first.difference - second.difference)
    .slice(0, 5);
}

/** Generates up to 250 hexes whose channels are within `spread` of one random colour. */
function createHexesArbitrary(spread) {
  const createChannel = (centre) =>
    fc.integer({ min: centre - spread, max: centre + spread }).map((value) => value / 255);
  return fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)).chain((centres) => {
    const hex = fc
      .tuple(...centres.map(createChannel))
      .map(([r, g, b]) => formatHex({ mode: 'rgb', r, g, b }));
    return fc.array(hex, { minLength: 1, maxLength: 250, size: 'max' });
  });
}

describe('findNearestShades', () => {
  test.each([2, 20, 60, 160])(
    'returns the top five of exhaustive CIEDE2000 for a channel spread of %i',
    (spread) => {
      const property = fc.property(createHexesArbitrary(spread), ([targetHex, ...hexes]) => {
        const shades = hexes.map((hex, id) => ({ id, hex }));

        const matches = findNearestShades(shades, targetHex, { count: 5 });

        expect(matches).toEqual(findNearestExhaustively(shades, targetHex));
      });

      fc.assert(property, { seed: 2000, numRuns: 150 });
    },
  );

  test('skips shades that are not eligible', () => {
    const withdrawn = { hex: '#A9C7BF', hasFormula: false };
    const available = { hex: '#34486B', hasFormula: true };

    const matches = findNearestShades([withdrawn, available], '#A9C7BF', {
      count: 1,
      isEligible: (shade) => shade.hasFormula,
    });

    expect(matches.map(({ shade }) => shade)).toEqual([available]);
  });
});

describe('describeCloseness', () => {
  test.each([
    [0, 'Exact match'],
    [0.1, 'Very close'],
    [2.1, 'Close'],
    [5.1, 'Similar'],
    [10.1, 'Not close'],
  ])('words a difference of %d as "%s"', (difference, expectedText) => {
    expect(describeCloseness(difference)).toBe(expectedText);
  });
});
