CREATE TABLE IF NOT EXISTS photos (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  spot_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  position INT UNSIGNED NOT NULL,
  -- Names the files. A spot copied from a rejected one shares them.
  blob_key CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  p_hash CHAR(16) NOT NULL,
  captured_in_app BOOLEAN NOT NULL,
  captured_at DATETIME(3) NOT NULL,
  width SMALLINT UNSIGNED NOT NULL,
  height SMALLINT UNSIGNED NOT NULL,
  KEY by_spot (spot_id, position),
  KEY by_blob (blob_key),
  FOREIGN KEY (spot_id) REFERENCES spots (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
