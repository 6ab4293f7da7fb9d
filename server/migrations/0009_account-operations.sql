-- Up Migration

CREATE FUNCTION parse_text_argument(argument_name text, value text) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  -- Text that is pasted from a spreadsheet or a mail can end in a line break or a no-break space.
  trimmed_value text := btrim(value, E' \t\r\n\u00a0\u200b');
BEGIN
  IF coalesce(length(trimmed_value), 0) NOT BETWEEN 1 AND 200 THEN
    RAISE check_violation USING MESSAGE = format(
      '%s must have 1 to 200 characters, received %L', argument_name, value
    );
  END IF;
  RETURN trimmed_value;
END $$;

CREATE FUNCTION lock_account(customer_code text) RETURNS accounts LANGUAGE plpgsql AS $$
DECLARE
  trimmed_code text := parse_text_argument('customer_code', customer_code);
  account accounts;
BEGIN
  SELECT * INTO account FROM accounts WHERE accounts.customer_code = trimmed_code FOR UPDATE;
  IF NOT FOUND THEN
    RAISE 'No account has customer_code %', quote_literal(trimmed_code);
  ELSIF account.erased_at IS NOT NULL THEN
    RAISE 'Account % was erased on %', trimmed_code, account.erased_at::date;
  END IF;
  RETURN account;
END $$;

CREATE FUNCTION parse_login_email(value text) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  login_email text := parse_text_argument('email', value);
  owner_code text;
BEGIN
  IF login_email !~ '^[^@\s,;<>"]+@[^@\s,;<>".]+(\.[^@\s,;<>".]+)+$' THEN
    RAISE check_violation USING MESSAGE = format(
      'email must be one address such as name@example.com, received %L', login_email
    );
  END IF;
  SELECT customer_code INTO owner_code
  FROM users JOIN accounts ON auth_uid = users.id WHERE lower(users.email) = lower(login_email);
  IF FOUND THEN
    RAISE unique_violation USING MESSAGE = format(
      'email must be unique: %s is already the login of %s', login_email, owner_code
    );
  END IF;
  RETURN login_email;
END $$;

CREATE FUNCTION send_invitation(customer_code text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account accounts := lock_account(customer_code);
  obstacle text := CASE
    WHEN account.auth_uid IS NULL THEN 'it has no login'
    WHEN NOT account.active THEN 'active is false'
    WHEN account.deletion_requested_at IS NOT NULL THEN 'deletion_requested_at is set'
  END;
BEGIN
  IF obstacle IS NOT NULL THEN
    RAISE 'Account % cannot be invited: %', account.customer_code, obstacle;
  END IF;
  -- The job key replaces an invitation that is still waiting, so an SMTP outage ends in one mail.
  PERFORM graphile_worker.add_job(
    'send_password_mail',
    json_build_object('userId', account.auth_uid, 'kind', 'invitation'),
    job_key => 'invitation:' || account.auth_uid
  );
  RETURN 'Invitation queued for ' || email FROM users WHERE id = account.auth_uid;
END $$;
COMMENT ON FUNCTION send_invitation IS 'Mails the account''s login a link to set a password.';

CREATE FUNCTION create_account(
  customer_code text, email text, firm_name text, contact_name text, phone text, role text
) RETURNS text LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  login_email text := parse_login_email(email);
  account_role text := lower(parse_text_argument('role', role));
  user_id uuid;
BEGIN
  IF account_role NOT IN ('retailer', 'dealer', 'distributor') THEN
    RAISE check_violation USING MESSAGE = format(
      'role must be retailer, dealer or distributor, received %L', role
    );
  END IF;
  INSERT INTO users (email) VALUES (login_email) RETURNING id INTO user_id;
  INSERT INTO accounts (auth_uid, email, role, customer_code, firm_name, contact_name, phone)
  VALUES (
    user_id,
    login_email,
    account_role,
    parse_text_argument('customer_code', customer_code),
    parse_text_argument('firm_name', firm_name),
    parse_text_argument('contact_name', contact_name),
    parse_text_argument('phone', phone)
  );
  RETURN send_invitation(customer_code);
END $$;
COMMENT ON FUNCTION create_account IS 'Creates a login and its trade record, and mails an invitation.';

CREATE FUNCTION change_login_email(customer_code text, email text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account accounts := lock_account(customer_code);
  new_email text := parse_login_email(email);
  old_email text;
  user_id uuid;
BEGIN
  -- The old address may be a stranger's or a former employee's. Replacing the whole login also
  -- ends its password, sessions and links, including a link that a running job is about to mail.
  DELETE FROM users WHERE id = account.auth_uid RETURNING users.email INTO old_email;
  INSERT INTO users (email) VALUES (new_email) RETURNING id INTO user_id;
  UPDATE accounts
  SET auth_uid = user_id,
    email = CASE WHEN account.email = old_email THEN new_email ELSE account.email END
  WHERE id = account.id;
  IF account.active AND account.deletion_requested_at IS NULL THEN
    RETURN send_invitation(customer_code);
  END IF;
  RETURN 'Login changed. No invitation was queued, because the account cannot sign in';
END $$;
COMMENT ON FUNCTION change_login_email IS
  'Replaces the account''s login, signs its phones out and invites the new address.';

CREATE FUNCTION assert_account_erasable(account accounts) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  open_items text;
BEGIN
  IF account.deletion_requested_at IS NULL THEN
    RAISE 'Account % cannot be erased: it has no deletion request', account.customer_code
    USING HINT = 'If the dealer asked outside the app, set accounts.deletion_requested_at first.';
  END IF;
  SELECT string_agg(item, ', ' ORDER BY item) INTO open_items FROM (
    SELECT format('order %s is %s', order_number, status)
    FROM open_orders WHERE customer_code = account.customer_code
    UNION ALL
    SELECT format('redemption %s is %s', redemption_id, status)
    FROM pending_redemptions WHERE customer_code = account.customer_code
  ) items (item);
  IF open_items IS NOT NULL THEN
    RAISE 'Account % cannot be erased: %', account.customer_code, open_items
    USING HINT = 'Erasure removes the delivery address. Give each of these a final status first.';
  END IF;
END $$;

CREATE FUNCTION erase_account(customer_code text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account accounts := lock_account(customer_code);
  order_ids uuid[] := ARRAY(SELECT id FROM orders WHERE account_id = account.id);
BEGIN
  PERFORM assert_account_erasable(account);

  -- graphile-worker's public view has no payload column.
  PERFORM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker._private_jobs
    WHERE payload ->> 'userId' = account.auth_uid::text
      OR payload ->> 'orderId' = ANY (order_ids::text[])
      OR payload ->> 'pushTokenId' IN (
        SELECT push_tokens.id::text FROM push_tokens JOIN sessions ON sessions.id = session_id
        WHERE user_id = account.auth_uid
      )
  ));
  -- Cascades to sessions, push tokens, reset tokens and delivery failures.
  DELETE FROM users WHERE id = account.auth_uid;
  DELETE FROM addresses WHERE account_id = account.id;
  DELETE FROM cart_items WHERE account_id = account.id;
  DELETE FROM saved_formulas WHERE account_id = account.id;
  DELETE FROM saved_schemes WHERE account_id = account.id;
  DELETE FROM announcement_reads WHERE account_id = account.id;

  -- Any free text can name a person, and request_hash is derived from the note.
  UPDATE orders SET address_snapshot = '{}', note = NULL, request_hash = NULL
  WHERE account_id = account.id;
  UPDATE order_events SET note = NULL WHERE order_id = ANY (order_ids);
  UPDATE redemptions SET status_note = NULL WHERE account_id = account.id;
  UPDATE point_transactions SET reason = 'Adjustment'
  WHERE account_id = account.id AND kind = 'adjusted';
  UPDATE accounts
  SET firm_name = 'Erased account', contact_name = '', phone = '', email = '', active = false,
    erased_at = now()
  WHERE id = account.id;

  RETURN format('Account %s erased. Orders kept: %s', account.customer_code, cardinality(order_ids));
END $$;
COMMENT ON FUNCTION erase_account IS
  'Completes a deletion request: removes the login and personal details, and keeps the financial record.';

REVOKE EXECUTE ON FUNCTION send_invitation, create_account, change_login_email, erase_account
FROM PUBLIC;
