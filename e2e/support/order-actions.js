const { getButton, openTab, selectOption } = require('./actions');

/** Opens the newest seeded order with `status`, and returns its `id` and `number`. */
async function openOrder({ page, backend }, status) {
  const { rows } = await backend.pool.query(
    'SELECT id, number FROM orders WHERE status = $1 ORDER BY created_at DESC LIMIT 1',
    [status],
  );
  await openTab(page, 'My Orders');
  await selectOption(page, status);
  await getButton(page, new RegExp(rows[0].number)).click();
  return rows[0];
}

module.exports = { openOrder };
