import { createHash, randomBytes } from "node:crypto";

const hashKey = (key) => createHash("sha256").update(key).digest("hex");

/** Creates an inspector and returns { id, key }. Only the hash of `key` is stored. */
export function createInspector({ database, clock }, label) {
  const key = randomBytes(32).toString("hex");
  const { id } = database.get(
    "INSERT INTO inspectors (label, keyHash, createdAt) VALUES (?, ?, ?) RETURNING id",
    label,
    hashKey(key),
    clock.now()
  );
  return { id, key };
}

export function findActiveInspector({ database }, key) {
  const sql = "SELECT id FROM inspectors WHERE keyHash = ? AND revokedAt IS NULL";
  return database.get(sql, hashKey(key));
}

export function listInspectors({ database }) {
  return database.all("SELECT id, label, createdAt, revokedAt FROM inspectors ORDER BY id");
}

/** Returns false if no unrevoked inspector has `id`. */
export function revokeInspector({ database, clock }, id) {
  const sql = "UPDATE inspectors SET revokedAt = ? WHERE id = ? AND revokedAt IS NULL";
  return database.run(sql, clock.now(), id).changes === 1;
}
