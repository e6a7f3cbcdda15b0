export const live = `
  CREATE TABLE livePlans (
    plan TEXT NOT NULL
  ) STRICT;

  CREATE TABLE liveAnswers (
    id TEXT PRIMARY KEY NOT NULL,
    enrollmentId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    choice INTEGER,
    attempt INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL,
    localDate TEXT NOT NULL
  ) STRICT;

  CREATE TABLE unfinishedQuizzes (
    id TEXT PRIMARY KEY NOT NULL,
    classId TEXT NOT NULL,
    quizId TEXT NOT NULL,
    title TEXT NOT NULL,
    exam TEXT,
    firstSessionId TEXT,
    interruptedAt INTEGER NOT NULL,
    secondResponse INTEGER NOT NULL,
    showIdk INTEGER NOT NULL,
    askedBefore INTEGER NOT NULL,
    countdownSeconds INTEGER,
    absentIds TEXT NOT NULL,
    spares TEXT NOT NULL,
    questions TEXT NOT NULL
  ) STRICT;

  CREATE TABLE lastCountdowns (
    id TEXT PRIMARY KEY NOT NULL,
    seconds INTEGER
  ) STRICT;
`;
