const SYNCED =
  'id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL DEFAULT 0, deletedAt INTEGER';
const PART = 'assignmentId TEXT NOT NULL, classId TEXT NOT NULL, enrollmentId TEXT NOT NULL';
const COURSE = 'board TEXT NOT NULL, grade INTEGER NOT NULL, subject TEXT NOT NULL';

export const homework = `
  ALTER TABLE enrollments ADD COLUMN joinedAt INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE assignments (
    ${SYNCED},
    classId TEXT NOT NULL,
    teacherId TEXT NOT NULL,
    quizId TEXT,
    title TEXT NOT NULL,
    durationMin INTEGER,
    marks INTEGER,
    personalised INTEGER NOT NULL,
    assignedAt INTEGER NOT NULL,
    dueAt INTEGER NOT NULL,
    withdrawnAt INTEGER,
    questions TEXT NOT NULL
  ) STRICT;
  CREATE INDEX assignmentsByClass ON assignments (classId, dueAt);

  CREATE TABLE assignmentItems (${SYNCED}, ${PART}, questions TEXT NOT NULL) STRICT;
  CREATE INDEX itemsByAssignment ON assignmentItems (assignmentId);

  CREATE TABLE assignmentStarts (${SYNCED}, ${PART}, startedAt INTEGER NOT NULL) STRICT;
  CREATE INDEX startsByAssignment ON assignmentStarts (assignmentId, enrollmentId);

  DROP INDEX sheetsByActivity;
  CREATE INDEX sheetsByActivity ON sheets (activityId, enrollmentId);
  DROP INDEX sheetsByEnrollment;
  CREATE INDEX sheetsByEnrollment ON sheets (enrollmentId, submittedAt);

  CREATE TABLE practiceSheets (
    ${SYNCED},
    ${COURSE},
    studentId TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    submittedAt INTEGER NOT NULL,
    bankIds TEXT NOT NULL,
    missed TEXT NOT NULL,
    answers TEXT NOT NULL
  ) STRICT;
  CREATE INDEX practiceByStudent ON practiceSheets (studentId, submittedAt, kind, board, grade);

  CREATE TABLE flashcards (
    ${SYNCED},
    studentId TEXT NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    reviewedAt INTEGER NOT NULL,
    dueAt INTEGER NOT NULL,
    front TEXT NOT NULL,
    back TEXT NOT NULL
  ) STRICT;

  CREATE TABLE certificates (
    ${SYNCED},
    ${COURSE},
    studentId TEXT NOT NULL,
    subjectName TEXT NOT NULL,
    issuedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE attempts (
    id TEXT PRIMARY KEY NOT NULL,
    purpose TEXT NOT NULL,
    title TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    durationMin INTEGER,
    answers TEXT NOT NULL,
    questions TEXT NOT NULL
  ) STRICT;

  CREATE TRIGGER submissionBeatsDraft AFTER INSERT ON sheets
  BEGIN DELETE FROM attempts WHERE id = NEW.id; END;

  CREATE TABLE lastDrawn (id TEXT PRIMARY KEY NOT NULL, at INTEGER NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE inbox (
    id TEXT PRIMARY KEY NOT NULL,
    listed INTEGER NOT NULL,
    alerted INTEGER NOT NULL DEFAULT 0,
    opened INTEGER NOT NULL DEFAULT 0,
    notification TEXT NOT NULL
  ) STRICT;

  CREATE TRIGGER picturesOfNewAssignment AFTER INSERT ON assignments
  BEGIN
    INSERT INTO pictureUses
    SELECT DISTINCT NEW.id, value ->> 'pictureId', NEW.teacherId FROM json_each(NEW.questions)
    WHERE value ->> 'pictureId' IS NOT NULL;
  END;
  CREATE TRIGGER picturesOfRemovedAssignment AFTER DELETE ON assignments
  BEGIN DELETE FROM pictureUses WHERE rowId = OLD.id; END;
  CREATE TRIGGER picturesOfPushedAssignment AFTER DELETE ON pendingSync
  WHEN OLD.tableName = 'assignments'
  BEGIN
    UPDATE pictures SET onServer = 'unknown'
    WHERE onServer = 'yes' AND id IN (SELECT pictureId FROM pictureUses WHERE rowId = OLD.rowId);
  END;
`;
