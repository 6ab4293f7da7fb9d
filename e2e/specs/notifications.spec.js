const { getButton, getText, openTab, signIn } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { publishAnnouncement } = require('../support/push-actions');

const ANNOUNCEMENT = { title: 'Floor Coat in slate grey', body: 'In the Shop from Monday.' };

test.beforeEach(({ page }) => signIn(page));

test("an announcement's push raises the unread badge", async ({ page, backend }) => {
  await expect(getButton(page, 'Updates, 2 unread')).toBeVisible();

  await publishAnnouncement(backend, ANNOUNCEMENT);

  await expect(page.getByRole('status')).toContainText(ANNOUNCEMENT.title);
  await expect(getButton(page, 'Updates, 3 unread')).toBeVisible();
});

test("the toast of an announcement's push opens it", async ({ page, backend }) => {
  await publishAnnouncement(backend, ANNOUNCEMENT);

  await getButton(page, 'View').click();

  await expect(getText(page, ANNOUNCEMENT.body)).toBeVisible();
});

test('no announcement is pushed after its switch is turned off', async ({ page, backend }) => {
  await openTab(page, 'More');
  await getButton(page, /Notification settings/).click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'News and offers' }).click();
  await saveResponse;

  await publishAnnouncement(backend, ANNOUNCEMENT);

  const dueJobsSql = 'SELECT FROM graphile_worker.jobs WHERE run_at <= now()';
  await expect.poll(async () => (await backend.pool.query(dueJobsSql)).rowCount).toBe(0);
  expect(backend.sentPushes).toEqual([]);
});
