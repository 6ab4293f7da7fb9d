-- Up Migration

CREATE TABLE company_settings (
  id boolean PRIMARY KEY DEFAULT true CONSTRAINT company_settings_must_have_one_row CHECK (id),
  name text NOT NULL DEFAULT 'Tintwell',
  support_email text,
  support_phone text,
  currency text NOT NULL DEFAULT 'INR'
    CONSTRAINT currency_must_be_three_capital_letters CHECK (currency ~ '^[A-Z]{3}$'),
  locale text NOT NULL DEFAULT 'en-IN'
    CONSTRAINT locale_must_be_language_hyphen_region CHECK (locale ~ '^[a-z]{2,3}-[A-Z]{2}$'),
  time_zone text NOT NULL DEFAULT 'Asia/Kolkata'
    -- PostgreSQL also accepts abbreviations, and reads IST as Israel Standard Time.
    CONSTRAINT time_zone_must_be_area_slash_city CHECK (time_zone ~ '^(UTC|[A-Za-z]+/\S+)$')
    CONSTRAINT time_zone_must_be_known
    CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL),
  points_earn_rate numeric(12, 6) NOT NULL DEFAULT 0
    CONSTRAINT points_earn_rate_must_not_be_negative CHECK (points_earn_rate >= 0)
    -- PostgreSQL sorts NaN above every number, so NaN passes a lower bound.
    CONSTRAINT points_earn_rate_must_be_a_number CHECK (points_earn_rate <> 'NaN')
);
INSERT INTO company_settings DEFAULT VALUES;
COMMENT ON TABLE company_settings IS 'The company''s settings. It has exactly one row: update it.';
COMMENT ON COLUMN company_settings.time_zone IS 'IANA name. It decides the date in order numbers.';
COMMENT ON COLUMN company_settings.points_earn_rate IS
  'A delivered order earns floor(subtotal * rate) points: 0.01 is one point per 100 of subtotal.';

CREATE FUNCTION refuse_company_settings_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = 'company_settings must have one row: update it instead';
END $$;

CREATE TRIGGER refuse_company_settings_deletion BEFORE DELETE ON company_settings
FOR EACH ROW EXECUTE FUNCTION refuse_company_settings_deletion();

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL
    CONSTRAINT login_email_must_be_one_address_without_spaces
    CHECK (email ~ '^[^@\s,;<>"]+@[^@\s,;<>"]+$'),
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX login_email_must_be_unique ON users (lower(email));
COMMENT ON TABLE users IS 'Logins. Sign-in, mail and the profile use this e-mail.';
COMMENT ON COLUMN users.password_hash IS 'bcrypt hash. Null until the user sets a password.';

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_uid uuid CONSTRAINT login_must_have_one_account UNIQUE REFERENCES users ON DELETE SET NULL,
  firm_name text NOT NULL,
  contact_name text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL,
  role text NOT NULL
    CONSTRAINT role_must_be_retailer_dealer_or_distributor
    CHECK (role IN ('retailer', 'dealer', 'distributor')),
  customer_code text NOT NULL CONSTRAINT customer_code_must_be_unique UNIQUE,
  active boolean NOT NULL DEFAULT true,
  points_balance integer NOT NULL DEFAULT 0
    CONSTRAINT points_balance_must_not_be_negative CHECK (points_balance >= 0),
  cart_version integer NOT NULL DEFAULT 0,
  notify_orders boolean NOT NULL DEFAULT true,
  notify_announcements boolean NOT NULL DEFAULT true,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
COMMENT ON TABLE accounts IS 'Trade records: one retailer, dealer or distributor each.';
COMMENT ON COLUMN accounts.auth_uid IS 'The login in users. Null after erasure.';
COMMENT ON COLUMN accounts.email IS 'The office''s contact detail. The login is users.email.';
COMMENT ON COLUMN accounts.active IS 'False refuses the account''s next request and its sign-in.';
COMMENT ON COLUMN accounts.points_balance IS 'Change it with adjust_points().';
COMMENT ON COLUMN accounts.cart_version IS 'Rises with every change to the account''s cart_items.';
COMMENT ON COLUMN accounts.deletion_requested_at IS 'Set by the dealer. It blocks sign-in.';
COMMENT ON COLUMN accounts.erased_at IS 'Set by erase_account().';

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  label text NOT NULL,
  lines text NOT NULL,
  city text NOT NULL,
  postcode text NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX addresses_account_index ON addresses (account_id);
CREATE UNIQUE INDEX account_must_have_one_default_address ON addresses (account_id) WHERE is_default;
COMMENT ON TABLE addresses IS 'Delivery addresses. An order keeps its own copy.';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);
COMMENT ON TABLE sessions IS 'One row per signed-in phone. Deleting the row revokes the session.';
COMMENT ON COLUMN sessions.previous_refresh_token_hash IS
  'Stays valid until its successor is used, so a lost refresh response does not end the session.';

CREATE TABLE push_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL
    CONSTRAINT platform_must_be_ios_or_android CHECK (platform IN ('ios', 'android')),
  created_at timestamptz NOT NULL DEFAULT now()
);
COMMENT ON TABLE push_tokens IS 'APNs and FCM device tokens, one per session.';

CREATE TABLE password_reset_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX password_reset_tokens_user_index ON password_reset_tokens (user_id);
COMMENT ON TABLE password_reset_tokens IS 'Hashes of unused reset and invitation links.';

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
COMMENT ON TABLE rate_limits IS 'Counters in the format of rate-limiter-flexible.';
