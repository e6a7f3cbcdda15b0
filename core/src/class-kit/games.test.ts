import { describe, expect, test } from 'vitest';
import { leadOf, scoreOf, standingAfter } from './games';

describe('games', () => {
  const turn = (right, present = 'abcde') => ({ presentIds: [...present], rightIds: [...right] });
  const teams = [[...'abc'], [...'de']];

  test('in tug of war, the greater share pulls, and not the greater number', () => {
    expect(leadOf(teams, [turn('abde')])).toBe(-1);
  });

  test('an absentee does not weaken a team', () => {
    expect(leadOf(teams, [turn('abde', 'abde')])).toBe(0);
  });

  test('someone who is out does not come back by being right', () => {
    expect(standingAfter([...'abcde'], [turn('abc'), turn('ae')])).toEqual(['a']);
  });

  test('when all who stand are wrong, all stay', () => {
    expect(standingAfter([...'abcde'], [turn('ab'), turn('e')])).toEqual(['a', 'b']);
  });

  test("a class's score is out of the whole game", () => {
    expect(scoreOf([turn('abcde'), turn('a', 'ab')])).toBe(30);
  });
});
