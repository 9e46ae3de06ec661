CREATE TABLE IF NOT EXISTS users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  provider ENUM('apple', 'wechat') NOT NULL,
  -- Binary, because providers' ids can differ by case alone.
  subject VARCHAR(255) COLLATE utf8mb4_bin NOT NULL,
  union_id VARCHAR(255) COLLATE utf8mb4_bin,
  refresh_token TEXT,
  display_name VARCHAR(100) NOT NULL,
  avatar_url VARCHAR(1000),
  banned BOOLEAN NOT NULL DEFAULT FALSE,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY by_identity (provider, subject),
  KEY by_age (created_at),
  KEY by_ban (banned, created_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
