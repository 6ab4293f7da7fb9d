const { hashPassword } = require('../../../server/utils/passwords');
const { createId, insertRows } = require('../rows');
const { TEST_LOGINS, TEST_PASSWORD } = require('../test-logins');

const [DEALER_LOGIN, NEW_LOGIN, INACTIVE_LOGIN] = TEST_LOGINS;

function createAccountRow({ email }, columns) {
  const ids = { id: createId('account', email), auth_uid: createId('user', email) };
  return { ...ids, email, active: true, ...columns };
}

const DEALER_ACCOUNT = createAccountRow(DEALER_LOGIN, {
  firm_name: 'Lakeview Paints',
  contact_name: 'Anil Deshpande',
  phone: '+91 20 5550 1042',
  role: 'dealer',
  customer_code: 'DL-1042',
});
const NEW_ACCOUNT = createAccountRow(NEW_LOGIN, {
  firm_name: 'Sunrise Hardware',
  contact_name: 'Meera Nair',
  phone: '+91 20 5550 2318',
  role: 'retailer',
  customer_code: 'RT-2318',
});
const INACTIVE_ACCOUNT = createAccountRow(INACTIVE_LOGIN, {
  firm_name: 'Deccan Colour Agencies',
  contact_name: 'Imran Shaikh',
  phone: '+91 20 5550 0457',
  role: 'distributor',
  customer_code: 'DS-0457',
  active: false,
});

const DEFAULT_ADDRESS_LABEL = 'Main shop';
const DEALER_ADDRESSES = [
  { label: DEFAULT_ADDRESS_LABEL, lines: '14 Market Road', city: 'Pune', postcode: '411002' },
  {
    label: 'Godown',
    lines: 'Shed 7, Hadapsar Industrial Estate',
    city: 'Pune',
    postcode: '411013',
  },
  { label: 'Baner site', lines: 'Orchid Heights, Baner Road', city: 'Pune', postcode: '411045' },
];

async function insertAccounts(client) {
  const accounts = [DEALER_ACCOUNT, NEW_ACCOUNT, INACTIVE_ACCOUNT];
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const users = accounts.map(({ auth_uid: id, email }) => ({
    id,
    email,
    password_hash: passwordHash,
  }));
  const addresses = DEALER_ADDRESSES.map((address) => ({
    id: createId('address', address.label),
    account_id: DEALER_ACCOUNT.id,
    is_default: address.label === DEFAULT_ADDRESS_LABEL,
    ...address,
  }));
  await insertRows(client, 'users', users);
  await insertRows(client, 'accounts', accounts);
  await insertRows(client, 'addresses', addresses);
}

module.exports = {
  DEALER_ACCOUNT,
  DEALER_ADDRESSES,
  DEFAULT_ADDRESS_LABEL,
  NEW_ACCOUNT,
  insertAccounts,
};
