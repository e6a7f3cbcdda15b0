import { expect, test } from 'vitest';
import { anonymous } from './anonymous';

test.each([
  ['Asha Rao', 'I am Asha. What is 2 + 2?', 'I am [name]. What is 2 + 2?'],
  ['Asha Rao', 'Help! From asha rao', 'Help! From [name]'],
  ['आशा राव', 'मेरा नाम आशा है', 'मेरा नाम [name] है'],
  ['Pascal', "What is Pascal's law?", "What is Pascal's law?"],
  ['A. (B)', 'Ab is 4', 'Ab is 4'],
])('from %s, "%s" is sent as "%s"', (name, question, sent) => {
  expect(anonymous({ question, material: null, earlier: [] }, name).question).toBe(sent);
});
