CREATE TABLE IF NOT EXISTS moderation_log (
  id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
  moderator_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  action VARCHAR(30) NOT NULL,
  spot_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  note VARCHAR(500),
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (moderator_id) REFERENCES moderators (id),
  FOREIGN KEY (spot_id) REFERENCES spots (id) ON DELETE SET NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
