import {firstRow} from './query.js';

export const getBacklog = db =>
  firstRow(
    db,
    `SELECT COUNT(*) AS pendingSpots, MIN(submitted_at) AS oldestPendingAt,
       (SELECT COUNT(*) FROM reports WHERE status = 'open') AS openReports
     FROM spots WHERE status = 'pending'`,
  );

export const getTotals = db =>
  firstRow(
    db,
    `SELECT
       (SELECT COUNT(*) FROM spots WHERE status = 'approved') AS approvedSpots,
       (SELECT COUNT(*) FROM spots WHERE status = 'hidden') AS hiddenSpots,
       (SELECT COUNT(*) FROM users) AS users,
       (SELECT COUNT(*) FROM users WHERE banned = TRUE) AS bannedUsers,
       (SELECT COUNT(*) FROM entitlements WHERE source = 'reward') AS rewards`,
  );
