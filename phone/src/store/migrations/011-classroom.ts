const SYNCED =
  'id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL DEFAULT 0, deletedAt INTEGER';

const forgetUse = 'DELETE FROM pictureUses WHERE rowId = OLD.id;';
const recordUse =
  'INSERT INTO pictureUses SELECT NEW.id, NEW.pictureId, NEW.id WHERE NEW.pictureId IS NOT NULL;';

const recordUseOnBoard = `
  INSERT INTO pictureUses
  SELECT NEW.id, NEW.shape ->> 'pictureId', NEW.ownerId WHERE NEW.shape ->> 'pictureId' IS NOT NULL;
`;

export const classroom = `
  CREATE TABLE notes (${SYNCED}, ownerId TEXT NOT NULL, title TEXT NOT NULL, shareCode TEXT) STRICT;

  CREATE TABLE noteShapes (
    ${SYNCED},
    ownerId TEXT NOT NULL,
    noteId TEXT NOT NULL,
    drawnAt INTEGER NOT NULL,
    shape TEXT
  ) STRICT;
  CREATE INDEX noteShapesByNote ON noteShapes (noteId, drawnAt);
  CREATE INDEX noteTexts ON noteShapes (noteId) WHERE shape ->> 'kind' = 'text';

  CREATE TABLE activityImages (${SYNCED}, builtIn TEXT NOT NULL, pictureId TEXT) STRICT;

  CREATE TRIGGER pictureOfNewImage AFTER INSERT ON activityImages BEGIN ${recordUse} END;
  CREATE TRIGGER pictureOfChangedImage AFTER UPDATE OF pictureId ON activityImages
  BEGIN ${forgetUse} ${recordUse} END;
  CREATE TRIGGER pictureOfRemovedImage AFTER DELETE ON activityImages BEGIN ${forgetUse} END;

  CREATE TRIGGER pictureOfNewShape AFTER INSERT ON noteShapes BEGIN ${recordUseOnBoard} END;
  CREATE TRIGGER pictureOfChangedShape AFTER UPDATE OF shape ON noteShapes
  BEGIN ${forgetUse} ${recordUseOnBoard} END;
  CREATE TRIGGER pictureOfRemovedShape AFTER DELETE ON noteShapes BEGIN ${forgetUse} END;

  CREATE TRIGGER pictureOfPushedImageOrShape AFTER DELETE ON pendingSync
  WHEN OLD.tableName IN ('activityImages', 'noteShapes')
  BEGIN
    UPDATE pictures SET onServer = 'unknown'
    WHERE onServer = 'yes' AND id IN (SELECT pictureId FROM pictureUses WHERE rowId = OLD.rowId);
  END;

  CREATE TABLE classKits (
    id TEXT PRIMARY KEY NOT NULL,
    pickedIds TEXT NOT NULL,
    scores TEXT NOT NULL,
    record INTEGER
  ) STRICT;
`;
