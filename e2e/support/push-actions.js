const { expect } = require('@playwright/test');

function waitForPushToken(backend) {
  return expect.poll(async () => (await backend.pool.query('TABLE push_tokens')).rowCount).toBe(1);
}

/** Publishes as the operator, once the signed-in phone can receive the push. */
async function publishAnnouncement(backend, { title, body }) {
  await waitForPushToken(backend);
  await backend.pool.query(
    `INSERT INTO announcements (type, title, body, published_at) VALUES ('product', $1, $2, now())`,
    [title, body],
  );
}

/** Sets the permission of the fake push service. A screen reads it when it opens. */
function setPushPermission(page, permission) {
  return page.evaluate((value) => (globalThis.pushService.permission = value), permission);
}

module.exports = { waitForPushToken, publishAnnouncement, setPushPermission };
