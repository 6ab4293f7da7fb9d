import { fireEvent, screen } from '@testing-library/react-native';
import { createAnnouncement } from '../../../dev/mock-server/fixtures';
import {
  launchApp,
  navigateTo,
  pressButton,
  pullToRefresh,
  renderScreen,
  restartApp,
  server,
  setOffline,
  signIn,
  waitUntilIdle,
  waitUntilStored,
} from '../../test/appHarness';

const PROMOTION_TITLE = 'Monsoon offer on exterior paints';

describe('UpdatesScreen', () => {
  test('lists announcements newest first, with their type and read state', async () => {
    await renderScreen('Updates');

    const cards = await screen.findAllByRole('button', { name: /, (un)?read$/ });

    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveAccessibleName(
      /^Monsoon offer on exterior paints, Promotion, .*, unread$/,
    );
    expect(cards[1]).toHaveAccessibleName(/^Depot closed for Holi, Announcement, .*, read$/);
  });

  test('shows an announcement published since the feed was loaded, and counts it', async () => {
    await renderScreen('More');
    await waitUntilIdle();
    server.data.announcements.push(createAnnouncement({ title: 'New depot hours' }));

    await navigateTo('Updates');

    expect(await screen.findByText('New depot hours')).toBeOnTheScreen();
    expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  });

  test('requests the next page at the end of the list', async () => {
    server.data.announcements = Array.from({ length: 21 }, () => createAnnouncement());
    server.data.announcements[0].title = 'The oldest update';
    await renderScreen('Updates');
    await waitUntilIdle();

    fireEvent((await screen.findAllByText('New depot hours'))[0], 'endReached');

    await waitUntilStored('The oldest update');
  });

  test('shows a skeleton while the feed loads', async () => {
    server.faults.holdNext('GET /announcements');

    await renderScreen('Updates');

    expect(screen.getByRole('progressbar', { name: 'Loading updates' })).toBeOnTheScreen();
  });

  test('says when nothing has been published', async () => {
    server.data.announcements = [createAnnouncement({ publishedAt: null })];

    await renderScreen('Updates');

    expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
  });

  test('loads the feed on Try again after an error', async () => {
    server.faults.failNext('GET /announcements');
    await launchApp();
    await signIn();
    await waitUntilIdle();
    server.faults.failNext('GET /announcements');
    await navigateTo('Updates');
    await waitUntilIdle();

    await pressButton('Try again');

    expect(await screen.findByText(PROMOTION_TITLE)).toBeOnTheScreen();
  });

  test('keeps its rows when a refresh fails', async () => {
    await renderScreen('Updates');
    await screen.findByText(PROMOTION_TITLE);
    await waitUntilIdle();
    server.faults.failNext('GET /announcements');

    await pullToRefresh();

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByText(PROMOTION_TITLE)).toBeOnTheScreen();
  });

  test('shows the stored feed after a cold start in airplane mode', async () => {
    await renderScreen('More');
    await waitUntilStored(PROMOTION_TITLE);
    await setOffline(true);
    await restartApp();

    await navigateTo('Updates');

    expect(await screen.findByText(PROMOTION_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
