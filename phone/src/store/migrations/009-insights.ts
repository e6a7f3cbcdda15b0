import { watch } from './008-tallies';

const SYNCED =
  'id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL DEFAULT 0, deletedAt INTEGER';

export const insights = `
  CREATE TABLE corrections (
    ${SYNCED},
    classId TEXT NOT NULL,
    activityId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    correctIndex INTEGER
  ) STRICT;
  CREATE INDEX correctionsByActivity ON corrections (activityId);

  CREATE TABLE classTallies (
    ${SYNCED},
    classId TEXT NOT NULL,
    kind TEXT NOT NULL,
    heldAt INTEGER NOT NULL,
    topics TEXT NOT NULL
  ) STRICT;

  CREATE TABLE syncTimes (${SYNCED}, syncedAt INTEGER NOT NULL) STRICT;

  CREATE TABLE topicNames (id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL) STRICT, WITHOUT ROWID;

  ${watch('corrections', ['correctIndex', 'deletedAt'], (row) => `${row}.activityId`)}
  ${watch('classTallies', ['topics'], (row) => `${row}.id`)}
`;
