const { Notification, Provider } = require('@parse/node-apn');

const REQUEST_TIMEOUT_MS = 10000;
const SERVER_ERROR_RETRY_SECONDS = 15 * 60;

/** @returns {import('../jobs/push-delivery').PushResult} */
function classifyFailure({ status, response, error }) {
  const detail = response?.reason ?? error?.message;
  if (!Number.isInteger(status)) return { outcome: 'retry', reason: `APNs: ${detail}` };

  const reason = `APNs ${status}: ${detail}`;
  if (status === 410) return { outcome: 'unregistered', reason };
  if (status >= 500) {
    return { outcome: 'retry', reason, retryAfterSeconds: SERVER_ERROR_RETRY_SECONDS };
  }
  // node-apn has already replaced an expired provider token.
  if (status === 429 || detail === 'ExpiredProviderToken') return { outcome: 'retry', reason };
  return { outcome: 'rejected', reason };
}

/** `key` is the PEM text of a .p8 file. `ca` replaces the system's certificate authorities. */
function createApnsClient({ url, key, keyId, teamId, topic, ca = null }) {
  const { hostname, port } = new URL(url);
  const provider = new Provider({
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    ca,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // node-apn would repeat a 429 or 5xx at once. The job queue retries after a delay.
    connectionRetryLimit: 0,
  });

  return {
    async sendPush({ token, title, body, data }) {
      const notification = new Notification({
        topic,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads the app's data from the top-level "body" key.
        payload: { body: data },
      });
      const { failed } = await provider.send(notification, token);
      return failed.length === 0 ? { outcome: 'sent' } : classifyFailure(failed[0]);
    },

    close() {
      return new Promise((resolve) => provider.shutdown(resolve));
    },
  };
}

module.exports = { createApnsClient };
