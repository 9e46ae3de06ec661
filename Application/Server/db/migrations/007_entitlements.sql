CREATE TABLE IF NOT EXISTS entitlements (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  source ENUM('reward', 'legacy') NOT NULL,
  spot_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  starts_at DATETIME(3) NOT NULL,
  ends_at DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY one_reward_per_spot (spot_id),
  KEY by_user (user_id, source, ends_at),
  KEY by_age (source, created_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (spot_id) REFERENCES spots (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
