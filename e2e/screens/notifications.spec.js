const {
  failRequests,
  getButton,
  getText,
  openTab,
  setOffline,
  signIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { publishAnnouncement, setPushPermission } = require('../support/push-actions');

async function captureSettings(page, state, markerText) {
  await openTab(page, 'More');
  await getButton(page, /Notification settings/).click();
  await captureScreen(page, `notifications-${state}`, getText(page, markerText));
  await getButton(page, 'Back').click();
}

test('Notification settings', async ({ page }) => {
  await signIn(page);
  await captureSettings(page, 'granted', 'Notifications are on');
  await setPushPermission(page, 'undetermined');
  await captureSettings(page, 'undetermined', "Notifications aren't on yet");
  await setPushPermission(page, 'denied');
  await captureSettings(page, 'denied', 'Notifications are off');
  await setOffline(page, true);
  await captureSettings(page, 'offline', 'Connect to change your choices.');
});

test('Notification settings after a failed registration', async ({ page }) => {
  await failRequests(page, /^\/me\/push-token/);
  await signIn(page);
  await captureSettings(page, 'error', "Couldn't set up notifications");
});

test('A push, and the explanation before the system asks', async ({ page, backend }) => {
  await signIn(page);
  await publishAnnouncement(backend, {
    title: 'Floor Coat now comes in slate grey',
    body: 'In the Shop from Monday.',
  });
  await captureScreen(page, 'notifications-toast', page.getByRole('status'));
  await setPushPermission(page, 'undetermined');
  await getButton(page, /^Updates, /).click();
  await captureScreen(page, 'notifications-prompt', getButton(page, 'Turn on notifications'));
});
