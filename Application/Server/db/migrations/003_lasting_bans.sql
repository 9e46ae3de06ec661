-- All that remains of an account that was deleted while banned: a keyed hash of its provider id.
CREATE TABLE IF NOT EXISTS lasting_bans (
  identity_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
