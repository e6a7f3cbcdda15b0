import { expect, test } from 'vitest';
import { outlineUnder } from './outline';

const chapter = (id, subject, grade = 6) => ({
  id,
  name: id,
  subject,
  grade,
  book: null,
  topics: [{ id: 'poles', name: 'Poles' }],
});
const chapters = [
  chapter('Magnets', 'Science'),
  chapter('Water', 'Science'),
  chapter('Angles', 'Maths'),
  chapter('Heat', 'Science', 7),
];
const science = ['CBSE', '6', 'Science'];

function change(path, changes) {
  return { path, added: false, name: null, childKeys: [], hidden: false, ...changes };
}

const namesUnder = (path, ...changes) =>
  outlineUnder(path, chapters, changes).map(({ name }) => name);

test('a grade lists each of its subjects once', () => {
  expect(namesUnder(['CBSE', '6'])).toEqual(['Science', 'Maths']);
});

test('a chapter lists its topics', () => {
  expect(namesUnder([...science, 'Magnets'])).toEqual(['Poles']);
});

test('a renamed chapter keeps its place', () => {
  expect(namesUnder(science, change([...science, 'Magnets'], { name: 'चुंबक' }))).toEqual([
    'चुंबक',
    'Water',
  ]);
});

test("a school's order replaces the board's", () => {
  const order = change(science, { childKeys: ['Water', 'Magnets'] });

  expect(namesUnder(science, order)).toEqual(['Water', 'Magnets']);
});

test('an added chapter comes last', () => {
  expect(namesUnder(science, change([...science, 'new'], { added: true, name: 'Soil' }))).toEqual([
    'Magnets',
    'Water',
    'Soil',
  ]);
});

test('a change to one board leaves another alone', () => {
  const elsewhere = change(['KSEAB', '6', 'Science', 'Magnets'], { name: 'Other' });

  expect(namesUnder(science, elsewhere)).toEqual(['Magnets', 'Water']);
});

test("a chapter that the board's list has dropped does not come back through its old rename", () => {
  expect(namesUnder(science, change([...science, 'Gone'], { name: 'Renamed' }))).toEqual([
    'Magnets',
    'Water',
  ]);
});
