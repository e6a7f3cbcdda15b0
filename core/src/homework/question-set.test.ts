import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom } from '../random';
import { chooseSet } from './question-set';

/** Every other question is hard, and the rest easy. */
function stockOf(sizes) {
  const questionsOn = (topicId, length) =>
    Array.from({ length }, (_empty, index) => ({
      topicId,
      bankId: `${topicId}.${index}`,
      difficulty: index % 2 ? 'hard' : 'easy',
    }));
  return new Map(Object.entries(sizes).map(([id, size]) => [id, questionsOn(id, size)]));
}

function choose({ sizes = { x: 40, y: 40, z: 40 }, weak = [], known = [], seed = '', ...order }) {
  return chooseSet(
    stockOf(sizes),
    { topicId: 'y', difficulty: null, count: 10, ...order },
    { weakTopicIds: weak, knownIds: new Set(known) },
    seededRandom(seed),
  );
}

const topicsOf = (set) =>
  set
    .map(({ topicId }) => topicId)
    .toSorted()
    .join('');

test('six of ten come from the weak topic', () => {
  expect(topicsOf(choose({ weak: ['x'] }))).toBe('xxxxxxyyyy');
});

test('the weak share is rounded to the nearest question', () => {
  expect(topicsOf(choose({ weak: ['x'], count: 6 }))).toBe('xxxxyy');
});

test('two weak topics share it evenly', () => {
  expect(topicsOf(choose({ weak: ['x', 'z'] }))).toBe('xxxyyyyzzz');
});

test('with no weak topic, all come from the chosen one', () => {
  expect(topicsOf(choose({}))).toBe('yyyyyyyyyy');
});

test('a weak topic of another chapter is left out', () => {
  expect(topicsOf(choose({ weak: ['elsewhere'] }))).toBe('yyyyyyyyyy');
});

test('for the whole chapter, the rest come from the other topics', () => {
  expect(topicsOf(choose({ weak: ['x'], topicId: null }))).toBe('xxxxxxyyzz');
});

test('a short topic is filled from its chapter', () => {
  expect(topicsOf(choose({ sizes: { x: 40, y: 3 } }))).toBe('xxxxxxxyyy');
});

test('a set keeps to the difficulty while the chapter has enough of it', () => {
  const set = choose({ difficulty: 'hard', weak: ['x'] });

  expect(set.map(({ difficulty }) => difficulty)).toEqual(Array(10).fill('hard'));
});

test('two pupils with the same needs get different sets', () => {
  expect(choose({ seed: 'one' })).not.toEqual(choose({ seed: 'other' }));
});

const size = fc.nat(12);
const anyChoice = fc.record({
  sizes: fc.record({ x: size, y: size, z: size }),
  weak: fc.subarray(['x', 'y', 'z']),
  known: fc.subarray(['x.0', 'x.1', 'y.0', 'y.3', 'z.2']),
  topicId: fc.constantFrom(null, 'y'),
  difficulty: fc.constantFrom(null, 'easy', 'medium'),
  count: fc.integer({ min: 1, max: 50 }),
  seed: fc.string(),
});

test('a question that was answered correctly lately is never set', () => {
  fc.assert(
    fc.property(anyChoice, (choice) => {
      expect(choose(choice).filter(({ bankId }) => choice.known.includes(bankId))).toEqual([]);
    }),
  );
});

test('a set has as many different questions as the chapter can give, up to the count', () => {
  fc.assert(
    fc.property(anyChoice, (choice) => {
      const all = [...stockOf(choice.sizes).values()].flat();
      const left = all.filter(({ bankId }) => !choice.known.includes(bankId));

      const ids = new Set(choose(choice).map(({ bankId }) => bankId));

      expect(ids.size).toBe(Math.min(choice.count, left.length));
    }),
  );
});
