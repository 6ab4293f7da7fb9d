const http = require('node:http');
const https = require('node:https');
const { json } = require('node:stream/consumers');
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
  const value = headers['retry-after'];
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return seconds > 0 ? Math.ceil(seconds) : undefined;
}

/** @returns {import('../jobs/push-delivery').PushResult} */
function classifyFailure({ statusCode: status, statusMessage, headers }, error) {
  const errorCode = error?.details?.find((detail) => detail.errorCode)?.errorCode;
  const reason = `FCM ${status}: ${error?.message ?? statusMessage}`;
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

// fetch would take more CPU time and memory from the API during a large announcement.
function postJson(url, accessToken, body) {
  const options = {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
    timeout: REQUEST_TIMEOUT_MS,
  };
  return new Promise((resolve, reject) => {
    const request = (url.startsWith('https:') ? https : http).request(url, options, resolve);
    request.on('timeout', () => {
      request.destroy(new Error(`FCM did not answer within ${REQUEST_TIMEOUT_MS} ms`));
    });
    request.on('error', reject).end(JSON.stringify(body));
  });
}

function createFcmClient({ url = 'https://fcm.googleapis.com', projectId, getAccessToken }) {
  const endpoint = `${url}/v1/projects/${projectId}/messages:send`;
  return {
    async sendPush({ token, title, body, data }) {
      // expo-notifications builds the notification from these keys. FCM takes string values only.
      const message = {
        token,
        android: { priority: 'HIGH' },
        data: { title, message: body, channelId: CHANNEL_ID, body: JSON.stringify(data) },
      };
      const response = await postJson(endpoint, await getAccessToken(), { message });
      // A load balancer's error page is not JSON.
      const responseBody = await json(response).catch(() => null);
      if (response.statusCode === 200) return { outcome: 'sent' };
      return classifyFailure(response, responseBody?.error);
    },
  };
}

module.exports = { createFcmClient, createFcmTokenProvider };
