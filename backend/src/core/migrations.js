import fs from "node:fs";

const MIGRATIONS_URL = new URL("../../migrations/", import.meta.url);

/** Applies, in one transaction, each file in backend/migrations that `connection` has not had. */
export function applyMigrations(connection) {
  const fileNames = fs.readdirSync(MIGRATIONS_URL).filter((name) => name.endsWith(".sql"));
  connection.exec("CREATE TABLE IF NOT EXISTS migrations (fileName TEXT PRIMARY KEY) STRICT");

  function listPendingFileNames() {
    const appliedNames = connection.prepare("SELECT fileName FROM migrations").pluck().all();
    const unknownName = appliedNames.find((name) => !fileNames.includes(name));
    if (unknownName) {
      throw new Error(`The database has migration ${unknownName}, which is from a newer release`);
    }
    return fileNames.filter((name) => !appliedNames.includes(name)).sort();
  }

  // The list is read again under the write lock, because another process may have migrated first.
  const applyPendingFiles = connection.transaction(() => {
    for (const fileName of listPendingFileNames()) {
      connection.exec(fs.readFileSync(new URL(fileName, MIGRATIONS_URL), "utf8"));
      connection.prepare("INSERT INTO migrations (fileName) VALUES (?)").run(fileName);
    }
  });
  if (listPendingFileNames().length > 0) applyPendingFiles.immediate();
}
