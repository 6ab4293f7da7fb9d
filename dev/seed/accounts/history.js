const { createOrderEvents } = require('./order-events');
const { createRewardEvents } = require('./reward-events');

// Triggers stamp their rows with the clock, which is later than now(), the transaction's start.
const BACKDATE_TRIGGER_ROWS_SQL = `
  WITH backdated_events AS (UPDATE order_events SET at = $1 WHERE at >= now())
  UPDATE point_transactions SET created_at = $1 WHERE created_at >= now()`;

/**
 * Applies past orders, redemptions and adjustments in chronological order. The database's own
 * triggers write the timelines and the points statement, so every running balance is correct.
 */
async function insertHistory(client, catalogue, now) {
  const events = [...createOrderEvents(catalogue, now), ...createRewardEvents(catalogue, now)];
  for (const event of events.toSorted((first, second) => first.at - second.at)) {
    await event.apply(client);
    await client.query(BACKDATE_TRIGGER_ROWS_SQL, [event.at]);
  }
}

module.exports = { insertHistory };
