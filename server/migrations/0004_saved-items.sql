-- Up Migration

CREATE TABLE saved_formulas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  shade_id uuid REFERENCES shades ON DELETE SET NULL,
  product_id uuid REFERENCES products ON DELETE SET NULL,
  pack_size_id uuid REFERENCES pack_sizes ON DELETE SET NULL,
  label text,
  recipe_snapshot jsonb,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX saved_formulas_account_index ON saved_formulas (account_id, created_at, id);
CREATE INDEX saved_formulas_shade_index ON saved_formulas (shade_id);
CREATE UNIQUE INDEX saved_formula_must_be_unique ON saved_formulas (
  account_id, shade_id, pack_size_id, coalesce(label, ''), md5(recipe_snapshot ->> 'lines')
);
COMMENT ON TABLE saved_formulas IS 'Dealers'' saved formulas. They outlive the catalogue rows.';
COMMENT ON COLUMN saved_formulas.label IS 'The dealer''s customer or job.';
COMMENT ON COLUMN saved_formulas.recipe_snapshot IS
  '{ shadeCode, shadeName, shadeHex, productName, baseName, volumeMl, lines } as saved.';

CREATE TABLE saved_schemes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL
    CONSTRAINT scheme_name_must_be_1_to_40_characters CHECK (length(trim(name)) BETWEEN 1 AND 40),
  room_template text NOT NULL,
  zone_shades jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX saved_schemes_account_index ON saved_schemes (account_id, created_at, id);
COMMENT ON TABLE saved_schemes IS 'Dealers'' saved room schemes.';
COMMENT ON COLUMN saved_schemes.zone_shades IS
  'Maps walls, trim and ceiling to shade ids. An id stays after its shade is deleted.';
