const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createAccount, createAnnouncement } = require('../support/factories');
const { listJobs, makeJobsDue, sendDuePushes, setUpJobContext } = require('../support/job-context');
const { createPhone } = require('../support/push-factories');

const FUTURE_DATE = new Date('2100-01-01T09:00:00Z');
const context = setUpJobContext();

async function createRecipient(accountFields) {
  return createPhone(context.pool, await createAccount(context.pool, accountFields));
}

async function createAnnouncementWithRecipient(fields) {
  await createRecipient();
  return createAnnouncement(context.pool, fields);
}

function setPublishedAt({ id }, publishedAt) {
  return context.pool.query('UPDATE announcements SET published_at = $2 WHERE id = $1', [
    id,
    publishedAt,
  ]);
}

function getTokens(items) {
  return items.map(({ token }) => token).sort();
}

describe('an announcement', () => {
  test('is pushed with its title, its body on one line and its id', async () => {
    const { id } = await createAnnouncementWithRecipient({
      title: 'Season prices',
      body: 'Lower prices.\n\nUntil March.',
    });

    const [{ platform, token, ...message }] = await sendDuePushes(context);

    assert.deepEqual(message, {
      title: 'Season prices',
      body: 'Lower prices. Until March.',
      data: { type: 'announcement', announcementId: id },
    });
  });

  test('is shortened between characters when it is long', async () => {
    await createAnnouncementWithRecipient({ body: '🎨'.repeat(5000) });

    const [push] = await sendDuePushes(context);

    assert.equal(push.body, `${'🎨'.repeat(299)}…`);
  });

  test('reaches the phones of active accounts that have news turned on', async () => {
    const phones = [await createRecipient(), await createRecipient({ notifyOrders: false })];
    await createRecipient({ notifyAnnouncements: false });
    await createRecipient({ active: false });
    await createAnnouncement(context.pool);

    const pushes = await sendDuePushes(context);

    assert.deepEqual(getTokens(pushes), getTokens(phones));
  });

  test('leaves no job behind when no phone is signed in', async () => {
    await createAnnouncement(context.pool);

    await sendDuePushes(context);

    assert.deepEqual(await listJobs(context.pool), []);
  });

  for (const [title, fields] of [
    ['is a draft', { publishedAt: null }],
    ['is inserted as already pushed', { pushedAt: 'now' }],
  ]) {
    test(`enqueues nothing when it ${title}`, async () => {
      await createAnnouncement(context.pool, fields);

      assert.deepEqual(await listJobs(context.pool), []);
    });
  }

  test('is pushed when its draft is published', async () => {
    const announcement = await createAnnouncementWithRecipient({ publishedAt: null });

    await setPublishedAt(announcement, 'now');

    assert.equal((await sendDuePushes(context)).length, 1);
  });

  test('waits for a future published_at', async () => {
    await createAnnouncementWithRecipient({ publishedAt: FUTURE_DATE });

    assert.deepEqual(await sendDuePushes(context), []);
    assert.deepEqual((await listJobs(context.pool))[0].runAt, FUTURE_DATE);
  });

  test('is pushed at once when it is brought forward', async () => {
    const announcement = await createAnnouncementWithRecipient({ publishedAt: FUTURE_DATE });

    await setPublishedAt(announcement, 'now');

    assert.equal((await sendDuePushes(context)).length, 1);
  });

  test('waits for the new time when it is postponed', async () => {
    const announcement = await createAnnouncementWithRecipient();

    await setPublishedAt(announcement, FUTURE_DATE);

    assert.deepEqual(await sendDuePushes(context), []);
    assert.deepEqual((await listJobs(context.pool))[0].runAt, FUTURE_DATE);
  });

  test('reaches each phone once when there are more phones than one batch', async () => {
    const phones = await Promise.all(Array.from({ length: 45 }, () => createRecipient()));
    await createAnnouncement(context.pool);

    assert.deepEqual(getTokens(await sendDuePushes(context)), getTokens(phones));
  });

  test('is retried only for the phone whose push failed', async () => {
    const failingPhone = await createRecipient();
    await createAnnouncementWithRecipient();
    await sendDuePushes(context, ({ token }) => ({
      outcome: token === failingPhone.token ? 'retry' : 'sent',
    }));

    await makeJobsDue(context.pool);

    assert.deepEqual(getTokens(await sendDuePushes(context)), [failingPhone.token]);
  });

  test('is not retried once it is withdrawn', async () => {
    const announcement = await createAnnouncementWithRecipient();
    await sendDuePushes(context, () => ({ outcome: 'retry' }));

    await setPublishedAt(announcement, null);
    await makeJobsDue(context.pool);

    assert.deepEqual(await sendDuePushes(context), []);
  });

  test('is not pushed again when it is published again', async () => {
    const announcement = await createAnnouncementWithRecipient();
    await sendDuePushes(context);

    await setPublishedAt(announcement, 'now');

    assert.deepEqual(await sendDuePushes(context), []);
  });

  test('is pushed once when two workers run the jobs of two schedules', async () => {
    await setPublishedAt(await createAnnouncementWithRecipient(), 'now');

    const pushes = await Promise.all([sendDuePushes(context), sendDuePushes(context)]);

    assert.equal(pushes.flat().length, 1);
  });
});
