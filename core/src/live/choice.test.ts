import { expect, test } from 'vitest';
import { choiceOf } from './choice';

const yesOrNo = { options: ['Yes', 'No'] };

test('a letter answers the option in its place', () => {
  expect(choiceOf({ button: 'B', long: false }, yesOrNo, { showIdk: true })).toBe(1);
});

test('a button that the question lacks answers nothing', () => {
  expect(choiceOf({ button: 'C', long: false }, yesOrNo, { showIdk: true })).toBeNull();
});

test('IDK is choice -1', () => {
  expect(choiceOf({ button: 'IDK', long: false }, yesOrNo, { showIdk: true })).toBe(-1);
});

test('IDK answers nothing when it is off', () => {
  expect(choiceOf({ button: 'IDK', long: false }, yesOrNo, { showIdk: false })).toBeNull();
});

test('a long press is IDK when that is on', () => {
  expect(choiceOf({ button: 'D', long: true }, yesOrNo, { showIdk: true })).toBe(-1);
});

test('a long press is its letter when IDK is off', () => {
  expect(choiceOf({ button: 'A', long: true }, yesOrNo, { showIdk: false })).toBe(0);
});
