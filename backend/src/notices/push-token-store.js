/**
 * Makes `token` the only push token of `deviceId`, and takes it from any other device. Pushes that
 * were queued for its previous owner are deleted by cascade.
 */
export function savePushToken({ database }, { deviceId, token }) {
  database.transaction(() => {
    const existingRow = database.get("SELECT deviceId FROM push_tokens WHERE token = ?", token);
    if (existingRow?.deviceId === deviceId) return;
    database.run("DELETE FROM push_tokens WHERE token = ? OR deviceId = ?", token, deviceId);
    database.run("INSERT INTO push_tokens (token, deviceId) VALUES (?, ?)", token, deviceId);
  });
}

export function deleteDevicePushToken({ database }, deviceId) {
  database.run("DELETE FROM push_tokens WHERE deviceId = ?", deviceId);
}

export function deletePushToken({ database }, pushTokenId) {
  database.run("DELETE FROM push_tokens WHERE id = ?", pushTokenId);
}
