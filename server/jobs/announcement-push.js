const { renderAnnouncementPush } = require('../templates/push-messages');
const { deliverPush } = require('./push-delivery');

// With a job per phone, the queue's statistics go stale and every fetch sorts the whole backlog.
const BATCH_SIZE = 20;

/**
 * Enqueues the pushes in batches. One statement sets pushed_at and adds the jobs, so it happens
 * once, and the list of phones never leaves the database.
 */
async function fanOutAnnouncement({ pool }, { announcementId }) {
  await pool.query(
    `WITH announcement AS (
       UPDATE announcements SET pushed_at = now()
       WHERE id = $1 AND published_at <= now() AND pushed_at IS NULL
       RETURNING id
     ), pushes AS (
       SELECT json_build_object('pushTokenId', push_token_id, 'announcementId', id) AS payload,
         (row_number() OVER () - 1) / $2 AS batch_index
       FROM announcement, push_recipients WHERE notify_announcements
     )
     SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
         'identifier', 'send_announcement_batch', 'payload', json_agg(payload)
       ))
       FROM pushes GROUP BY batch_index
     ))`,
    [announcementId, BATCH_SIZE],
  );
}

async function sendAnnouncementPush(context, payload) {
  const { pushTokenId, announcementId } = payload;
  // The phone may have signed out, or the announcement been withdrawn, since the job was enqueued.
  const { rows } = await context.pool.query({
    name: 'get-announcement-push',
    text: `SELECT token, platform, user_id AS "userId", title, body
           FROM push_recipients
           JOIN push_tokens ON push_tokens.id = push_token_id
           JOIN announcements ON announcements.id = $2 AND published_at <= now()
           WHERE push_token_id = $1 AND notify_announcements`,
    values: [pushTokenId, announcementId],
  });
  if (rows.length === 0) return;
  const { title, body, ...recipient } = rows[0];
  const message = renderAnnouncementPush({ announcementId, title, body });
  await deliverPush(context, { taskName: 'send_announcement_push', payload, recipient, message });
}

/** Given a promise for each payload, graphile-worker retries only those that are rejected. */
function sendAnnouncementBatch(context, payloads) {
  return payloads.map((payload) => sendAnnouncementPush(context, payload));
}

module.exports = { fanOutAnnouncement, sendAnnouncementBatch, sendAnnouncementPush };
