-- Up Migration

CREATE VIEW push_recipients AS
SELECT push_tokens.id AS push_token_id, sessions.user_id, accounts.id AS account_id,
  notify_orders, notify_announcements
FROM push_tokens
JOIN sessions ON sessions.id = push_tokens.session_id
JOIN accounts ON accounts.auth_uid = sessions.user_id
WHERE sessions.expires_at > now() AND accounts.active AND accounts.deletion_requested_at IS NULL;
COMMENT ON VIEW push_recipients IS 'Phones with a live session on an active account.';

CREATE FUNCTION enqueue_order_pushes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'send_order_push',
    json_build_object('pushTokenId', push_token_id, 'orderId', NEW.id, 'status', NEW.status)
  )
  FROM push_recipients WHERE account_id = NEW.account_id AND notify_orders;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_order_pushes AFTER UPDATE OF status ON orders
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION enqueue_order_pushes();

-- The task checks published_at and pushed_at again, so the job of an earlier schedule does nothing.
CREATE FUNCTION enqueue_announcement() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'fan_out_announcement', json_build_object('announcementId', NEW.id), run_at => NEW.published_at
  );
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_announcement AFTER INSERT OR UPDATE OF published_at ON announcements
FOR EACH ROW WHEN (NEW.published_at IS NOT NULL AND NEW.pushed_at IS NULL)
EXECUTE FUNCTION enqueue_announcement();

CREATE TABLE delivery_failures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A mail server's reason can quote the address, so the row is erased with the login.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  channel text NOT NULL
    CONSTRAINT channel_must_be_ios_android_or_mail CHECK (channel IN ('ios', 'android', 'mail')),
  subject text NOT NULL,
  reason text NOT NULL,
  attempt_count integer NOT NULL,
  failed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX delivery_failures_user_index ON delivery_failures (user_id);
COMMENT ON TABLE delivery_failures IS 'Written by the server. Read it through failed_notifications.';

CREATE VIEW failed_notifications AS
SELECT failed_at, customer_code, firm_name, channel, subject, reason, attempt_count
FROM delivery_failures LEFT JOIN accounts ON accounts.auth_uid = delivery_failures.user_id
ORDER BY failed_at DESC;
COMMENT ON VIEW failed_notifications IS
  'Pushes and mail of the last 30 days that were refused or ran out of retries, newest first.';
COMMENT ON COLUMN failed_notifications.channel IS 'ios (APNs), android (FCM) or mail.';
COMMENT ON COLUMN failed_notifications.subject IS 'The title of the push or the subject of the mail.';
COMMENT ON COLUMN failed_notifications.reason IS 'The gateway''s or the mail server''s last answer.';
COMMENT ON COLUMN failed_notifications.attempt_count IS 'Attempts made. No further one follows.';
