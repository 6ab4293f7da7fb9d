import { FAKE_PUSH_TOKEN } from './fakePushService';

const POLL_INTERVAL_MS = 1000;

/** Polls the dev server for the pushes that it has sent, and emits them on the fake PushService. */
export async function forwardServerPushes({ apiUrl, pushService }) {
  let query = '';
  while (true) {
    try {
      const response = await fetch(`${apiUrl}/dev/pushes${query}`);
      const { lastId, pushes } = await response.json();
      for (const { token, title, body, data } of pushes) {
        if (token === FAKE_PUSH_TOKEN && pushService.isRegistered) {
          pushService.emitNotification({ ...data, title, body });
        }
      }
      query = `?after=${lastId}`;
    } catch {
      // The server is restarting or the device is offline. The next poll catches up.
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
