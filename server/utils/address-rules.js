const { ApiError } = require('./errors');

const MAX_ADDRESS_COUNT = 50;

function assertBelowAddressLimit(addresses) {
  if (addresses.length >= MAX_ADDRESS_COUNT) throw new ApiError('address_limit');
}

module.exports = { assertBelowAddressLimit };
