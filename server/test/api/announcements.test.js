const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertApiError, assertFields, assertStatusCounts } = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createAnnouncement, updateRow } = require('../support/factories');

const context = setUpTestContext();

async function getUnreadCount(client) {
  return (await client.getData('/me')).unreadAnnouncementCount;
}

async function findInFeed(client, announcement) {
  const { items } = await client.getData('/announcements?limit=100');
  return items.find(({ id }) => id === announcement.id);
}

async function prepareAnnouncement(fields) {
  const client = await createSignedInClient(context);
  const previousUnreadCount = await getUnreadCount(client);
  const announcement = await createAnnouncement(context.pool, fields);
  return { client, announcement, previousUnreadCount, url: `/announcements/${announcement.id}` };
}

describe('a published announcement', () => {
  test('is returned in full', async () => {
    const fields = { type: 'product', title: 'Terrace Seal', body: 'New.\n\nIn 4 L and 20 L.' };
    const { client, url } = await prepareAnnouncement(fields);

    assertFields(await client.getData(url), fields);
  });

  test('is unread at first', async () => {
    const { client, announcement, previousUnreadCount } = await prepareAnnouncement();

    assertFields(await findInFeed(client, announcement), { isRead: false });
    assert.equal(await getUnreadCount(client), previousUnreadCount + 1);
  });

  test('leaves the unread count when it is marked read', async () => {
    const { client, announcement, previousUnreadCount, url } = await prepareAnnouncement();

    await client.put(`${url}/read`);

    assertFields(await findInFeed(client, announcement), { isRead: true });
    assert.equal(await getUnreadCount(client), previousUnreadCount);
  });

  test('can be marked read by concurrent requests', async () => {
    const { client, url } = await prepareAnnouncement();

    assertStatusCounts(await runConcurrently(3, () => client.put(`${url}/read`)), { 200: 3 });
  });
});

for (const [description, publishedAt] of [
  ['a draft', null],
  ['a future announcement', 'tomorrow'],
]) {
  describe(description, () => {
    test('is left out of the feed and the unread count', async () => {
      const { client, announcement, previousUnreadCount } = await prepareAnnouncement({
        publishedAt,
      });

      assert.equal(await findInFeed(client, announcement), undefined);
      assert.equal(await getUnreadCount(client), previousUnreadCount);
    });

    test('is not found by its id', async () => {
      const { client, url } = await prepareAnnouncement({ publishedAt });

      assertApiError(await client.get(url), 404, 'not_found');
    });

    test('cannot be marked read before it is published', async () => {
      const { client, announcement, url } = await prepareAnnouncement({ publishedAt });
      await client.put(`${url}/read`);

      await updateRow(context.pool, 'announcements', announcement.id, { publishedAt: 'now' });

      assertFields(await client.getData(url), { isRead: false });
    });
  });
}
