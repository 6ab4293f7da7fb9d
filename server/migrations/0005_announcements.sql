-- Up Migration

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL
    CONSTRAINT type_must_be_announcement_promotion_or_product
    CHECK (type IN ('announcement', 'promotion', 'product')),
  title text NOT NULL,
  body text NOT NULL,
  image_url text,
  published_at timestamptz CONSTRAINT published_at_must_be_finite CHECK (isfinite(published_at)),
  pushed_at timestamptz
);
CREATE INDEX announcements_published_index ON announcements (published_at, id);
COMMENT ON TABLE announcements IS 'The Updates feed.';
COMMENT ON COLUMN announcements.body IS 'Plain text. A blank line separates paragraphs.';
COMMENT ON COLUMN announcements.published_at IS 'Shown and pushed at this time. Null is a draft.';
COMMENT ON COLUMN announcements.pushed_at IS 'Set by the server, so an edit does not push again.';

CREATE TABLE announcement_reads (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
  read_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, announcement_id)
);
COMMENT ON TABLE announcement_reads IS 'Which account has opened which announcement.';
