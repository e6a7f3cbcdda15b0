import { expect, test } from 'vitest';
import { csv } from '../../../test/support/spreadsheets';
import { readBoardChapters } from './board-chapters';

const KNOWN = {
  boards: [{ code: 'BSEB', name: 'Bihar School Examination Board' }],
  topics: [
    { id: 'science-6-magnets', name: 'Magnets', otherNames: ['चुंबक'], grade: 6, subject: 'Science' },
  ],
};

function read(...rows) {
  return readBoardChapters(
    csv('Board,Grade,Subject,Chapter,Topics,Book,Original name', ...rows),
    KNOWN,
  );
}

const idsOf = (...rows) => read(...rows).chapters.map(({ id }) => id);

test.each([
  ['science-6-magnets', 'Magnets'],
  ['magnets', 'Magnets'],
  ['चुंबक', 'चुंबक'],
])("%s names the bank's topic", (written, name) => {
  const { chapters } = read(`BSEB,6,Science,Forces,${written}`);

  expect(chapters[0].topics).toEqual([{ id: 'science-6-magnets', name }]);
});

test("another grade's topic of the same name is a new one", () => {
  const { chapters } = read('BSEB,9,Science,Forces,Magnets');

  expect(chapters[0].topics[0].id).not.toBe('science-6-magnets');
});

test('boards that teach one new topic share it', () => {
  const { chapters } = read('BSEB,6,Science,Forces,Springs', 'Kenya,6,Science,Energy,Springs');

  expect(chapters[0].topics).toEqual(chapters[1].topics);
});

test('a mistyped id does not become a topic', () => {
  const { skipped } = read('BSEB,6,Science,Forces,science-6-magnet');

  expect(skipped).toMatchObject([{ rowNumber: 2, problem: { code: 'unknownTopic' } }]);
});

test('rows of one chapter are joined, however they spell it', () => {
  const { chapters } = read(
    'b.s.e.b.,6,SCIENCE,Forces,Magnets; Springs',
    'Bihar School Examination Board,Class 6,science,forces,Friction; Magnets',
  );

  expect(chapters).toMatchObject([
    {
      board: 'BSEB',
      subject: 'Science',
      name: 'Forces',
      topics: [{ name: 'Magnets' }, { name: 'Springs' }, { name: 'Friction' }],
    },
  ]);
});

test.each([
  ['other topics', 'BSEB,6,Science,Forces,Springs'],
  ['a book', 'BSEB,6,Science,Forces,Magnets,Part 1'],
  ['a new name beside its original one', 'BSEB,6,Science,Push and pull,Magnets,,Forces'],
])('a chapter that is given %s keeps its id', (_change, row) => {
  expect(idsOf('BSEB,6,Science,Light,Shadows', row)).toContain(
    idsOf('BSEB,6,Science,Forces,Magnets')[0],
  );
});

test.each([
  ['in two books', ['BSEB,6,Science,Review,,Part 1', 'BSEB,6,Science,Review,,Part 2']],
  ['split from one', ['BSEB,6,Science,Push,,,Forces', 'BSEB,6,Science,Pull,,,Forces']],
])('chapters %s have different ids', (_how, rows) => {
  expect(new Set(idsOf(...rows)).size).toBe(2);
});

test('a chapter with too many topics is refused', () => {
  const topics = Array.from({ length: 51 }, (_empty, index) => `Topic ${index}`);

  const { skipped } = read(`BSEB,6,Science,Forces,${topics.join(';')}`);

  expect(skipped).toMatchObject([{ problem: { code: 'tooMany', limit: 50 } }]);
});
