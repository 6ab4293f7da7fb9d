-- Up Migration

CREATE TABLE cart_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  pack_size_id uuid NOT NULL REFERENCES pack_sizes ON DELETE CASCADE,
  shade_id uuid REFERENCES shades ON DELETE CASCADE,
  quantity integer NOT NULL CONSTRAINT quantity_must_be_1_to_999 CHECK (quantity BETWEEN 1 AND 999),
  unit_price numeric(20, 2) NOT NULL
    CONSTRAINT unit_price_must_not_be_negative CHECK (unit_price >= 0)
    CONSTRAINT unit_price_must_be_a_number CHECK (unit_price <> 'NaN'),
  tax_rate numeric(10, 4)
    CONSTRAINT tax_rate_must_be_a_fraction_below_1 CHECK (tax_rate >= 0 AND tax_rate < 1),
  position integer NOT NULL DEFAULT 0,
  CONSTRAINT cart_line_must_be_unique UNIQUE NULLS NOT DISTINCT (account_id, pack_size_id, shade_id)
);
COMMENT ON TABLE cart_items IS 'Cart lines, at the price and tax rate that they were added at.';
COMMENT ON COLUMN cart_items.tax_rate IS 'Null means the pack size''s current rate.';

-- Deleting a pack size or a shade cascades to cart lines. The new version makes checkout refuse
-- a cart whose total the dealer has not seen.
CREATE FUNCTION increment_cart_versions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE accounts SET cart_version = cart_version + 1
  WHERE id IN (SELECT account_id FROM cart_items WHERE OLD.id IN (pack_size_id, shade_id));
  RETURN OLD;
END $$;

CREATE TRIGGER increment_cart_versions BEFORE DELETE ON pack_sizes
FOR EACH ROW EXECUTE FUNCTION increment_cart_versions();
CREATE TRIGGER increment_cart_versions BEFORE DELETE ON shades
FOR EACH ROW EXECUTE FUNCTION increment_cart_versions();

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text NOT NULL CONSTRAINT order_number_must_be_unique UNIQUE,
  account_id uuid NOT NULL CONSTRAINT account_with_orders_must_exist REFERENCES accounts,
  address_snapshot jsonb NOT NULL,
  note text,
  subtotal numeric(24, 2) NOT NULL,
  tax numeric(24, 2) NOT NULL,
  total numeric(24, 2) NOT NULL,
  status text NOT NULL DEFAULT 'Submitted'
    CONSTRAINT order_status_must_be_known
    CHECK (status IN ('Submitted', 'Confirmed', 'Dispatched', 'Delivered', 'Cancelled')),
  status_note text,
  idempotency_key text,
  request_hash text,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT order_amounts_must_not_be_negative CHECK (least(subtotal, tax, total) >= 0),
  CONSTRAINT order_amounts_must_be_numbers CHECK (subtotal + tax + total <> 'NaN'),
  CONSTRAINT order_idempotency_key_must_be_unique UNIQUE (account_id, idempotency_key)
);
CREATE INDEX orders_account_index ON orders (account_id, created_at, id);
CREATE INDEX orders_account_status_index ON orders (account_id, status, created_at, id);
COMMENT ON TABLE orders IS 'Placed orders. Catalogue and address edits never change them.';
COMMENT ON COLUMN orders.status IS
  'Submitted, Confirmed, Dispatched, Delivered (forward only, skips allowed) or Cancelled.';
COMMENT ON COLUMN orders.status_note IS
  'Input only: a note written here moves to the current status''s row in order_events.';
COMMENT ON COLUMN orders.note IS 'The dealer''s note at checkout.';
COMMENT ON COLUMN orders.idempotency_key IS 'Identifies the checkout, so a retry places no second order.';
COMMENT ON COLUMN orders.request_hash IS 'Detects an idempotency key reused with another request.';

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position integer NOT NULL DEFAULT 0,
  product_name text NOT NULL,
  base_name text,
  image_url text,
  volume_ml integer NOT NULL,
  shade_code text,
  shade_name text,
  shade_hex text,
  quantity integer NOT NULL CONSTRAINT quantity_must_be_positive CHECK (quantity > 0),
  unit_price numeric(20, 2) NOT NULL
    CONSTRAINT unit_price_must_not_be_negative CHECK (unit_price >= 0)
    CONSTRAINT unit_price_must_be_a_number CHECK (unit_price <> 'NaN'),
  tax_rate numeric(10, 4) NOT NULL DEFAULT 0
    CONSTRAINT tax_rate_must_be_a_fraction_below_1 CHECK (tax_rate >= 0 AND tax_rate < 1),
  formula_snapshot jsonb,
  pack_size_id uuid,
  shade_id uuid,
  search_text text GENERATED ALWAYS AS (normalize_search_text(
    product_name || '|' || coalesce(shade_name, '') || '|' || coalesce(shade_code, '')
  )) STORED
);
-- The list of orders reads its line counts and swatches from this index alone.
CREATE INDEX order_lines_order_index ON order_lines (order_id, position) INCLUDE (shade_hex);
COMMENT ON TABLE order_lines IS 'Copies of the names, shade, formula and prices at checkout.';
COMMENT ON COLUMN order_lines.formula_snapshot IS
  'Array of { colorantCode, colorantName, colorantHex, mlPerLitre, mlPerPack }. Null if untinted.';
COMMENT ON COLUMN order_lines.pack_size_id IS 'For "Order again". The pack size may be deleted.';
COMMENT ON COLUMN order_lines.shade_id IS 'For "Order again". The shade may be deleted.';
COMMENT ON COLUMN order_lines.search_text IS 'What the dealer''s search of orders matches.';

CREATE TABLE order_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  status text NOT NULL
    CONSTRAINT order_status_must_be_known
    CHECK (status IN ('Submitted', 'Confirmed', 'Dispatched', 'Delivered', 'Cancelled')),
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  note text CONSTRAINT status_note_must_be_at_most_500_characters CHECK (length(note) <= 500)
);
CREATE INDEX order_events_order_index ON order_events (order_id);
COMMENT ON TABLE order_events IS 'The timeline of each order, written by triggers on orders.';

-- A counter row would serialize all checkouts until each commits. A sequence takes no lock, so
-- the daily counter is the sequence's distance from the value at the start of that day.
CREATE SEQUENCE order_number_sequence;
CREATE TABLE order_number_offsets (order_date date PRIMARY KEY, start_value bigint NOT NULL);
COMMENT ON TABLE order_number_offsets IS 'The value of order_number_sequence at the start of each day.';

CREATE FUNCTION assign_order_number() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  local_date date := (SELECT NEW.created_at AT TIME ZONE time_zone FROM company_settings);
  counter text;
BEGIN
  IF NOT EXISTS (SELECT FROM order_number_offsets WHERE order_date = local_date) THEN
    INSERT INTO order_number_offsets VALUES (local_date, nextval('order_number_sequence'))
    ON CONFLICT DO NOTHING;
  END IF;
  LOOP
    SELECT nextval('order_number_sequence') - start_value INTO STRICT counter
    FROM order_number_offsets WHERE order_date = local_date;
    NEW.number := format(
      'ORD-%s-%s', to_char(local_date, 'YYYYMMDD'), lpad(counter, greatest(4, length(counter)), '0')
    );
    -- An order that was inserted with its own number may have taken this one.
    EXIT WHEN NOT EXISTS (SELECT FROM orders WHERE number = NEW.number);
  END LOOP;
  RETURN NEW;
END $$;

CREATE TRIGGER assign_order_number BEFORE INSERT ON orders
FOR EACH ROW WHEN (NEW.number IS NULL) EXECUTE FUNCTION assign_order_number();

CREATE FUNCTION record_first_order_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO order_events (order_id, status, at) VALUES (NEW.id, NEW.status, NEW.created_at);
  RETURN NULL;
END $$;

CREATE TRIGGER record_first_order_event AFTER INSERT ON orders
FOR EACH ROW EXECUTE FUNCTION record_first_order_event();

CREATE FUNCTION assert_status_transition(
  subject text, old_status text, new_status text, allowed_statuses text[]
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF allowed_statuses IS NULL THEN
    RAISE check_violation USING MESSAGE = format(
      '%s cannot change from %s to %s: %s is final', subject, old_status, new_status, old_status
    );
  ELSIF new_status <> ALL (allowed_statuses) THEN
    RAISE check_violation USING MESSAGE = format(
      '%s cannot change from %s to %s: the next status must be one of %s',
      subject, old_status, new_status, array_to_string(allowed_statuses, ', ')
    );
  END IF;
END $$;

CREATE FUNCTION record_order_event() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  event_note text := nullif(trim(NEW.status_note), '');
BEGIN
  IF NEW.status <> OLD.status THEN
    PERFORM assert_status_transition('Order ' || OLD.number, OLD.status, NEW.status,
      CASE OLD.status
        WHEN 'Submitted' THEN ARRAY['Confirmed', 'Dispatched', 'Delivered', 'Cancelled']
        WHEN 'Confirmed' THEN ARRAY['Dispatched', 'Delivered', 'Cancelled']
        WHEN 'Dispatched' THEN ARRAY['Delivered', 'Cancelled']
      END);
    INSERT INTO order_events (order_id, status, note) VALUES (NEW.id, NEW.status, event_note);
  ELSIF NEW.status_note IS NOT NULL THEN
    UPDATE order_events SET note = event_note WHERE order_id = NEW.id AND status = NEW.status;
  END IF;
  NEW.status_note := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER record_order_event BEFORE UPDATE OF status, status_note ON orders
FOR EACH ROW EXECUTE FUNCTION record_order_event();
