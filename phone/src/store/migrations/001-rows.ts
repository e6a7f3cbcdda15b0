const SYNCED =
  'id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL DEFAULT 0, deletedAt INTEGER';

export const rows = `
  CREATE TABLE schools (
    ${SYNCED},
    name TEXT NOT NULL,
    board TEXT NOT NULL,
    country TEXT NOT NULL
  ) STRICT;

  CREATE TABLE users (
    ${SYNCED},
    name TEXT NOT NULL,
    language TEXT NOT NULL,
    grade INTEGER,
    board TEXT,
    secondResponse INTEGER NOT NULL,
    showIdk INTEGER NOT NULL,
    role TEXT NOT NULL,
    schoolId TEXT,
    pro INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE parentLinks (
    ${SYNCED},
    parentId TEXT NOT NULL,
    studentId TEXT NOT NULL
  ) STRICT;

  CREATE TABLE curriculumEntries (
    ${SYNCED},
    schoolId TEXT NOT NULL,
    path TEXT NOT NULL,
    added INTEGER NOT NULL,
    name TEXT,
    hidden INTEGER NOT NULL,
    childKeys TEXT NOT NULL
  ) STRICT;

  CREATE TABLE questionReports (
    ${SYNCED},
    reporterId TEXT NOT NULL,
    bankId TEXT NOT NULL,
    reason TEXT NOT NULL,
    note TEXT
  ) STRICT;

  CREATE TABLE kits (
    ${SYNCED},
    clickers TEXT NOT NULL
  ) STRICT;

  CREATE TABLE classes (
    ${SYNCED},
    name TEXT NOT NULL,
    grade INTEGER NOT NULL,
    subject TEXT NOT NULL,
    board TEXT NOT NULL,
    schoolId TEXT NOT NULL,
    teacherId TEXT NOT NULL,
    joinCode TEXT,
    archivedAt INTEGER
  ) STRICT;

  CREATE TABLE enrollments (
    ${SYNCED},
    rosterName TEXT NOT NULL,
    rollNumber INTEGER,
    classId TEXT NOT NULL,
    studentId TEXT,
    mergedIntoId TEXT,
    clickerId TEXT
  ) STRICT;
  CREATE INDEX enrollmentsByClass ON enrollments (classId);

  CREATE TABLE folders (
    ${SYNCED},
    ownerId TEXT NOT NULL,
    name TEXT NOT NULL
  ) STRICT;

  CREATE TABLE questions (
    ${SYNCED},
    ownerId TEXT NOT NULL,
    stem TEXT NOT NULL,
    options TEXT NOT NULL,
    correctIndex INTEGER NOT NULL,
    topicId TEXT,
    bankId TEXT,
    language TEXT,
    difficulty TEXT,
    figure TEXT,
    solution TEXT NOT NULL,
    mistakes TEXT NOT NULL,
    flashcard TEXT,
    chapterName TEXT,
    topicName TEXT,
    pictureId TEXT,
    youtubeId TEXT
  ) STRICT;

  CREATE TABLE quizzes (
    ${SYNCED},
    ownerId TEXT NOT NULL,
    title TEXT NOT NULL,
    language TEXT NOT NULL,
    exam TEXT,
    questionIds TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE placements (
    ${SYNCED},
    ownerId TEXT NOT NULL,
    folderId TEXT,
    position INTEGER
  ) STRICT;

  CREATE TABLE sessions (
    ${SYNCED},
    classId TEXT NOT NULL,
    teacherId TEXT NOT NULL,
    quizId TEXT,
    title TEXT NOT NULL,
    secondResponse INTEGER NOT NULL,
    showIdk INTEGER NOT NULL,
    exam TEXT,
    firstSessionId TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    questions TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sessionsByClass ON sessions (classId, startedAt);
  CREATE INDEX sessionsByFirstSession ON sessions (firstSessionId) WHERE firstSessionId IS NOT NULL;

  CREATE TABLE sheets (
    ${SYNCED},
    activityId TEXT NOT NULL,
    classId TEXT NOT NULL,
    enrollmentId TEXT NOT NULL,
    absent INTEGER NOT NULL,
    submittedAt INTEGER NOT NULL,
    answers TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sheetsByActivity ON sheets (activityId);
  CREATE INDEX sheetsByEnrollment ON sheets (enrollmentId);
`;
