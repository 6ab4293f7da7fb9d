import { Big } from 'big.js';
import { calculateLineTotal } from './cartLines';

const MINOR_UNITS_PER_UNIT = 100;

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Sorts by price per ml, lowest first, with the larger pack first on a tie. */
function rankPacks(packPrices) {
  return packPrices
    .map((pack) => ({ ...pack, cost: Big(pack.unitPrice).times(MINOR_UNITS_PER_UNIT).toNumber() }))
    .sort(
      (first, second) =>
        first.cost * second.volumeMl - second.cost * first.volumeMl ||
        second.volumeMl - first.volumeMl,
    );
}

/** One more of `pack` would equal a whole number of `bestValuePack`, which costs no more. */
function getMaxUsefulQuantity(pack, bestValuePack) {
  if (pack === bestValuePack) return Infinity;
  const divisor = getGreatestCommonDivisor(pack.volumeMl, bestValuePack.volumeMl);
  return bestValuePack.volumeMl / divisor - 1;
}

/** Branch and bound. Returns the quantities of the leading `rankedPacks`; the others are unused. */
function findCheapestQuantities(rankedPacks, requiredMl) {
  let cheapest = { cost: Infinity, quantities: [] };

  function searchMixes(quantities, missingMl, cost) {
    const [pack, nextPack] = rankedPacks.slice(quantities.length);
    const maxQuantity = Math.min(
      Math.ceil(missingMl / pack.volumeMl),
      getMaxUsefulQuantity(pack, rankedPacks[0]),
    );
    for (let quantity = maxQuantity; quantity >= 0; quantity -= 1) {
      const mix = { cost: cost + quantity * pack.cost, quantities: [...quantities, quantity] };
      const remainingMl = missingMl - quantity * pack.volumeMl;
      if (remainingMl <= 0) {
        if (mix.cost < cheapest.cost) cheapest = mix;
        continue;
      }
      if (!nextPack) return;
      // No remaining pack is cheaper per ml than `nextPack`, and the bound rises as `quantity` falls.
      const lowerBound = mix.cost + (remainingMl * nextPack.cost) / nextPack.volumeMl;
      if (lowerBound >= cheapest.cost) return;
      searchMixes(mix.quantities, remainingMl, mix.cost);
    }
  }

  searchMixes([], requiredMl, 0);
  return cheapest.quantities;
}

/**
 * The cheapest mix of a formula's `packPrices` that holds at least `requiredMl`. Returns its `lines`
 * (largest pack first), `volumeMl` and `total`.
 */
export function findCheapestPackMix(packPrices, requiredMl) {
  const rankedPacks = rankPacks(packPrices);
  const lines = findCheapestQuantities(rankedPacks, requiredMl)
    .map((quantity, index) => {
      const { packSizeId, volumeMl, unitPrice } = rankedPacks[index];
      return {
        packSizeId,
        volumeMl,
        quantity,
        lineTotal: calculateLineTotal({ unitPrice, quantity }),
      };
    })
    .filter(({ quantity }) => quantity > 0)
    .sort((first, second) => second.volumeMl - first.volumeMl);
  return {
    lines,
    volumeMl: lines.reduce((sum, line) => sum + line.volumeMl * line.quantity, 0),
    total: lines.reduce((sum, line) => sum.plus(line.lineTotal), Big(0)).toFixed(2),
  };
}
