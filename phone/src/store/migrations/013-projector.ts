export const projector = `
  CREATE TABLE projector (isOn INTEGER NOT NULL) STRICT;
  INSERT INTO projector VALUES (0);
`;
