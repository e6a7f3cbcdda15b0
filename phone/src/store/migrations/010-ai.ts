const SYNCED =
  'id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL DEFAULT 0, deletedAt INTEGER';

export const ai = `
  CREATE TABLE lessonPlans (
    ${SYNCED},
    ownerId TEXT NOT NULL,
    topic TEXT NOT NULL,
    grade INTEGER NOT NULL,
    language TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;

  CREATE TABLE tutorTurns (
    ${SYNCED},
    studentId TEXT NOT NULL,
    conversationId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    language TEXT NOT NULL,
    audio INTEGER NOT NULL,
    kind TEXT NOT NULL,
    question TEXT,
    material TEXT,
    steps TEXT NOT NULL,
    complaint TEXT
  ) STRICT;
  CREATE INDEX tutorTurnsByConversation ON tutorTurns (conversationId, createdAt);

  CREATE TABLE aiJobs (
    id TEXT PRIMARY KEY NOT NULL,
    slot TEXT NOT NULL UNIQUE,
    task TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    isOnServer INTEGER NOT NULL,
    problem TEXT,
    names TEXT NOT NULL,
    result TEXT,
    input TEXT NOT NULL
  ) STRICT;
`;
