const forgetUses = 'DELETE FROM pictureUses WHERE rowId = OLD.id;';

const recordUseByQuestion = `
  INSERT INTO pictureUses
  SELECT NEW.id, NEW.pictureId, NEW.ownerId
  WHERE NEW.pictureId IS NOT NULL AND NEW.deletedAt IS NULL;
`;

const recordUsesBySession = `
  INSERT INTO pictureUses
  SELECT DISTINCT NEW.id, value ->> 'pictureId', NEW.teacherId FROM json_each(NEW.questions)
  WHERE value ->> 'pictureId' IS NOT NULL AND NEW.deletedAt IS NULL;
`;

export const pictures = `
  CREATE TABLE pictures (
    id TEXT PRIMARY KEY NOT NULL,
    onServer TEXT NOT NULL,
    refusedAt INTEGER,
    unusedSince INTEGER
  ) STRICT;

  CREATE TABLE pictureBytes (
    id TEXT PRIMARY KEY NOT NULL,
    base64 TEXT NOT NULL
  ) STRICT;

  CREATE TABLE pictureUses (
    rowId TEXT NOT NULL,
    pictureId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    PRIMARY KEY (rowId, pictureId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX pictureUsesByPicture ON pictureUses (pictureId);

  CREATE TRIGGER picturesOfNewQuestion AFTER INSERT ON questions
  BEGIN ${recordUseByQuestion} END;
  CREATE TRIGGER picturesOfChangedQuestion AFTER UPDATE OF pictureId, deletedAt ON questions
  BEGIN ${forgetUses} ${recordUseByQuestion} END;
  CREATE TRIGGER picturesOfRemovedQuestion AFTER DELETE ON questions
  BEGIN ${forgetUses} END;

  CREATE TRIGGER picturesOfNewSession AFTER INSERT ON sessions
  BEGIN ${recordUsesBySession} END;
  CREATE TRIGGER picturesOfChangedSession AFTER UPDATE OF questions, deletedAt ON sessions
  BEGIN ${forgetUses} ${recordUsesBySession} END;
  CREATE TRIGGER picturesOfRemovedSession AFTER DELETE ON sessions
  BEGIN ${forgetUses} END;

  CREATE TRIGGER picturesOfPushedRow AFTER DELETE ON pendingSync
  WHEN OLD.tableName IN ('questions', 'sessions')
  BEGIN
    UPDATE pictures SET onServer = 'unknown'
    WHERE onServer = 'yes' AND id IN (SELECT pictureId FROM pictureUses WHERE rowId = OLD.rowId);
  END;
`;
