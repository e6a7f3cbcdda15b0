import { isLowBattery } from '../clickers/battery';
import { clickerHolders, type Pairing } from '../clickers/pairing';
import type { ClickerEvent } from '../clickers/press';
import type { Enrollment } from '../rows/enrollment';
import type { KitClicker } from '../rows/kit';
import type { AskedQuestion } from '../rows/question';
import type { Answer } from '../rows/sheet';
import { nextAttempt } from './attempts';
import { choiceOf } from './choice';
import { type LivePlan, openNextQuestion } from './plan';
import { openRound, type Round, wasPressedInTime } from './round';

/** The class next door may have a whole kit within range. */
const MAX_STRAYS = 100;

export type GivenAnswer = Pick<Answer, 'choice' | 'attempt' | 'answeredAt'>;

export interface Classroom {
  plan: LivePlan;
  kit: KitClicker[];
  roster: Enrollment[];
}

/** A live session at one moment. Each function below gives the moment after something happens. */
export interface LiveState extends Classroom {
  holders: ReadonlyMap<string, string>;
  question: AskedQuestion;
  round: Round;
  /** To the current question, by enrollment id. */
  answers: ReadonlyMap<string, GivenAnswer>;
  /** Presses during this question from clickers that no present pupil holds, newest first. */
  strays: readonly ClickerEvent[];
  answeredEarlierIds: ReadonlySet<string>;
  lowBatteryClickerIds: ReadonlySet<string>;
}

export function startingState(classroom: Classroom, now: number): LiveState {
  const { plan, kit, roster } = classroom;
  return {
    ...classroom,
    ...askLatestQuestion(plan, now),
    holders: clickerHolders(kit, roster, plan.spares),
    answeredEarlierIds: new Set(),
    lowBatteryClickerIds: new Set(),
  };
}

export function moveOn(state: LiveState, now: number): LiveState {
  if (!state.round.revealed || state.plan.upcoming.length === 0) return state;
  const plan = openNextQuestion(state.plan);
  const answeredEarlierIds = new Set([...state.answeredEarlierIds, ...state.answers.keys()]);
  return { ...state, ...askLatestQuestion(plan, now), plan, answeredEarlierIds };
}

/** Moves on to a question that was not planned, as a poll does. */
export function moveOnTo(state: LiveState, question: AskedQuestion, now: number): LiveState {
  if (!state.round.revealed) return state;
  return moveOn({ ...state, plan: { ...state.plan, upcoming: [question] } }, now);
}

function askLatestQuestion(
  plan: LivePlan,
  now: number,
): Pick<LiveState, 'question' | 'round' | 'answers' | 'strays'> {
  const question = plan.session.questions.at(-1);
  if (!question) throw new Error('A live session has at least one open question.');
  return { question, round: openRound(plan.countdownSeconds, now), answers: new Map(), strays: [] };
}

export function hear(state: LiveState, event: ClickerEvent): LiveState {
  return countPress(noteBattery(state, event), event);
}

function noteBattery(state: LiveState, { clickerId, battery }: ClickerEvent): LiveState {
  if (battery === null || isLowBattery(battery) === state.lowBatteryClickerIds.has(clickerId)) {
    return state;
  }
  const lowBatteryClickerIds = new Set(state.lowBatteryClickerIds);
  if (isLowBattery(battery)) lowBatteryClickerIds.add(clickerId);
  else lowBatteryClickerIds.delete(clickerId);
  return { ...state, lowBatteryClickerIds };
}

function countPress(state: LiveState, event: ClickerEvent): LiveState {
  const { clickerId, press, heardAt } = event;
  if (!press) return state;

  const enrollmentId = state.holders.get(clickerId);
  if (!enrollmentId || state.plan.absentIds.includes(enrollmentId)) {
    const others = state.strays.filter((stray) => stray.clickerId !== clickerId);
    return { ...state, strays: [event, ...others].slice(0, MAX_STRAYS) };
  }

  if (!wasPressedInTime(state.round, press.ageMs, heardAt)) return state;
  const choice = choiceOf(press, state.question, state.plan.session);
  const attempt = nextAttempt(state.answers.get(enrollmentId), state.plan.session);
  if (choice === null || attempt === null) return state;

  const answer = { choice, attempt, answeredAt: heardAt - (press.ageMs ?? 0) };
  return { ...state, answers: new Map(state.answers).set(enrollmentId, answer) };
}

/** A press that counted for nobody counts once its clicker has a holder who is present. */
function recountStrays(state: LiveState): LiveState {
  return state.strays.reduceRight(countPress, { ...state, strays: [] });
}

/** Hands a pupil a spare for the rest of the session. Their earlier answers stay theirs. */
export function lendClicker(state: LiveState, spare: Pairing): LiveState {
  const plan = { ...state.plan, spares: [...state.plan.spares, spare] };
  const holders = clickerHolders(state.kit, state.roster, plan.spares);
  return markPresent({ ...state, plan, holders }, spare.enrollmentId);
}

export function markPresent(state: LiveState, enrollmentId: string): LiveState {
  const absentIds = state.plan.absentIds.filter((id) => id !== enrollmentId);
  return recountStrays({ ...state, plan: { ...state.plan, absentIds } });
}

export function hasAnswered(state: LiveState, enrollmentId: string): boolean {
  return state.answers.has(enrollmentId) || state.answeredEarlierIds.has(enrollmentId);
}

/** A pupil who has answered was there, and stays present. */
export function markAbsent(state: LiveState, enrollmentId: string): LiveState {
  if (hasAnswered(state, enrollmentId)) return state;
  return { ...state, plan: { ...state.plan, absentIds: [...state.plan.absentIds, enrollmentId] } };
}

export function presentPupils({ roster, plan }: Classroom): Enrollment[] {
  const absentIds = new Set(plan.absentIds);
  return roster.filter((pupil) => !absentIds.has(pupil.id));
}

/** The teacher's word replaces any press, at any time. A null choice clears the answer. */
export function markByHand(
  state: LiveState,
  enrollmentIds: readonly string[],
  choice: number | null,
  now: number,
): LiveState {
  const answers = new Map(state.answers);
  for (const id of enrollmentIds) {
    if (choice === null) answers.delete(id);
    else answers.set(id, { choice, attempt: answers.get(id)?.attempt ?? 1, answeredAt: now });
  }
  return { ...state, answers };
}
