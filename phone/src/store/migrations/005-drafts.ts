export const drafts = `
  CREATE TABLE quizDrafts (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    editedAt INTEGER NOT NULL,
    pictureIds TEXT NOT NULL,
    form TEXT NOT NULL
  ) STRICT;
`;
