const { JWT } = require('google-auth-library');

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10000;
const QUOTA_RETRY_SECONDS = 60;
// The notification channel that the app creates.
const CHANNEL_ID = 'default';

/** Returns a function that resolves to an OAuth access token, which it caches until expiry. */
function createFcmTokenProvider({ clientEmail, privateKey }, transporterOptions) {
  // GoogleAuth is avoided because its default credentials probe a cloud metadata address.
  const client = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [FCM_SCOPE],
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, ...transporterOptions },
  });
  return async () => (await client.getAccessToken()).token;
}

/** Retry-After holds a number of seconds or an HTTP date. */
function getRetryAfterSeconds(headers) {
  const value = headers.get('retry-after');
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return seconds > 0 ? Math.ceil(seconds) : undefined;
}

/** @returns {import('../jobs/push-delivery').PushResult} */
function classifyFailure({ status, statusText, headers }, error) {
  const errorCode = error?.details?.find((detail) => detail.errorCode)?.errorCode;
  const reason = `FCM ${status}: ${error?.message ?? statusText}`;
  const retryAfterSeconds = getRetryAfterSeconds(headers);

  // A 404 without this code is about the project or the URL, not about the token.
  if (status === 404 && errorCode === 'UNREGISTERED') return { outcome: 'unregistered', reason };
  if (status === 429) {
    return {
      outcome: 'retry',
      reason,
      retryAfterSeconds: retryAfterSeconds ?? QUOTA_RETRY_SECONDS,
    };
  }
  if (status >= 500) return { outcome: 'retry', reason, retryAfterSeconds };
  return { outcome: 'rejected', reason };
}

function createFcmClient({ url = 'https://fcm.googleapis.com', projectId, getAccessToken }) {
  return {
    async sendPush({ token, title, body, data }) {
      // expo-notifications builds the notification from these keys. FCM takes string values only.
      const message = {
        token,
        android: { priority: 'HIGH' },
        data: { title, message: body, channelId: CHANNEL_ID, body: JSON.stringify(data) },
      };
      const accessToken = await getAccessToken();
      const response = await fetch(`${url}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // A load balancer's error page is not JSON.
      const responseBody = await response.json().catch(() => null);
      return response.ok ? { outcome: 'sent' } : classifyFailure(response, responseBody?.error);
    },
  };
}

module.exports = { createFcmClient, createFcmTokenProvider };
