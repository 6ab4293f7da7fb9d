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

/**
 * Adds `maxQuantity` to each pack. One pack more would equal a whole number of a better-ranked pack,
 * which costs no more, so a cheapest mix exists within these limits.
 */
function limitQuantities(rankedPacks) {
  return rankedPacks.map((pack, index) => {
    const replaceableQuantities = rankedPacks
      .slice(0, index)
      .map(({ volumeMl }) => volumeMl / getGreatestCommonDivisor(volumeMl, pack.volumeMl));
    return { ...pack, maxQuantity: Math.min(...replaceableQuantities) - 1 };
  });
}

/** Branch and bound. Returns the quantities of the leading `rankedPacks`; the others are unused. */
function findCheapestQuantities(rankedPacks, requiredMl) {
  let cheapest = { cost: Infinity, quantities: [] };

  function searchMixes([pack, ...laterPacks], missingMl, { cost, quantities }) {
    const laterCapacityMl = laterPacks.reduce(
      (sum, later) => sum + later.maxQuantity * later.volumeMl,
      0,
    );
    const maxQuantity = Math.min(Math.ceil(missingMl / pack.volumeMl), pack.maxQuantity);

    for (let quantity = maxQuantity; quantity >= 0; quantity -= 1) {
      const mix = { cost: cost + quantity * pack.cost, quantities: [...quantities, quantity] };
      const remainingMl = missingMl - quantity * pack.volumeMl;
      if (remainingMl <= 0) {
        if (mix.cost < cheapest.cost) cheapest = mix;
        continue;
      }
      // A bound that excludes this quantity excludes every lower one too.
      if (remainingMl > laterCapacityMl) return;
      const minRemainingCost = (remainingMl * laterPacks[0].cost) / laterPacks[0].volumeMl;
      if (mix.cost + minRemainingCost >= cheapest.cost) return;
      searchMixes(laterPacks, remainingMl, mix);
    }
  }

  // Every mix is a multiple of `stepMl`, so rounding up changes no answer and tightens the bounds.
  const stepMl = rankedPacks.map(({ volumeMl }) => volumeMl).reduce(getGreatestCommonDivisor);
  const targetMl = Math.ceil(requiredMl / stepMl) * stepMl;
  searchMixes(limitQuantities(rankedPacks), targetMl, { cost: 0, quantities: [] });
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
