// APNs and FCM limit a payload to 4,096 bytes. JSON takes at most 6 bytes for a character, so
// these lengths leave more than 1,500 bytes for the other fields.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 300;

const ORDER_BODIES = {
  Confirmed: "We've confirmed your order and are getting it ready.",
  Dispatched: 'Your order is on its way.',
  Delivered: 'Your order has been delivered.',
  Cancelled: 'Your order has been cancelled.',
};

function truncateText(text, maxLength) {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

function renderOrderPush({ orderId, number, status }) {
  return {
    title: truncateText(`Order ${number} ${status.toLowerCase()}`, MAX_TITLE_LENGTH),
    body: ORDER_BODIES[status],
    data: { type: 'order', orderId, status },
  };
}

function renderAnnouncementPush({ announcementId, title, body }) {
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    data: { type: 'announcement', announcementId },
  };
}

module.exports = { renderOrderPush, renderAnnouncementPush };
