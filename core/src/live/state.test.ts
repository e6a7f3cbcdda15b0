import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reveal } from './round';
import {
  hear,
  lendClicker,
  markAbsent,
  markByHand,
  markPresent,
  moveOn,
  startingState,
  unmark,
} from './state';

const NOW = 1000;
const question = (id) => ({ id, options: ['a', 'b', 'c'], correctIndex: 0 });

function start({ secondResponse = false, absentIds = [] } = {}) {
  const session = { questions: [question('q1')], secondResponse, showIdk: false };
  const upcoming = [question('q2'), question('q3')];
  return startingState(
    {
      plan: { session, upcoming, countdownSeconds: null, absentIds, spares: [] },
      kit: [{ number: 1, clickerId: 'AAAAA1' }],
      roster: [{ id: 'asha', rollNumber: 1, clickerId: null }],
    },
    NOW,
  );
}

function press(button, { clickerId = 'AAAAA1', battery = 90 } = {}) {
  return { clickerId, battery, press: { button, long: false, ageMs: 0 }, heardAt: NOW };
}

const revealed = (state) => ({ ...state, round: reveal(state.round, NOW) });

test('a press answers for the pupil who holds the clicker', () => {
  const state = hear(start(), press('B'));

  expect(state.answers.get('asha')).toEqual({ choice: 1, attempt: 1, answeredAt: NOW });
});

test('a button that the question lacks uses no attempt', () => {
  const state = [press('D'), press('A')].reduce(hear, start());

  expect(state.answers.get('asha')).toMatchObject({ choice: 0, attempt: 1 });
});

test('an unknown clicker is listed once, however often it is pressed', () => {
  const stray = press('A', { clickerId: 'BBBBBB' });

  const state = [stray, stray].reduce(hear, start());

  expect(state.strays).toMatchObject([{ clickerId: 'BBBBBB' }]);
});

test("a spare's press counts once the spare is lent", () => {
  const heard = hear(start(), press('C', { clickerId: 'BBBBBB' }));

  const state = lendClicker(heard, { clickerId: 'BBBBBB', enrollmentId: 'asha' });

  expect(state.answers.get('asha')).toMatchObject({ choice: 2, attempt: 1 });
});

test("of a spare's presses before it is lent, the first counts", () => {
  const heard = ['B', 'C']
    .map((button) => press(button, { clickerId: 'BBBBBB' }))
    .reduce(hear, start());

  const state = lendClicker(heard, { clickerId: 'BBBBBB', enrollmentId: 'asha' });

  expect(state.answers.get('asha').choice).toBe(1);
});

test('a spare gives a pupil no extra attempt', () => {
  const heard = [press('A'), press('C', { clickerId: 'BBBBBB' })].reduce(hear, start());

  const state = lendClicker(heard, { clickerId: 'BBBBBB', enrollmentId: 'asha' });

  expect(state.answers.get('asha').choice).toBe(0);
});

test("an absent pupil's clicker answers nothing", () => {
  const state = hear(start({ absentIds: ['asha'] }), press('A'));

  expect(state.answers.size).toBe(0);
});

test("a latecomer's press counts once they are marked present", () => {
  const heard = hear(start({ absentIds: ['asha'] }), press('A'));

  expect(markPresent(heard, 'asha').answers.size).toBe(1);
});

test('a pupil who answered an earlier question cannot be marked absent', () => {
  const onSecond = moveOn(revealed(hear(start(), press('A'))), NOW);

  expect(markAbsent(onSecond, 'asha').plan.absentIds).toEqual([]);
});

test('a mark by hand replaces a press after Reveal', () => {
  const state = markByHand(revealed(hear(start(), press('A'))), ['asha'], 2, NOW);

  expect(state.answers.get('asha').choice).toBe(2);
});

test('a mark by hand stands over a later press', () => {
  const state = hear(markByHand(start({ secondResponse: true }), ['asha'], 2, NOW), press('A'));

  expect(state.answers.get('asha').choice).toBe(2);
});

test('taking a mark back restores the press under it', () => {
  const marked = markByHand(hear(start(), press('B')), ['asha'], 0, NOW);

  expect(unmark(marked, 'asha').answers.get('asha').choice).toBe(1);
});

test('a double tap on Next skips no question', () => {
  const state = moveOn(moveOn(revealed(start()), NOW), NOW);

  expect(state.question.id).toBe('q2');
});

test('a low battery is noted', () => {
  const state = hear(start(), press('A', { battery: 5 }));

  expect([...state.lowBatteryClickerIds]).toEqual(['AAAAA1']);
});

test('a new battery clears the note', () => {
  const state = [press('A', { battery: 5 }), press('A', { battery: 100 })].reduce(hear, start());

  expect(state.lowBatteryClickerIds.size).toBe(0);
});

test('the answer is the last usable press within the attempts allowed', () => {
  const buttons = fc.array(fc.constantFrom('A', 'B', 'C', 'D', 'IDK'));

  fc.assert(
    fc.property(buttons, fc.boolean(), (pressed, secondResponse) => {
      const state = pressed.map((button) => press(button)).reduce(hear, start({ secondResponse }));

      const usable = pressed
        .map((button) => ['A', 'B', 'C'].indexOf(button))
        .filter((choice) => choice >= 0);
      expect(state.answers.get('asha')?.choice).toBe(
        usable.slice(0, secondResponse ? 2 : 1).at(-1),
      );
    }),
  );
});
