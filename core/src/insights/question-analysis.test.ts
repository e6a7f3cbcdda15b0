import { expect, test } from 'vitest';
import { anActivity } from '../../../test/support/activity';
import { analyseQuestions } from './question-analysis';

/** What is found about the first question, given how many pupils gave each row of answers. */
function findingsFrom(counts) {
  const rows = Object.entries(counts).flatMap(([row, count]) => Array(count).fill(row));
  return analyseQuestions(anActivity(rows))[0].findings;
}

test('a key is doubted when the strongest pupils agree on another option', () => {
  expect(findingsFrom({ BAAAA: 7, ABBBA: 6, CBBBA: 6 })).toEqual([{ kind: 'checkKey', option: 1 }]);
});

test('it is not when only the weaker pupils do', () => {
  expect(findingsFrom({ AAAAA: 6, BBBBA: 11, CBBBA: 1 })).toEqual([]);
});

test('it is not when too few pupils answered to tell', () => {
  expect(findingsFrom({ BAAAA: 7, ABBBA: 7, '-AAAA': 9 })).toEqual([]);
});

test('it is not when too few other questions show who is strongest', () => {
  expect(findingsFrom({ BA: 6, AB: 6, CB: 6 })).toEqual([]);
});

test('in a short quiz, it is when nearly the whole class agrees', () => {
  expect(findingsFrom({ B: 16, A: 4 })).toEqual([{ kind: 'checkKey', option: 1 }]);
});

test('a question that nearly everyone got right is too easy', () => {
  expect(findingsFrom({ A: 18, B: 2 })).toEqual([{ kind: 'tooEasy' }]);
});

test('a question that few got right is too hard', () => {
  expect(findingsFrom({ A: 4, B: 8, C: 8 })).toEqual([{ kind: 'tooHard' }]);
});

test('an option that nobody picked is named', () => {
  expect(findingsFrom({ A: 10, B: 10 })).toEqual([{ kind: 'unpicked', option: 2 }]);
});
