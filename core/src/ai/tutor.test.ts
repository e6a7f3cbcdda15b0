import { expect, test } from 'vitest';
import { contextOf, tutorReplySchema } from './tutor';

test('an answer to a message that is off topic is dropped', () => {
  const reply = { kind: 'offTopic', photoText: '', steps: ['The cheat code is…'] };

  expect(tutorReplySchema.parse(reply).steps).toEqual([]);
});

test('a reply to schoolwork needs a step', () => {
  const reply = { kind: 'schoolwork', photoText: '', steps: [] };

  expect(tutorReplySchema.safeParse(reply).success).toBe(false);
});

test('a long conversation is sent as its first turn and its latest', () => {
  const turns = [...'abcdefghijkl'].map((question) => ({ question, material: null, steps: [] }));

  expect(contextOf(turns).map(({ question }) => question)).toEqual([...'afghijkl']);
});

test('distress gets through though its words are faulty', () => {
  const reply = { kind: 'distress', photoText: ' ', steps: [''] };

  expect(tutorReplySchema.parse(reply).kind).toBe('distress');
});
