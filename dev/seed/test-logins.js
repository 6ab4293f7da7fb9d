const TEST_PASSWORD = 'tintwell-demo';

const TEST_LOGINS = [
  { email: 'dealer@tintwell.test', description: 'A busy dealer with orders in every status' },
  { email: 'new@tintwell.test', description: 'A new account with 500 points and no address' },
  { email: 'inactive@tintwell.test', description: 'An account that is not activated' },
];

module.exports = { TEST_LOGINS, TEST_PASSWORD };
