-- Up Migration

CREATE INDEX orders_open_index ON orders (created_at)
WHERE status IN ('Submitted', 'Confirmed', 'Dispatched');

CREATE VIEW open_orders AS
SELECT number AS order_number, status, orders.created_at, customer_code, firm_name, contact_name,
  phone,
  concat_ws(
    ', ', address_snapshot ->> 'lines', address_snapshot ->> 'city', address_snapshot ->> 'postcode'
  ) AS delivery_address,
  note, total
FROM orders JOIN accounts ON accounts.id = account_id
WHERE status IN ('Submitted', 'Confirmed', 'Dispatched')
ORDER BY orders.created_at;
COMMENT ON VIEW open_orders IS 'Orders that are neither Delivered nor Cancelled, oldest first.';
COMMENT ON COLUMN open_orders.note IS 'The dealer''s note at checkout.';

CREATE VIEW tint_sheets AS
SELECT number AS order_number, position + 1 AS line_number, product_name, base_name, volume_ml,
  quantity, shade_code, shade_name,
  colorant ->> 'colorantCode' AS colorant_code,
  colorant ->> 'colorantName' AS colorant_name,
  (colorant ->> 'mlPerPack')::numeric AS ml_per_pack,
  (colorant ->> 'mlPerPack')::numeric * quantity AS ml_for_all_packs
FROM orders
JOIN order_lines ON order_id = orders.id
LEFT JOIN jsonb_array_elements(formula_snapshot) AS colorant ON true
ORDER BY number, position, ml_per_pack DESC, colorant_code;
COMMENT ON VIEW tint_sheets IS
  'What to pick and tint, as it was ordered: a row per colorant or untinted line. Filter by order_number.';

CREATE VIEW pending_redemptions AS
SELECT redemptions.id AS redemption_id, status, redemptions.created_at, gift_name, quantity,
  points_spent, customer_code, firm_name, contact_name, phone,
  lines || ', ' || city || ', ' || postcode AS default_address
FROM redemptions
JOIN accounts ON accounts.id = redemptions.account_id
LEFT JOIN addresses ON addresses.account_id = accounts.id AND is_default
WHERE status IN ('Requested', 'Approved')
ORDER BY redemptions.created_at;
COMMENT ON VIEW pending_redemptions IS
  'Redemptions that are neither Dispatched nor Rejected, oldest first.';

CREATE VIEW deletion_requests AS
SELECT customer_code, deletion_requested_at, firm_name, contact_name, phone, email, points_balance,
  (
    SELECT count(*)::integer FROM open_orders WHERE customer_code = accounts.customer_code
  ) AS open_order_count,
  (
    SELECT count(*)::integer FROM pending_redemptions WHERE customer_code = accounts.customer_code
  ) AS pending_redemption_count
FROM accounts
WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL
ORDER BY deletion_requested_at;
COMMENT ON VIEW deletion_requests IS
  'Accounts that wait for erase_account(), oldest first. Both counts must be 0 before it runs.';

CREATE VIEW account_logins AS
SELECT customer_code, firm_name, users.email AS login_email, active,
  password_hash IS NOT NULL AS has_password
FROM accounts JOIN users ON users.id = auth_uid
ORDER BY customer_code;
COMMENT ON VIEW account_logins IS 'The e-mail that each account signs in with.';
COMMENT ON COLUMN account_logins.has_password IS 'False until the dealer accepts the invitation.';

CREATE VIEW catalogue_gaps AS
SELECT 'Shade has no formula' AS gap, fan_decks.name AS deck, code AS shade_code, shades.name,
  NULL AS base_name
FROM shades JOIN fan_decks ON fan_decks.id = fan_deck_id
WHERE NOT EXISTS (
  SELECT FROM formula_lines JOIN tintable_products ON tintable_products.id = product_id
  WHERE shade_id = shades.id
)
UNION ALL
SELECT 'Product has no pack size', NULL, NULL, name, base_name
FROM products
WHERE active AND NOT EXISTS (SELECT FROM pack_sizes WHERE product_id = products.id AND pack_sizes.active)
UNION ALL
SELECT 'Product has formulas but is not tintable', NULL, NULL, name, base_name
FROM products
WHERE active AND NOT tintable AND EXISTS (SELECT FROM formula_lines WHERE product_id = products.id)
ORDER BY gap, deck, shade_code, name, base_name;
COMMENT ON VIEW catalogue_gaps IS
  'Shades and active products that dealers cannot order. Only formulas and packs on sale count.';

COMMENT ON TABLE schema_migrations IS 'The migrations that npm run migrate has applied.';
COMMENT ON COLUMN company_settings.currency IS 'ISO 4217 code. Changing it converts no price.';
COMMENT ON COLUMN company_settings.locale IS 'Decides how the app writes amounts, for example en-IN.';
COMMENT ON COLUMN products.base_name IS 'For example Deep base. Null if the product has no base.';
COMMENT ON COLUMN pack_sizes.active IS 'False hides it and marks its cart lines as unavailable.';
COMMENT ON COLUMN formula_lines.ml_per_litre IS 'Millilitres of the colorant for one litre of base.';
COMMENT ON COLUMN gifts.stock IS 'Units that can still be redeemed. Pending redemptions are already deducted.';
