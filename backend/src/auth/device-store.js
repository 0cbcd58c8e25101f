import { hash, randomBytes, randomUUID } from "node:crypto";

const SECRET_BYTE_COUNT = 32;

// A token has 256 random bits, so an unkeyed hash is enough.
const hashToken = (token) => hash("sha256", token);

/** Creates a device for `userId`, and returns its { token, device: { id, key } }. */
export function createDevice({ database, clock }, userId) {
  const token = randomBytes(SECRET_BYTE_COUNT).toString("base64url");
  const device = { id: randomUUID(), key: randomBytes(SECRET_BYTE_COUNT).toString("hex") };
  database.run(
    `INSERT INTO devices (id, userId, key, tokenHash, createdAt, lastUsedAt)
     VALUES (@id, @userId, @key, @tokenHash, @now, @now)`,
    { ...device, userId, tokenHash: hashToken(token), now: clock.now() }
  );
  return { token, device };
}

export function findDeviceByToken({ database }, token) {
  return database.get(
    "SELECT id, userId, lastUsedAt FROM devices WHERE tokenHash = ?",
    hashToken(token)
  );
}

export function markDeviceUsed({ database, clock }, deviceId) {
  database.run("UPDATE devices SET lastUsedAt = ? WHERE id = ?", clock.now(), deviceId);
}

/** Revokes the token of `deviceId`. Its key stays, to verify the events that it had queued. */
export function revokeDeviceToken({ database, clock }, deviceId) {
  database.run(
    "UPDATE devices SET tokenHash = NULL, signedOutAt = ? WHERE id = ?",
    clock.now(),
    deviceId
  );
}

/** Deletes the devices of `userId`, with their keys, tokens and, by cascade, push tokens. */
export function eraseUserDevices({ database }, userId) {
  database.run("DELETE FROM devices WHERE userId = ?", userId);
}
