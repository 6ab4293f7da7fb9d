const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { test } = require('node:test');
const { assertColumn, assertFields } = require('../support/assertions');
const { beginOperatorTransaction } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createFanDeck, createFormula, updateRow } = require('../support/factories');
const { FORMULA_WITHDRAWALS } = require('../support/withdrawals');

const context = setUpTestContext();

/** Requests the list, and returns a function that revalidates it. */
async function cacheList(url) {
  const client = await createSignedInClient(context);
  const { headers } = await client.get(url);
  return () => client.get(url, { 'If-None-Match': headers.etag });
}

/** Creates a deck of one shade that has a formula. */
async function createDeck() {
  const { id: fanDeckId } = await createFanDeck(context.pool);
  const selection = await createFormula(context.pool, { shade: { fanDeckId } });
  return { fanDeckId, selection, url: `/shades?fanDeckId=${fanDeckId}` };
}

for (const path of ['/fan-decks', '/shades', '/products']) {
  test(`GET ${path} answers 304 while the list is unchanged`, async () => {
    const { fanDeckId } = await createDeck();
    const revalidateList = await cacheList(`${path}?fanDeckId=${fanDeckId}`);

    assertFields(await revalidateList(), { status: 304, text: '' });
  });

  test(`GET ${path} answers 200 after the operator adds to the catalogue`, async () => {
    const { fanDeckId } = await createDeck();
    const revalidateList = await cacheList(`${path}?fanDeckId=${fanDeckId}`);

    await createFormula(context.pool, { shade: { fanDeckId } });

    assertFields(await revalidateList(), { status: 200 });
  });
}

test('the list of decks is sent again after a deck is renamed', async () => {
  const { fanDeckId } = await createDeck();
  const revalidateList = await cacheList('/fan-decks');

  await updateRow(context.pool, 'fan_decks', fanDeckId, { name: 'Heritage' });

  assertFields(await revalidateList(), { status: 200 });
});

for (const { description, applyWithdrawal } of FORMULA_WITHDRAWALS) {
  test(`a deck is sent again after ${description}`, async () => {
    const { url, selection } = await createDeck();
    const revalidateDeck = await cacheList(url);

    await applyWithdrawal(context.pool, selection);

    assertColumn((await revalidateDeck()).body.data, 'hasFormula', [false]);
  });
}

test('a deck is sent again after an edit that was uncommitted when it was cached', async (t) => {
  const { url, selection } = await createDeck();
  const transaction = await beginOperatorTransaction(t, context);
  await transaction.query(`UPDATE shades SET name = 'Sea Fog' WHERE id = $1`, [selection.shadeId]);
  const revalidateDeck = await cacheList(url);

  await transaction.query('COMMIT');

  assertColumn((await revalidateDeck()).body.data, 'name', ['Sea Fog']);
});

test('a deck answers 304 after a change to another deck', async () => {
  const revalidateDeck = await cacheList((await createDeck()).url);

  await createDeck();

  assertFields(await revalidateDeck(), { status: 304 });
});

test('an unchanged deck answers 304 without a read of its shades', async (t) => {
  const revalidateDeck = await cacheList((await createDeck()).url);
  const transaction = await beginOperatorTransaction(t, context);
  await transaction.query('LOCK TABLE shades');

  assertFields(await revalidateDeck(), { status: 304 });
});

test('an unknown deck stores no ETag', async () => {
  const fanDeckId = randomUUID();

  await cacheList(`/shades?fanDeckId=${fanDeckId}`);

  const stored = await context.pool.query('SELECT FROM catalogue_etags WHERE list_key ~ $1', [
    fanDeckId,
  ]);
  assert.equal(stored.rowCount, 0);
});
