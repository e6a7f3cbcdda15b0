export const sync = `
  CREATE TABLE pendingSync (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    tableName TEXT NOT NULL,
    rowId TEXT NOT NULL,
    editedAt INTEGER,
    answerCount INTEGER NOT NULL DEFAULT 0,
    afterRestore INTEGER NOT NULL DEFAULT 0,
    refusal TEXT,
    serverRow TEXT,
    UNIQUE (tableName, rowId) ON CONFLICT REPLACE
  ) STRICT;
  CREATE INDEX pendingSyncByRefusal ON pendingSync (refusal, tableName);

  CREATE TRIGGER countQueuedAnswers AFTER INSERT ON pendingSync WHEN NEW.tableName = 'sheets'
  BEGIN
    UPDATE pendingSync
    SET answerCount = (
      SELECT iif(deletedAt IS NULL, json_array_length(answers), 0) FROM sheets WHERE id = NEW.rowId
    )
    WHERE id = NEW.id;
  END;

  CREATE TABLE syncState (
    cursor TEXT,
    epoch TEXT,
    lastSyncedAt INTEGER
  ) STRICT;
  INSERT INTO syncState DEFAULT VALUES;

  CREATE TABLE unseenRows (
    tableName TEXT NOT NULL,
    rowId TEXT NOT NULL,
    PRIMARY KEY (tableName, rowId)
  ) STRICT, WITHOUT ROWID;
`;
