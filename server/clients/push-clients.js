const { createApnsClient } = require('./apns');
const { createFcmClient, createFcmTokenProvider } = require('./fcm');

/** Returns a client for each platform that has credentials, and logs the others. */
function createPushClients({ config: { apns, fcm }, logger }) {
  if (!apns) logger.info('Push to iOS (APNs) is off: APNS_KEY_FILE is not set');
  if (!fcm) logger.info('Push to Android (FCM) is off: FCM_SERVICE_ACCOUNT_FILE is not set');
  return {
    ios: apns && createApnsClient(apns),
    android:
      fcm &&
      createFcmClient({ projectId: fcm.projectId, getAccessToken: createFcmTokenProvider(fcm) }),
  };
}

module.exports = { createPushClients };
