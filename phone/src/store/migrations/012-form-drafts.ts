export const formDrafts = `
  CREATE TABLE formDrafts (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    editedAt INTEGER NOT NULL,
    form TEXT NOT NULL
  ) STRICT;
`;
