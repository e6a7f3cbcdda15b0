/** Triggers that note a row's activity whenever the row comes, goes or changes in these columns. */
export function watch(
  table: string,
  columns: string[],
  activityOf: (row: string) => string,
): string {
  const note = (row: string): string =>
    `BEGIN INSERT INTO changedActivities VALUES (${activityOf(row)}) ON CONFLICT DO NOTHING; END;`;
  const differs = columns.map((column) => `NEW.${column} IS NOT OLD.${column}`).join(' OR ');
  return `
    CREATE TRIGGER ${table}Added AFTER INSERT ON ${table} ${note('NEW')}
    CREATE TRIGGER ${table}Changed AFTER UPDATE OF ${columns.join()} ON ${table}
    WHEN ${differs} ${note('NEW')}
    CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table} ${note('OLD')}
  `;
}

const noteActivitiesOfEntry = `
  BEGIN
    INSERT INTO changedActivities SELECT activityId FROM sheets WHERE enrollmentId = NEW.id
    ON CONFLICT DO NOTHING;
  END;
`;

export const tallies = `
  CREATE TABLE tallies (
    activityId TEXT NOT NULL,
    kind TEXT NOT NULL,
    heldAt INTEGER NOT NULL,
    pupilId TEXT NOT NULL,
    topicId TEXT,
    localDate TEXT,
    firstAt INTEGER,
    lastAt INTEGER,
    asked INTEGER NOT NULL,
    answered INTEGER NOT NULL,
    marked INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    present INTEGER NOT NULL,
    absent INTEGER NOT NULL,
    marks TEXT NOT NULL
  ) STRICT;
  CREATE INDEX talliesByActivity ON tallies (activityId);
  CREATE INDEX talliesByPupil ON tallies (
    pupilId, topicId, lastAt, heldAt, asked, answered, marked, correct, present, absent, marks
  );

  CREATE TABLE changedActivities (id TEXT PRIMARY KEY NOT NULL) STRICT, WITHOUT ROWID;
  INSERT INTO changedActivities SELECT id FROM sessions;

  ${watch('sessions', ['deletedAt'], (row) => `coalesce(${row}.firstSessionId, ${row}.id)`)}
  ${watch('assignments', ['questions'], (row) => `${row}.id`)}
  ${watch('assignmentItems', ['questions'], (row) => `${row}.assignmentId`)}
  ${watch('sheets', ['answers', 'deletedAt'], (row) => `${row}.activityId`)}
  ${watch('practiceSheets', ['answers', 'deletedAt'], (row) => `${row}.id`)}
  ${watch('attempts', ['answers'], (row) => `${row}.id`)}

  CREATE TRIGGER mergedEntryAdded AFTER INSERT ON enrollments
  WHEN NEW.mergedIntoId IS NOT NULL ${noteActivitiesOfEntry}
  CREATE TRIGGER mergeChanged AFTER UPDATE OF mergedIntoId ON enrollments
  WHEN NEW.mergedIntoId IS NOT OLD.mergedIntoId ${noteActivitiesOfEntry}
`;
