import { screen, waitFor } from '@testing-library/react-native';
import { createAnnouncement } from '../../../dev/mock-server/fixtures';
import {
  findRequests,
  navigateTo,
  pressButton,
  renderScreen,
  restartApp,
  server,
  setOffline,
  waitUntilIdle,
  waitUntilStored,
} from '../../test/appHarness';

const LAST_PARAGRAPH = 'The offer runs until the end of the month.';

let promotion;

function waitUntilRead() {
  return waitFor(() => expect(promotion.isRead).toBe(true));
}

function publishAnnouncement(overrides) {
  const announcement = createAnnouncement(overrides);
  server.data.announcements.push(announcement);
  return announcement;
}

beforeEach(async () => {
  [promotion] = server.data.announcements;
  await renderScreen('Updates');
  await waitUntilIdle();
});

describe('UpdateDetailScreen', () => {
  test('shows the full text', async () => {
    await pressButton(/^Monsoon offer/);

    expect(screen.getByRole('heading', { name: promotion.title })).toBeOnTheScreen();
    expect(screen.getByText(LAST_PARAGRAPH)).toBeOnTheScreen();
  });

  test('shows the item as read in the feed without waiting for a refetch', async () => {
    server.faults.holdNext('GET /announcements');
    await pressButton(/^Monsoon offer/);
    await waitUntilRead();

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /^Monsoon offer.*, read$/ }),
    ).toBeOnTheScreen();
  });

  test("lowers the header's unread count", async () => {
    await pressButton(/^Monsoon offer/);

    await navigateTo('Formulate');

    expect(await screen.findByRole('button', { name: 'Updates, 0 unread' })).toBeOnTheScreen();
  });

  test('does not mark an item that is already read', async () => {
    const readAnnouncement = server.data.announcements[1];

    await pressButton(/^Depot closed/);
    await waitUntilIdle();

    expect(findRequests(`PUT /announcements/${readAnnouncement.id}/read`)).toEqual([]);
  });

  test("opens the feed's copy offline", async () => {
    await setOffline(true);

    await pressButton(/^Monsoon offer/);

    expect(screen.getByText(LAST_PARAGRAPH)).toBeOnTheScreen();
  });

  test('marks the open item read when the connection returns', async () => {
    await setOffline(true);
    await pressButton(/^Monsoon offer/);

    await setOffline(false);

    await waitUntilRead();
    expect(findRequests(`PUT /announcements/${promotion.id}/read`)).toHaveLength(1);
  });

  test('opens a viewed item that is not in the stored feed after a cold start offline', async () => {
    const { id } = publishAnnouncement({ body: 'Opens at 7 am.', isRead: true });
    await navigateTo('UpdateDetail', { announcementId: id });
    await waitUntilStored('Opens at 7 am.');
    await setOffline(true);
    await restartApp();

    await navigateTo('UpdateDetail', { announcementId: id });

    expect(screen.getByText('Opens at 7 am.')).toBeOnTheScreen();
  });

  test('says offline that an item was never loaded', async () => {
    const { id } = publishAnnouncement();
    await setOffline(true);

    await navigateTo('UpdateDetail', { announcementId: id });

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });

  test('loads the item on Try again after an error', async () => {
    const { id } = publishAnnouncement({ body: 'Opens at 7 am.' });
    server.faults.failNext(`GET /announcements/${id}`);
    await navigateTo('UpdateDetail', { announcementId: id });

    await pressButton('Try again');

    expect(await screen.findByText('Opens at 7 am.')).toBeOnTheScreen();
  });

  test('replaces an item that was withdrawn after the feed loaded', async () => {
    promotion.publishedAt = null;

    await pressButton(/^Monsoon offer/);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText(LAST_PARAGRAPH)).toBeNull();
  });
});
