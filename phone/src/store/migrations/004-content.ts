export const content = `
  CREATE TABLE boardChapters (
    id TEXT PRIMARY KEY NOT NULL,
    chapters TEXT NOT NULL
  ) STRICT;

  CREATE TABLE downloadedQuestions (
    id TEXT PRIMARY KEY NOT NULL,
    topicId TEXT NOT NULL,
    language TEXT NOT NULL,
    difficulty TEXT NOT NULL,
    downloadId TEXT NOT NULL,
    question TEXT NOT NULL
  ) STRICT;
  CREATE INDEX downloadedQuestionsByTopic ON downloadedQuestions (topicId, language, difficulty, id);
`;
