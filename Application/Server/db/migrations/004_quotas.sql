CREATE TABLE IF NOT EXISTS quotas (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  month CHAR(7) NOT NULL,
  used TINYINT UNSIGNED NOT NULL,
  device_id VARCHAR(100),
  PRIMARY KEY (user_id, month),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
