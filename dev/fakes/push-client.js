/** Stands in for the APNs and FCM clients: keeps each push in `sentPushes`. */
function createFakePushClient({ logger }) {
  const sentPushes = [];
  // Ids keep rising across restarts, so a running app misses no push that follows one.
  const firstId = Date.now();
  return {
    sentPushes,
    async sendPush(push) {
      sentPushes.push({ id: firstId + sentPushes.length, ...push });
      logger.info(`Push to ${push.token}: ${push.title}`);
      return { outcome: 'sent' };
    },
  };
}

module.exports = { createFakePushClient };
