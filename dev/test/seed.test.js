const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');
const { oklch } = require('culori');

const { getFormula } = require('../../server/services/formulas');
const { listSavedFormulas } = require('../../server/services/saved-formulas');
const { createTestDatabase } = require('../../server/test/support/database');
const { verifyPassword } = require('../../server/utils/passwords');
const { DEALER_ACCOUNT } = require('../seed/accounts/accounts');
const { findItem } = require('../seed/accounts/find-item');
const { createOrderEvents } = require('../seed/accounts/order-events');
const { createRewardEvents } = require('../seed/accounts/reward-events');
const { createCatalogue } = require('../seed/catalogue');
const { isDatabaseEmpty, seedDatabase } = require('../seed/seed-database');
const { TEST_LOGINS, TEST_PASSWORD } = require('../seed/test-logins');

const NOW = new Date('2027-01-09T06:00:00Z');
const STRIP_LENGTH = 6;

const catalogue = createCatalogue(NOW);
let database;

before(async () => {
  database = await createTestDatabase();
  await seedDatabase(database.pool);
});

after(() => database.drop());

async function queryRows(text, values) {
  return (await database.pool.query({ text, values, rowMode: 'array' })).rows;
}

async function queryColumn(text, values) {
  return (await queryRows(text, values)).flat();
}

function getOneLitreFormula(shadeCode) {
  const item = findItem(catalogue, { rangeName: 'Interior Emulsion', litres: 1, shadeCode });
  return getFormula(database.pool, item);
}

describe('isDatabaseEmpty', () => {
  it('is true after the migrations', async (context) => {
    const migratedDatabase = await createTestDatabase();
    context.after(() => migratedDatabase.drop());

    assert.equal(await isDatabaseEmpty(migratedDatabase.pool), true);
  });

  it('is false after seeding', async () => {
    assert.equal(await isDatabaseEmpty(database.pool), false);
  });
});

describe('sample catalogue', () => {
  it('is the same on every run', () => {
    assert.deepEqual(createCatalogue(NOW), catalogue);
  });

  it('has five fan decks with 1,836 shades', async () => {
    const shadeCounts = await queryColumn(
      `SELECT count(*)::integer FROM shades JOIN fan_decks ON fan_decks.id = fan_deck_id
       GROUP BY sort_order ORDER BY sort_order`,
    );

    assert.deepEqual(shadeCounts, [1200, 240, 180, 120, 96]);
  });

  it('repeats no shade name', async () => {
    const names = await queryColumn('SELECT name FROM shades GROUP BY name HAVING count(*) > 1');

    assert.deepEqual(names, []);
  });

  it('repeats no hex', async () => {
    const hexes = await queryColumn('SELECT upper(hex) FROM shades GROUP BY 1 HAVING count(*) > 1');

    assert.deepEqual(hexes, []);
  });

  it('runs from light to dark in each strip, in code order', async () => {
    const hexes = await queryColumn('SELECT hex FROM shades ORDER BY code');

    const misplacedHexes = hexes.filter(
      (hex, index) => index % STRIP_LENGTH > 0 && oklch(hex).l >= oklch(hexes[index - 1]).l,
    );

    assert.deepEqual(misplacedHexes, []);
  });

  it('has 30 products in six categories', async () => {
    const categories = await queryColumn('SELECT category FROM products');

    assert.equal(categories.length, 30);
    assert.equal(new Set(categories).size, 6);
  });

  it('offers a shade in only one base of a range', async () => {
    const baseCounts = await queryColumn(
      `SELECT DISTINCT count(DISTINCT product_id)::integer
       FROM formula_lines JOIN products ON products.id = product_id GROUP BY shade_id, name`,
    );

    assert.deepEqual(baseCounts, [1]);
  });

  it('prices 1 L of Sea Mist at 439.00, from 12 ml of PG and 3 ml of YO', async () => {
    const { lines, unitPrice } = await getOneLitreFormula('CO-214');

    const amounts = lines.map((line) => `${line.colorantCode} ${line.mlPerPack}`);
    assert.deepEqual(amounts, ['PG 12.00', 'YO 3.00']);
    assert.equal(unitPrice, '439.00');
  });

  it('has a colorant that rounds to 0.00 ml in 1 L of Chalk', async () => {
    const { lines } = await getOneLitreFormula('WN-001');

    assert.equal(lines.at(-1).mlPerPack, '0.00');
  });

  it('has no formula for Monsoon Sky', async () => {
    const names = await queryColumn(
      'SELECT name FROM shades WHERE NOT EXISTS (SELECT FROM formula_lines WHERE shade_id = shades.id)',
    );

    assert.ok(names.includes('Monsoon Sky'));
  });

  it('has five steel flasks at 200 points, three at a time', async () => {
    const [gift] = await queryRows(
      `SELECT stock, points_cost, max_per_redemption FROM gifts WHERE name = 'Steel flask'`,
    );

    assert.deepEqual(gift, [5, 200, 3]);
  });

  it('refers to exactly the files in the images directory', async () => {
    const fileNames = fs.readdirSync(path.join(__dirname, '../seed/images'));

    const imageUrls = await queryColumn(
      `SELECT image_url FROM products UNION SELECT image_url FROM gifts
       UNION SELECT image_url FROM announcements WHERE image_url IS NOT NULL`,
    );

    assert.deepEqual(new Set(imageUrls), new Set(fileNames.map((name) => `/dev/images/${name}`)));
  });

  it('leaves no notification job due', async () => {
    const jobIds = await queryColumn('SELECT id FROM graphile_worker.jobs WHERE run_at <= now()');

    assert.deepEqual(jobIds, []);
  });
});

describe('sample history', () => {
  for (const time of ['2027-01-01T00:00:10', '2028-02-29T09:38:00', '2029-12-31T23:59:59']) {
    it(`lies in the past when it is created at ${time}`, () => {
      const now = new Date(`${time}+05:30`);

      const events = [...createOrderEvents(catalogue, now), ...createRewardEvents(catalogue, now)];

      assert.ok(Math.max(...events.map(({ at }) => at)) < now);
    });
  }
});

describe('sample accounts', () => {
  for (const { email } of TEST_LOGINS) {
    it(`gives ${email} the test password`, async () => {
      const [hash] = await queryColumn('SELECT password_hash FROM users WHERE email = $1', [email]);

      assert.equal(await verifyPassword(TEST_PASSWORD, hash), true);
    });
  }

  it('ends with 2,480 points for the dealer and 500 for the new account', async () => {
    const balances = await queryRows('SELECT email, points_balance FROM accounts WHERE active');

    assert.deepEqual(Object.fromEntries(balances), {
      'dealer@tintwell.test': 2480,
      'new@tintwell.test': 500,
    });
  });

  it('has balances that equal the sum of their statements', async () => {
    const differences = await queryColumn(
      `SELECT points_balance - coalesce(sum(amount), 0)::integer
       FROM accounts LEFT JOIN point_transactions ON account_id = accounts.id GROUP BY accounts.id`,
    );

    assert.deepEqual(differences, [0, 0, 0]);
  });

  it('has running balances that follow the dates of the statement', async () => {
    const differences = await queryColumn(
      `SELECT DISTINCT
         balance_after - sum(amount) OVER (PARTITION BY account_id ORDER BY created_at)::integer
       FROM point_transactions`,
    );

    assert.deepEqual(differences, [0]);
  });

  it('deducts no points in an adjustment, since each is described as a credit', async () => {
    const reasons = await queryColumn(
      `SELECT reason FROM point_transactions WHERE kind = 'adjusted' AND amount < 0`,
    );

    assert.deepEqual(reasons, []);
  });

  it('has orders in every status', async () => {
    const statuses = await queryColumn('SELECT DISTINCT status FROM orders ORDER BY status');

    assert.deepEqual(statuses, ['Cancelled', 'Confirmed', 'Delivered', 'Dispatched', 'Submitted']);
  });

  it('dates each order event in the past, within three days of its order', async () => {
    const orderNumbers = await queryColumn(
      `SELECT number FROM orders JOIN order_events ON order_id = orders.id
       WHERE at NOT BETWEEN created_at AND least(created_at + interval '3 days', now())`,
    );

    assert.deepEqual(orderNumbers, []);
  });

  it('has redemptions in every status', async () => {
    const statuses = await queryColumn('SELECT DISTINCT status FROM redemptions ORDER BY status');

    assert.deepEqual(statuses, ['Approved', 'Dispatched', 'Rejected', 'Requested']);
  });

  it('has one saved formula whose recipe has changed', async () => {
    const { items } = await listSavedFormulas(database.pool, DEALER_ACCOUNT.id, { limit: 20 });

    const changedLabels = items.filter((item) => item.isChanged).map((item) => item.label);
    assert.deepEqual(changedLabels, ['Hotel Sahyadri, lobby']);
  });

  it('leaves the newest two of eight published announcements unread', async () => {
    const readStates = await queryColumn(
      `SELECT id IN (SELECT announcement_id FROM announcement_reads) FROM announcements
       WHERE published_at <= now() ORDER BY published_at DESC`,
    );

    assert.deepEqual(readStates, [false, false, true, true, true, true, true, true]);
  });
});
