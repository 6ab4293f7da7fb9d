const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const {
  assertColumn,
  assertFields,
  assertInvalidFields,
  assertStatusCounts,
} = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createAddress, deleteRow } = require('../support/factories');

const context = setUpTestContext();

const GODOWN = { label: 'Godown', lines: 'Shed 7\nMill Lane', city: 'Pune', postcode: '411 013' };

/** Signs in a new account with one address per label, oldest first. */
async function createClientWithAddresses(labels) {
  const client = await createSignedInClient(context);
  const addresses = [];
  for (const label of labels) {
    addresses.push((await client.post('/addresses', { ...GODOWN, label })).body.data);
  }
  return { client, addresses };
}

async function assertStoredDefault({ account }, label) {
  const { rows } = await context.pool.query(
    'SELECT label FROM addresses WHERE account_id = $1 AND is_default',
    [account.id],
  );
  assertColumn(rows, 'label', [label]);
}

describe('GET /addresses', () => {
  test('lists the default first, then the oldest', async () => {
    const { client } = await createClientWithAddresses(['Shop', 'Godown']);
    await client.post('/addresses', { ...GODOWN, label: 'Site', isDefault: true });

    assertColumn(await client.getData('/addresses'), 'label', ['Site', 'Shop', 'Godown']);
  });

  test('has one default after the operator deletes the default', async () => {
    const { client, addresses } = await createClientWithAddresses(['Shop', 'Godown', 'Site']);

    await deleteRow(context.pool, 'addresses', addresses[0].id);

    assertColumn(await client.getData('/addresses'), 'isDefault', [true, false]);
  });
});

describe('POST /addresses', () => {
  test('stores the address as it was typed', async () => {
    const client = await createSignedInClient(context);

    const response = await client.post('/addresses', GODOWN);

    assert.equal(response.status, 201);
    assertFields((await client.getData('/addresses'))[0], GODOWN);
  });

  test('makes the first address the default', async () => {
    const client = await createSignedInClient(context);

    const response = await client.post('/addresses', { ...GODOWN, isDefault: false });

    assert.equal(response.body.data.isDefault, true);
  });

  test('keeps the default when another address is added', async () => {
    const { client } = await createClientWithAddresses(['Shop', 'Godown']);

    await assertStoredDefault(client, 'Shop');
  });

  test('leaves one default after concurrent additions that each claim it', async () => {
    const client = await createSignedInClient(context);

    const responses = await runConcurrently(8, () =>
      client.post('/addresses', { ...GODOWN, isDefault: true }),
    );

    assertStatusCounts(responses, { 201: 8 });
    await assertStoredDefault(client, 'Godown');
  });

  test('stops at 50 addresses, also under concurrent additions', async () => {
    const client = await createSignedInClient(context);
    await runConcurrently(49, () => createAddress(context.pool, { accountId: client.account.id }));

    const responses = await Promise.all(
      ['A', 'B', 'C'].map((label) => client.post('/addresses', { ...GODOWN, label })),
    );

    assertStatusCounts(responses, { 201: 1, 422: 2 });
  });

  test('adds one address when the request is repeated', async () => {
    const { client } = await createClientWithAddresses(['Godown', 'Godown']);

    assertColumn(await client.getData('/addresses'), 'label', ['Godown']);
  });

  test('names each missing field', async () => {
    const client = await createSignedInClient(context);

    const response = await client.post('/addresses', { label: 'Godown', city: ' ' });

    assertInvalidFields(response, ['lines', 'city', 'postcode']);
  });
});

describe('PUT /addresses/:id', () => {
  function putAddress(client, address, changes) {
    return client.put(`/addresses/${address.id}`, { ...address, ...changes });
  }

  test('edits only that address', async () => {
    const { client, addresses } = await createClientWithAddresses(['Shop', 'Godown']);

    await putAddress(client, addresses[1], { city: 'Nashik' });

    assertColumn(await client.getData('/addresses'), 'city', ['Pune', 'Nashik']);
  });

  test('moves the default', async () => {
    const { client, addresses } = await createClientWithAddresses(['Shop', 'Godown']);

    await putAddress(client, addresses[1], { isDefault: true });

    await assertStoredDefault(client, 'Godown');
  });

  test('does not unset the default', async () => {
    const { client, addresses } = await createClientWithAddresses(['Shop', 'Godown']);

    await putAddress(client, addresses[0], { isDefault: false });

    await assertStoredDefault(client, 'Shop');
  });
});

describe('DELETE /addresses/:id', () => {
  test('passes the default to the oldest remaining address', async () => {
    const { client, addresses } = await createClientWithAddresses(['Shop', 'Site', 'Godown']);

    await client.delete(`/addresses/${addresses[0].id}`);

    await assertStoredDefault(client, 'Site');
  });

  test('deletes the last address', async () => {
    const { client, addresses } = await createClientWithAddresses(['Shop']);

    await client.delete(`/addresses/${addresses[0].id}`);

    assert.deepEqual(await client.getData('/addresses'), []);
  });
});
