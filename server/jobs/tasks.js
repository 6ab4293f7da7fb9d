const {
  fanOutAnnouncement,
  sendAnnouncementBatch,
  sendAnnouncementPush,
} = require('./announcement-push');
const { pruneExpiredRows, unlockAbandonedJobs } = require('./maintenance');
const { sendOrderPush } = require('./order-push');
const { sendPasswordMail } = require('./password-mail');

// Triggers and SQL functions enqueue jobs under these names.
const TASKS = {
  send_password_mail: sendPasswordMail,
  send_order_push: sendOrderPush,
  fan_out_announcement: fanOutAnnouncement,
  send_announcement_batch: sendAnnouncementBatch,
  send_announcement_push: sendAnnouncementPush,
  prune_expired_rows: pruneExpiredRows,
  unlock_abandoned_jobs: unlockAbandonedJobs,
};

/** Returns graphile-worker's task list, bound to `{ pool, config, mailClient, pushClients }`. */
function createTaskList(context) {
  return Object.fromEntries(
    Object.entries(TASKS).map(([name, runTask]) => [
      name,
      (payload, { job }) => runTask(context, payload, job),
    ]),
  );
}

module.exports = { createTaskList };
