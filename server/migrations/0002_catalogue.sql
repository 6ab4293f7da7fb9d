-- Up Migration

CREATE TABLE fan_decks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CONSTRAINT fan_deck_name_must_be_unique UNIQUE,
  sort_order integer NOT NULL DEFAULT 0
);
COMMENT ON TABLE fan_decks IS 'Collections of shades, listed by sort_order and then name.';

CREATE TABLE shades (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  fan_deck_id uuid NOT NULL CONSTRAINT shade_must_belong_to_a_fan_deck REFERENCES fan_decks,
  code text NOT NULL,
  name text NOT NULL,
  hex text NOT NULL CONSTRAINT shade_hex_must_be_hash_rrggbb CHECK (hex ~ '^#[0-9A-Fa-f]{6}$'),
  CONSTRAINT shade_code_must_be_unique_in_fan_deck UNIQUE (fan_deck_id, code)
);
COMMENT ON TABLE shades IS 'Shades, listed in order of code within their fan deck.';

CREATE TABLE colorants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL CONSTRAINT colorant_code_must_be_unique UNIQUE,
  name text NOT NULL,
  price_per_ml numeric(10, 4) NOT NULL
    CONSTRAINT price_per_ml_must_not_be_negative CHECK (price_per_ml >= 0)
    CONSTRAINT price_per_ml_must_be_a_number CHECK (price_per_ml <> 'NaN'),
  hex text CONSTRAINT colorant_hex_must_be_hash_rrggbb CHECK (hex ~ '^#[0-9A-Fa-f]{6}$')
);
COMMENT ON TABLE colorants IS 'Colorants of the tinting machine, priced before tax.';
COMMENT ON COLUMN colorants.hex IS 'Optional colour of the drop icon on the Formula screen.';

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  category text NOT NULL,
  image_url text,
  tintable boolean NOT NULL DEFAULT false,
  base_name text,
  active boolean NOT NULL DEFAULT true,
  sort_order integer NOT NULL DEFAULT 0,
  coverage_sq_m_per_litre numeric(8, 2)
    CONSTRAINT coverage_must_be_positive CHECK (coverage_sq_m_per_litre > 0)
    CONSTRAINT coverage_must_be_a_number CHECK (coverage_sq_m_per_litre <> 'NaN')
);
CREATE UNIQUE INDEX product_name_and_base_must_be_unique ON products (name, coalesce(base_name, ''));
COMMENT ON TABLE products IS 'Products. A range with several bases has one row per base.';
COMMENT ON COLUMN products.image_url IS 'An https URL, or a path under the API''s public URL.';
COMMENT ON COLUMN products.tintable IS 'Formula lines are offered only while this is true.';
COMMENT ON COLUMN products.active IS 'False hides it and marks its cart lines as unavailable.';
COMMENT ON COLUMN products.sort_order IS 'Products are listed by this, lowest first, then by name.';
COMMENT ON COLUMN products.coverage_sq_m_per_litre IS 'Square metres per litre for one coat.';

CREATE TABLE pack_sizes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  volume_ml integer NOT NULL CONSTRAINT volume_ml_must_be_positive CHECK (volume_ml > 0),
  base_price numeric(12, 2) NOT NULL
    CONSTRAINT base_price_must_not_be_negative CHECK (base_price >= 0)
    CONSTRAINT base_price_must_be_a_number CHECK (base_price <> 'NaN'),
  tax_rate numeric(10, 4) NOT NULL
    CONSTRAINT tax_rate_must_be_a_fraction_below_1 CHECK (tax_rate >= 0 AND tax_rate < 1),
  active boolean NOT NULL DEFAULT true,
  CONSTRAINT pack_volume_must_be_unique_in_product UNIQUE (product_id, volume_ml)
);
COMMENT ON TABLE pack_sizes IS 'The packs that a product is sold in.';
COMMENT ON COLUMN pack_sizes.base_price IS 'Price of one untinted pack, before tax.';
COMMENT ON COLUMN pack_sizes.tax_rate IS 'A fraction: 18% is 0.18.';

CREATE TABLE formula_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shade_id uuid NOT NULL REFERENCES shades ON DELETE CASCADE,
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  -- No cascade: a formula without one of its colorants would mix a different colour.
  colorant_id uuid NOT NULL CONSTRAINT colorant_in_a_formula_must_exist REFERENCES colorants,
  ml_per_litre numeric(8, 4) NOT NULL
    CONSTRAINT ml_per_litre_must_be_positive CHECK (ml_per_litre > 0)
    CONSTRAINT ml_per_litre_must_be_a_number CHECK (ml_per_litre <> 'NaN'),
  CONSTRAINT colorant_must_be_unique_in_formula UNIQUE (shade_id, product_id, colorant_id)
);
CREATE INDEX formula_lines_product_index ON formula_lines (product_id);
COMMENT ON TABLE formula_lines IS 'The rows of one shade and one product make one formula.';

CREATE VIEW tintable_products AS
SELECT id
FROM products
WHERE tintable AND active
  AND EXISTS (SELECT FROM pack_sizes WHERE product_id = products.id AND pack_sizes.active);
COMMENT ON VIEW tintable_products IS 'Products whose formulas dealers can order.';

-- A counter row would stay locked for the length of an import, and block other catalogue edits.
CREATE TABLE catalogue_changes (changed_at timestamptz NOT NULL DEFAULT now());
COMMENT ON TABLE catalogue_changes IS
  'One row per statement that changed the catalogue. The row count is the catalogue''s revision.';

CREATE FUNCTION record_catalogue_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO catalogue_changes DEFAULT VALUES;
  RETURN NULL;
END $$;

CREATE TRIGGER record_catalogue_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON fan_decks
EXECUTE FUNCTION record_catalogue_change();
CREATE TRIGGER record_catalogue_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON shades
EXECUTE FUNCTION record_catalogue_change();
CREATE TRIGGER record_catalogue_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON products
EXECUTE FUNCTION record_catalogue_change();
CREATE TRIGGER record_catalogue_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON pack_sizes
EXECUTE FUNCTION record_catalogue_change();
CREATE TRIGGER record_catalogue_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON formula_lines
EXECUTE FUNCTION record_catalogue_change();

CREATE TABLE catalogue_etags (list_key text PRIMARY KEY, revision bigint NOT NULL, etag text NOT NULL);
COMMENT ON TABLE catalogue_etags IS
  'Written by the server: the ETag of a list of decks or shades, valid at that revision only.';

CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT regexp_replace(lower(normalize(value, NFKD)), '[\s\u0300-\u036f\u2010-\u2015-]', '', 'g')
$$;
COMMENT ON FUNCTION normalize_search_text IS 'Removes case, accents, spaces and hyphens.';
