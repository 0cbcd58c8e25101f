/** Which modes and validators accept payment. Nothing is cached, so a change applies at once. */

const findModeRow = (database, mode) => database.get("SELECT * FROM modes WHERE mode = ?", mode);
const findDisabledRow = (database, code) =>
  database.get("SELECT wasEverEnabled FROM disabled_validators WHERE code = ?", code);

export function isModeEnabled(database, mode) {
  return findModeRow(database, mode)?.isEnabled === 1;
}

export function isValidatorEnabled(database, { code, mode }) {
  return isModeEnabled(database, mode) && !findDisabledRow(database, code);
}

export function wasEverEnabled(database, { code, mode }) {
  return (findDisabledRow(database, code) ?? findModeRow(database, mode))?.wasEverEnabled === 1;
}

/** Returns { enabledModes, disabledCodes }, as the catalogue's manifest carries them. */
export function readAvailability(database) {
  const modeRows = database.all("SELECT mode FROM modes WHERE isEnabled ORDER BY mode");
  const codeRows = database.all("SELECT code FROM disabled_validators ORDER BY code");
  return {
    enabledModes: modeRows.map((row) => row.mode),
    disabledCodes: codeRows.map((row) => row.code)
  };
}

export function setModeEnabled(database, mode, isEnabled) {
  database.run(
    `INSERT INTO modes (mode, isEnabled, wasEverEnabled) VALUES (:mode, :flag, :flag)
     ON CONFLICT (mode) DO UPDATE SET isEnabled = :flag, wasEverEnabled = max(wasEverEnabled, :flag)`,
    { mode, flag: Number(isEnabled) }
  );
}

export function setValidatorEnabled(database, validator, isEnabled) {
  if (isEnabled) {
    database.run("DELETE FROM disabled_validators WHERE code = ?", validator.code);
    return;
  }
  database.run(
    "INSERT INTO disabled_validators (code, wasEverEnabled) VALUES (?, ?) ON CONFLICT DO NOTHING",
    validator.code,
    Number(wasEverEnabled(database, validator))
  );
}
