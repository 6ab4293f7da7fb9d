const GET_ACCOUNT_SQL = `
  SELECT accounts.id, firm_name AS "firmName", contact_name AS "contactName", phone, users.email,
    role, customer_code AS "customerCode", points_balance AS "pointsBalance",
    notify_orders AS "notifyOrders", notify_announcements AS "notifyAnnouncements",
    (
      SELECT count(*)::integer FROM announcements
      WHERE published_at <= now() AND NOT EXISTS (
        SELECT FROM announcement_reads WHERE account_id = $1 AND announcement_id = announcements.id
      )
    ) AS "unreadAnnouncementCount",
    (
      SELECT json_build_object(
        'name', name, 'supportEmail', support_email, 'supportPhone', support_phone,
        'currency', currency, 'locale', locale, 'timeZone', time_zone,
        'pointsEarnRate', trim_scale(points_earn_rate)::text
      )
      FROM company_settings
    ) AS company
  FROM accounts JOIN users ON users.id = accounts.auth_uid
  WHERE accounts.id = $1`;

async function getAccount(pool, accountId) {
  const { rows } = await pool.query({
    name: 'get-account',
    text: GET_ACCOUNT_SQL,
    values: [accountId],
  });
  return rows[0];
}

async function updateAccount(pool, accountId, changes) {
  const { contactName, firmName, phone, notifyOrders, notifyAnnouncements } = changes;
  await pool.query(
    `UPDATE accounts
     SET contact_name = coalesce($2, contact_name), firm_name = coalesce($3, firm_name),
       phone = coalesce($4, phone), notify_orders = coalesce($5, notify_orders),
       notify_announcements = coalesce($6, notify_announcements)
     WHERE id = $1`,
    [accountId, contactName, firmName, phone, notifyOrders, notifyAnnouncements],
  );
  return getAccount(pool, accountId);
}

/** Flags the account for the operator and revokes all its sessions. */
async function requestDeletion(pool, accountId) {
  await pool.query(
    `WITH account AS (
       UPDATE accounts SET deletion_requested_at = now() WHERE id = $1 RETURNING auth_uid
     )
     DELETE FROM sessions USING account WHERE user_id = account.auth_uid`,
    [accountId],
  );
}

module.exports = { getAccount, updateAccount, requestDeletion };
