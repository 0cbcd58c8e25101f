import { randomUUID } from "node:crypto";

import { NOTIFICATION_SETTINGS } from "@kavli/rules/profile";
import { formatIsoTimestamp } from "@kavli/rules/time";

const SELECT_USER_SQL = `SELECT users.*, reason AS profileReason
  FROM users LEFT JOIN profile_rejections ON profile_rejections.userId = users.id`;
const DEFAULT_NOTIFICATIONS = Object.fromEntries(NOTIFICATION_SETTINGS.map((name) => [name, true]));

/** Returns the API form of a row of `users`. */
export function serializeUser(user) {
  return {
    id: user.id,
    phone: user.phone,
    firstName: user.firstName,
    lastName: user.lastName,
    nationalId: user.nationalId,
    email: user.email,
    profile: user.profile,
    profileStatus: user.profileStatus,
    profileReason: user.profileReason ?? null,
    language: user.language,
    notifications: { ...DEFAULT_NOTIFICATIONS, ...JSON.parse(user.notificationsJson) },
    createdAt: formatIsoTimestamp(user.createdAt)
  };
}

export function findUser({ database }, userId) {
  return database.get(`${SELECT_USER_SQL} WHERE id = ?`, userId);
}

/** `phone` is in E.164 form. Only its last four digits are indexed. */
export function findUserByPhone({ database }, phone) {
  return database.get(
    `${SELECT_USER_SQL} WHERE substr(phone, -4) = substr(@phone, -4) AND phone = @phone`,
    { phone }
  );
}

export function insertUser({ database, clock }, { phone, language }) {
  return database.get(
    "INSERT INTO users (id, phone, language, createdAt) VALUES (?, ?, ?, ?) RETURNING *",
    randomUUID(),
    phone,
    language,
    clock.now()
  );
}

/** Writes the personal details and the verification state of `user`. */
export function updateUserProfile({ database }, user) {
  database.run(
    `UPDATE users SET firstName = @firstName, lastName = @lastName, nationalId = @nationalId,
       email = @email, profile = @profile, profileStatus = @profileStatus,
       profileRequestId = @profileRequestId, profileRequestedAt = @profileRequestedAt
     WHERE id = @id`,
    user
  );
}

/** Changes only the settings that are given. */
export function updateUserSettings({ database }, userId, { language = null, notifications = {} }) {
  database.run(
    `UPDATE users
     SET language = coalesce(?, language), notificationsJson = json_patch(notificationsJson, ?)
     WHERE id = ?`,
    language,
    JSON.stringify(notifications),
    userId
  );
}

/** Clears every personal column of `userId`. The row stays, because money rows refer to it. */
export function anonymizeUser({ database, clock }, userId) {
  database.run(
    `UPDATE users SET phone = NULL, firstName = NULL, lastName = NULL, nationalId = NULL,
       email = NULL, profile = 'regular', profileStatus = 'none', profileRequestId = NULL,
       profileRequestedAt = NULL, language = 'en', notificationsJson = '{}', deletedAt = ?
     WHERE id = ?`,
    clock.now(),
    userId
  );
}
