-- Work outside the database that a transaction promised, kept until it is done.
CREATE TABLE IF NOT EXISTS cleanups (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  kind ENUM('photoFile', 'appleToken') NOT NULL,
  value TEXT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY by_age (created_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
