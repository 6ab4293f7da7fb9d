const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const bcrypt = require('bcrypt');
const { hashPassword, verifyPassword } = require('../../utils/passwords');

describe('verifyPassword', () => {
  test('accepts the password that was hashed', async () => {
    assert.equal(await verifyPassword('pässword', await hashPassword('pässword')), true);
  });

  for (const [description, password, attempt] of [
    ['72 bytes', 'x'.repeat(72), 'x'.repeat(73)],
    ['a NUL character', 'password\0first', 'password\0second'],
  ]) {
    test(`refuses a password that differs only after ${description}`, async () => {
      assert.equal(await verifyPassword(attempt, bcrypt.hashSync(password, 4)), false);
    });
  }

  test('does as much work for an unknown login as for a known one', async (t) => {
    const expectedCost = bcrypt.getRounds(await hashPassword('password'));
    const compare = t.mock.method(bcrypt, 'compare');

    await verifyPassword('password', null);

    assert.equal(bcrypt.getRounds(compare.mock.calls[0].arguments[1]), expectedCost);
  });
});
