CREATE TABLE audit_log (
  id INTEGER PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  operator TEXT NOT NULL,
  action TEXT NOT NULL,
  detailsJson TEXT NOT NULL
) STRICT;
