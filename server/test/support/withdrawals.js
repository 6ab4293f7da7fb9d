const { updateRow, withdrawFormula } = require('./factories');

/** Each edit by which the operator makes a tinted pack unavailable. */
const FORMULA_WITHDRAWALS = [
  { description: 'the formula lines are deleted', applyWithdrawal: withdrawFormula },
  {
    description: 'the product is inactive',
    applyWithdrawal: (pool, { productId }) =>
      updateRow(pool, 'products', productId, { active: false }),
  },
  {
    description: 'the product is no longer tintable',
    applyWithdrawal: (pool, { productId }) =>
      updateRow(pool, 'products', productId, { tintable: false }),
  },
  {
    description: 'the pack size is inactive',
    applyWithdrawal: (pool, { packSizeId }) =>
      updateRow(pool, 'pack_sizes', packSizeId, { active: false }),
  },
];

module.exports = { FORMULA_WITHDRAWALS };
