const { ApiError } = require('./errors');

/** Returns the points that the redemption costs, or throws the reason why it is refused. */
function priceRedemption({ gift, quantity, expectedPoints, pointsBalance }) {
  if (quantity < 1 || quantity > gift.maxPerRedemption) {
    const message = `You can redeem 1 to ${gift.maxPerRedemption} of this gift at a time.`;
    throw new ApiError('quantity_limit', { message });
  }
  if (gift.stock === 0) throw new ApiError('out_of_stock');
  if (quantity > gift.stock) {
    throw new ApiError('out_of_stock', { message: `Only ${gift.stock} left in stock.` });
  }
  const pointsSpent = gift.pointsCost * quantity;
  if (expectedPoints !== undefined && expectedPoints !== pointsSpent)
    throw new ApiError('points_cost_changed');
  if (pointsSpent > pointsBalance) throw new ApiError('not_enough_points');
  return pointsSpent;
}

module.exports = { priceRedemption };
