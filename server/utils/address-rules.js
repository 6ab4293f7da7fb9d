const { ApiError } = require('./errors');

const MAX_ADDRESS_COUNT = 50;
const TEXT_FIELDS = ['label', 'lines', 'city', 'postcode'];

function assertBelowAddressLimit(addresses) {
  if (addresses.length >= MAX_ADDRESS_COUNT) throw new ApiError('address_limit');
}

function findEqualAddress(addresses, address) {
  return addresses.find((candidate) =>
    TEXT_FIELDS.every((field) => candidate[field] === address[field]),
  );
}

module.exports = { assertBelowAddressLimit, findEqualAddress };
