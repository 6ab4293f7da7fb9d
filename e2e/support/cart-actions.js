const { BUSY_DEALER, getButton, openTab } = require('./actions');

// Together these come to 5456.00, and to 6438.08 with tax.
const TWO_LINES = [
  {
    productName: 'Interior Emulsion',
    baseName: 'Pastel base',
    volumeMl: 1000,
    shadeCode: 'CO-214',
    quantity: 4,
    unitPrice: '439.00',
  },
  { productName: 'Wall Primer', volumeMl: 10000, quantity: 2, unitPrice: '1850.00' },
];

/** Puts 4 x 1 L of Sea Mist and 2 x 10 L of Wall Primer in the account's cart. */
async function insertTwoCartLines(pool, { email } = BUSY_DEALER) {
  for (const [position, line] of TWO_LINES.entries()) {
    const { productName, baseName, volumeMl, shadeCode, quantity, unitPrice } = line;
    await pool.query(
      `INSERT INTO cart_items (account_id, pack_size_id, shade_id, quantity, unit_price, position)
       SELECT accounts.id, pack_sizes.id, (SELECT id FROM shades WHERE code = $5), $6, $7, $8
       FROM accounts, pack_sizes JOIN products ON products.id = product_id
       WHERE email = $1 AND name = $2 AND base_name IS NOT DISTINCT FROM $3 AND volume_ml = $4`,
      [email, productName, baseName, volumeMl, shadeCode, quantity, unitPrice, position],
    );
  }
}

function setWallPrimerPrice(pool, basePrice) {
  return pool.query(
    `UPDATE pack_sizes SET base_price = $1 FROM products
     WHERE products.id = product_id AND name = 'Wall Primer' AND volume_ml = 10000`,
    [basePrice],
  );
}

function openCart(page) {
  return getButton(page, /^Cart, /).click();
}

async function openCategory(page, name) {
  await openTab(page, 'Shop');
  await getButton(page, new RegExp(`^${name}, \\d+ product`)).click();
}

module.exports = { insertTwoCartLines, setWallPrimerPrice, openCart, openCategory };
