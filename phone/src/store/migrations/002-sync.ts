export const sync = `
  CREATE TABLE pendingSync (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    tableName TEXT NOT NULL,
    rowId TEXT NOT NULL,
    editedAt INTEGER,
    refusal TEXT,
    UNIQUE (tableName, rowId) ON CONFLICT REPLACE
  ) STRICT;
`;
