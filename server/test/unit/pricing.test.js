const { describe, test } = require('node:test');
const { calculateTotals, priceFormula } = require('../../utils/pricing');
const { assertColumn, assertFields } = require('../support/assertions');

describe('priceFormula', () => {
  test('rounds an amount half up where floating point rounds it down', () => {
    const lines = [{ mlPerLitre: '1.005', pricePerMl: '1' }];

    const formula = priceFormula({ volumeMl: 1000, basePrice: '0', lines });

    assertColumn(formula.lines, 'mlPerPack', ['1.01']);
  });

  test('prices the rounded amount', () => {
    const lines = [{ mlPerLitre: '1.004', pricePerMl: '100' }];

    assertFields(priceFormula({ volumeMl: 1000, basePrice: '0', lines }), { unitPrice: '100.00' });
  });

  test('rounds the sum of the colorant costs, not each one', () => {
    const lines = Array(2).fill({ mlPerLitre: '1', pricePerMl: '0.004' });

    const formula = priceFormula({ volumeMl: 1000, basePrice: '400', lines });

    assertFields(formula, { unitPrice: '400.01', colorantCost: '0.01' });
  });

  test('gives the base price without lines', () => {
    const formula = priceFormula({ volumeMl: 1000, basePrice: '400', lines: [] });

    assertFields(formula, { unitPrice: '400.00', colorantCost: '0.00' });
  });
});

describe('calculateTotals', () => {
  const item = { unitPrice: '0.10', taxRate: '0.05' };

  test("rounds tax on a line's total, not on its unit price", () => {
    assertFields(calculateTotals([{ ...item, quantity: 2 }]), { tax: '0.01' });
  });

  test("rounds each line's tax before it sums them", () => {
    assertFields(calculateTotals(Array(2).fill({ ...item, quantity: 1 })), { tax: '0.02' });
  });

  test('is exact beyond the precision of a double', () => {
    const items = Array(99).fill({ unitPrice: '9999999999.99', quantity: 999, taxRate: '0' });

    assertFields(calculateTotals(items), { total: '989009999999010.99' });
  });
});
