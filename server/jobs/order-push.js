const { renderOrderPush } = require('../templates/push-messages');
const { deliverPush } = require('./push-delivery');

async function sendOrderPush(context, payload) {
  const { pushTokenId, orderId, status } = payload;
  // The phone may have signed out or moved to another account since the job was enqueued.
  const { rows } = await context.pool.query(
    `SELECT token, platform, user_id AS "userId", number
     FROM push_recipients
     JOIN push_tokens ON push_tokens.id = push_token_id
     JOIN orders USING (account_id)
     WHERE push_token_id = $1 AND orders.id = $2 AND notify_orders`,
    [pushTokenId, orderId],
  );
  if (rows.length === 0) return;
  const { number, ...recipient } = rows[0];
  const message = renderOrderPush({ orderId, number, status });
  await deliverPush(context, { taskName: 'send_order_push', payload, recipient, message });
}

module.exports = { sendOrderPush };
