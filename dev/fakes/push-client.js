/** Stands in for the APNs and FCM clients: keeps each push in `sentPushes`, with ids from 1. */
function createFakePushClient({ logger }) {
  const sentPushes = [];
  return {
    sentPushes,
    async sendPush(push) {
      sentPushes.push({ id: sentPushes.length + 1, ...push });
      logger.info(`Push to ${push.token}: ${push.title}`);
      return { outcome: 'sent' };
    },
  };
}

module.exports = { createFakePushClient };
