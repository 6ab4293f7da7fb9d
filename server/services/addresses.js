const { runTransaction } = require('../config/database');
const { assertBelowAddressLimit, findEqualAddress } = require('../utils/address-rules');
const { createNotFoundError } = require('../utils/errors');
const { lockAccount } = require('./account-lock');

/**
 * Lists the default address first, then the oldest. If an edit in the database console left the
 * account without a default, the oldest address is the default.
 */
async function listAddresses(database, accountId) {
  const { rows } = await database.query(
    `SELECT id, label, lines, city, postcode
     FROM addresses WHERE account_id = $1 ORDER BY is_default DESC, created_at, id`,
    [accountId],
  );
  return rows.map((address, index) => ({ ...address, isDefault: index === 0 }));
}

/** Leaves exactly one default: `preferredId` if given, else the current default, else the oldest. */
async function assignDefaultAddress(client, accountId, preferredId) {
  const defaultId = preferredId ?? (await listAddresses(client, accountId))[0]?.id;
  await client.query(
    'UPDATE addresses SET is_default = false WHERE account_id = $1 AND is_default',
    [accountId],
  );
  await client.query('UPDATE addresses SET is_default = true WHERE id = $1', [defaultId]);
  return defaultId;
}

async function applyDefaultChoice(client, accountId, address) {
  const preferredId = address.isDefault ? address.id : null;
  const defaultId = await assignDefaultAddress(client, accountId, preferredId);
  return { ...address, isDefault: address.id === defaultId };
}

/** An equal address is returned instead of added, so a retry after a lost response is safe. */
function createAddress(pool, accountId, address) {
  return runTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    const addresses = await listAddresses(client, accountId);
    const equalAddress = findEqualAddress(addresses, address);
    if (equalAddress)
      return applyDefaultChoice(client, accountId, { id: equalAddress.id, ...address });

    assertBelowAddressLimit(addresses);
    const { rows } = await client.query(
      `INSERT INTO addresses (account_id, label, lines, city, postcode)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [accountId, address.label, address.lines, address.city, address.postcode],
    );
    return applyDefaultChoice(client, accountId, { id: rows[0].id, ...address });
  });
}

function updateAddress(pool, accountId, address) {
  return runTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    const { rowCount } = await client.query(
      `UPDATE addresses SET label = $3, lines = $4, city = $5, postcode = $6
       WHERE account_id = $1 AND id = $2`,
      [accountId, address.id, address.label, address.lines, address.city, address.postcode],
    );
    if (rowCount === 0) throw createNotFoundError('address');
    return applyDefaultChoice(client, accountId, address);
  });
}

function deleteAddress(pool, accountId, addressId) {
  return runTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    const { rowCount } = await client.query(
      'DELETE FROM addresses WHERE account_id = $1 AND id = $2',
      [accountId, addressId],
    );
    if (rowCount === 0) throw createNotFoundError('address');
    await assignDefaultAddress(client, accountId, null);
  });
}

module.exports = { listAddresses, createAddress, updateAddress, deleteAddress };
