import {pageOf, write} from './query.js';

export const logAction = (db, moderator, action, {spotId, userId, note}) =>
  write(
    db,
    `INSERT INTO moderation_log (moderator_id, action, spot_id, user_id, note, created_at)
     VALUES (?)`,
    [[moderator.id, action, spotId, userId, note, new Date()]],
  );

/** A note may describe its subject, so it goes with the account. Who acted, and when, stays. */
export const eraseNotesOnUser = (db, userId) =>
  write(db, 'UPDATE moderation_log SET note = NULL WHERE user_id = ?', [userId]);

export const pageOfLog = (db, {spotId, userId, page}) =>
  pageOf(db, {
    columns: `moderation_log.id, action, note, moderation_log.created_at AS createdAt,
      moderators.username AS moderatorName, spot_id AS spotId, spots.address_text AS spotAddress,
      user_id AS userId, users.display_name AS userName`,
    table: 'moderation_log',
    joins: `JOIN moderators ON moderators.id = moderator_id
      LEFT JOIN spots ON spots.id = spot_id LEFT JOIN users ON users.id = user_id`,
    filters: {'spot_id = ?': spotId, 'user_id = ?': userId},
    order: 'moderation_log.id DESC',
    page,
  });
