-- Up Migration

CREATE TABLE gifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  image_url text,
  points_cost integer NOT NULL CONSTRAINT points_cost_must_be_positive CHECK (points_cost > 0),
  stock integer NOT NULL CONSTRAINT stock_must_not_be_negative CHECK (stock >= 0),
  max_per_redemption integer NOT NULL
    CONSTRAINT max_per_redemption_must_be_positive CHECK (max_per_redemption > 0)
);
COMMENT ON TABLE gifts IS 'Gifts that dealers redeem points for.';

CREATE TABLE redemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL CONSTRAINT account_with_redemptions_must_exist REFERENCES accounts,
  gift_id uuid REFERENCES gifts ON DELETE SET NULL,
  gift_name text CONSTRAINT redeemed_gift_must_exist CHECK (gift_name IS NOT NULL),
  gift_image_url text,
  quantity integer NOT NULL CONSTRAINT quantity_must_be_positive CHECK (quantity > 0),
  points_spent integer NOT NULL CONSTRAINT points_spent_must_be_positive CHECK (points_spent > 0),
  status text NOT NULL DEFAULT 'Requested'
    CONSTRAINT redemption_status_must_be_known
    CHECK (status IN ('Requested', 'Approved', 'Dispatched', 'Rejected')),
  status_note text
    CONSTRAINT status_note_must_be_at_most_500_characters CHECK (length(status_note) <= 500),
  idempotency_key text,
  request_hash text,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT redemption_idempotency_key_must_be_unique UNIQUE (account_id, idempotency_key)
);
CREATE INDEX redemptions_account_index ON redemptions (account_id, created_at, id);
COMMENT ON TABLE redemptions IS 'Gift requests. Points and stock are deducted when one is made.';
COMMENT ON COLUMN redemptions.gift_name IS 'Copied from the gift, which may be deleted later.';
COMMENT ON COLUMN redemptions.status IS
  'Requested, Approved, Dispatched (forward only, skips allowed) or Rejected, which refunds.';
COMMENT ON COLUMN redemptions.status_note IS
  'Shown to the dealer with the current status. The next status clears it unless it sets another.';

CREATE TABLE point_transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL
    CONSTRAINT kind_must_be_known CHECK (kind IN ('earned', 'spent', 'refunded', 'adjusted')),
  amount integer NOT NULL,
  balance_after integer NOT NULL,
  reason text NOT NULL,
  order_id uuid REFERENCES orders,
  redemption_id uuid REFERENCES redemptions,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX point_transactions_account_index ON point_transactions (account_id, created_at, id);
COMMENT ON TABLE point_transactions IS 'The points statement: one row per change of a balance.';
COMMENT ON COLUMN point_transactions.amount IS 'Negative for a deduction.';
COMMENT ON COLUMN point_transactions.reason IS
  'Shown to the dealer: the order number, the gift, or the reason given to adjust_points().';

CREATE FUNCTION record_point_transaction(
  account_id uuid, kind text, amount integer, reason text,
  order_id uuid DEFAULT NULL, redemption_id uuid DEFAULT NULL
) RETURNS integer LANGUAGE sql AS $$
  WITH account AS (
    UPDATE accounts SET points_balance = points_balance + amount
    WHERE id = account_id
    RETURNING points_balance
  )
  INSERT INTO point_transactions
    (account_id, kind, amount, balance_after, reason, order_id, redemption_id)
  SELECT account_id, kind, amount, points_balance, reason, order_id, redemption_id FROM account
  RETURNING balance_after
$$;
COMMENT ON FUNCTION record_point_transaction IS
  'Changes a balance together with its statement, and returns the new balance.';

CREATE FUNCTION adjust_points(customer_code text, amount integer, reason text) RETURNS integer
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account accounts;
BEGIN
  SELECT * INTO account FROM accounts
  WHERE accounts.customer_code = trim(adjust_points.customer_code)
  FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE 'No account has customer_code %', quote_nullable(customer_code);
  ELSIF coalesce(amount, 0) = 0 THEN
    RAISE 'amount must be a non-zero number of points, received %', amount;
  ELSIF coalesce(length(trim(reason)), 0) NOT BETWEEN 1 AND 200 THEN
    RAISE 'reason must have 1 to 200 characters, received %', quote_nullable(reason);
  ELSIF account.points_balance + amount < 0 THEN
    RAISE check_violation USING MESSAGE = format(
      'points_balance must not be negative: %s has %s points and amount is %s',
      account.customer_code, account.points_balance, amount
    );
  END IF;
  RETURN record_point_transaction(account.id, 'adjusted', amount, trim(reason));
END $$;
REVOKE EXECUTE ON FUNCTION adjust_points FROM PUBLIC;
COMMENT ON FUNCTION adjust_points IS
  'Adds points, or deducts them with a negative amount. Returns the new balance.';

CREATE FUNCTION credit_order_points() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  points integer := (SELECT floor(NEW.subtotal * points_earn_rate) FROM company_settings);
BEGIN
  IF points > 0 THEN
    PERFORM record_point_transaction(NEW.account_id, 'earned', points, NEW.number, order_id => NEW.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER credit_order_points AFTER UPDATE OF status ON orders
FOR EACH ROW WHEN (NEW.status = 'Delivered' AND OLD.status <> 'Delivered')
EXECUTE FUNCTION credit_order_points();

CREATE FUNCTION copy_gift_details() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT name, image_url INTO NEW.gift_name, NEW.gift_image_url
  FROM gifts WHERE id = NEW.gift_id;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_gift_details BEFORE INSERT ON redemptions
FOR EACH ROW EXECUTE FUNCTION copy_gift_details();

CREATE FUNCTION apply_redemption_status() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM assert_status_transition('Redemption ' || OLD.id, OLD.status, NEW.status,
    CASE OLD.status
      WHEN 'Requested' THEN ARRAY['Approved', 'Dispatched', 'Rejected']
      WHEN 'Approved' THEN ARRAY['Dispatched', 'Rejected']
    END);
  NEW.status_note := nullif(NEW.status_note, OLD.status_note);
  IF NEW.status = 'Rejected' THEN
    -- Lock the account before the gift, in the same order as a redemption, to avoid a deadlock.
    PERFORM record_point_transaction(
      OLD.account_id, 'refunded', OLD.points_spent, OLD.gift_name, redemption_id => OLD.id
    );
    UPDATE gifts SET stock = stock + OLD.quantity WHERE id = OLD.gift_id;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER apply_redemption_status BEFORE UPDATE OF status ON redemptions
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION apply_redemption_status();
