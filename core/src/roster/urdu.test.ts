import { expect, test } from 'vitest';
import { readRoster } from './pasted-roster';

const ZOYA = 'زویا';
const TALIBA = 'طالبہ';
const FATHER = 'سلیم';

const namesIn = (text) => readRoster(text).entries.map(({ rosterName }) => rosterName);

test.each([
  'والد کا نام,طالب علم کا نام,رول نمبر',
  'ولدیت,نام طالب علم,نمبر شمار',
  'ولديت,طالبعلم كا نام,سيريل نمبر',
])('the pupil is found under %j', (header) => {
  const { entries } = readRoster(`${header}\n${FATHER},${ZOYA},7`);

  expect(entries).toEqual([{ rosterName: ZOYA, rollNumber: 7 }]);
});

test.each(['۷۔ ', '۷۔\t', '۷، ', 'رول نمبر ۷: '])('%j is roll number 7', (start) => {
  expect(readRoster(start + ZOYA).entries).toEqual([{ rosterName: ZOYA, rollNumber: 7 }]);
});

test('the Urdu comma divides a line of names', () => {
  expect(namesIn(`${ZOYA}\u060C ${TALIBA}`)).toEqual([ZOYA, TALIBA]);
});

test('the name of the class is not a pupil', () => {
  const caption = 'جماعت ششم';

  expect(namesIn(`${caption}\n${ZOYA}`)).toEqual([ZOYA]);
});

test('a column that translates the names is left out', () => {
  const heading = 'طالب علم کا نام';

  expect(namesIn(`${heading},Name\n${ZOYA},Zoya`)).toEqual(['Zoya']);
});
