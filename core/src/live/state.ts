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
import { openRound, reveal, type Round, wasPressedInTime } from './round';

/** The class next door may have a whole kit within range. */
const MAX_STRAYS = 100;

export type GivenAnswer = Pick<Answer, 'choice' | 'attempt' | 'answeredAt'>;

/** A clicker that was pressed while no present pupil held it. */
export interface Stray {
  clickerId: string;
  /** What it would have answered. */
  answer: GivenAnswer | undefined;
}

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
  /** The clickers' answers to the current question, by enrollment id. */
  pressed: ReadonlyMap<string, GivenAnswer>;
  /** The answers that the teacher marked by hand. */
  marked: ReadonlyMap<string, GivenAnswer>;
  /** What counts: the marked answer where there is one, and otherwise the pressed one. */
  answers: ReadonlyMap<string, GivenAnswer>;
  /** During this question, last pressed first. */
  strays: readonly Stray[];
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

/** Moves on with no Reveal, as an exam does, unless that question has been left already. */
export function moveOnFrom(state: LiveState, question: AskedQuestion, now: number): LiveState {
  if (state.question !== question) return state;
  return moveOn({ ...state, round: reveal(state.round, now) }, now);
}

/** Moves on to a question that was not planned, as a poll does. */
export function moveOnTo(state: LiveState, question: AskedQuestion, now: number): LiveState {
  if (!state.round.revealed) return state;
  return moveOn({ ...state, plan: { ...state.plan, upcoming: [question] } }, now);
}

function askLatestQuestion(
  plan: LivePlan,
  now: number,
): Pick<LiveState, 'question' | 'round' | 'pressed' | 'marked' | 'answers' | 'strays'> {
  const question = plan.session.questions.at(-1);
  if (!question) throw new Error('A live session has at least one open question.');
  return {
    question,
    round: openRound(plan.countdownSeconds, now),
    pressed: new Map(),
    marked: new Map(),
    answers: new Map(),
    strays: [],
  };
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
  const { clickerId, press } = event;
  if (!press) return state;

  const enrollmentId = presentHolderOf(state, clickerId);
  if (!enrollmentId) {
    const earlier = state.strays.find((stray) => stray.clickerId === clickerId);
    const others = state.strays.filter((stray) => stray !== earlier);
    const stray = { clickerId, answer: answerOf(state, event, earlier?.answer) ?? earlier?.answer };
    return { ...state, strays: [stray, ...others].slice(0, MAX_STRAYS) };
  }

  const answer = answerOf(state, event, state.pressed.get(enrollmentId));
  if (!answer) return state;
  return withAnswers({ ...state, pressed: new Map(state.pressed).set(enrollmentId, answer) });
}

function presentHolderOf({ holders, plan }: LiveState, clickerId: string): string | null {
  const enrollmentId = holders.get(clickerId);
  return enrollmentId && !plan.absentIds.includes(enrollmentId) ? enrollmentId : null;
}

/** The answer that a press gives in place of `earlier`. Null when the press does not count. */
function answerOf(
  { round, question, plan }: LiveState,
  { press, heardAt }: ClickerEvent,
  earlier: GivenAnswer | undefined,
): GivenAnswer | null {
  if (!press || !wasPressedInTime(round, press.ageMs, heardAt)) return null;
  const choice = choiceOf(press, question, plan.session);
  const attempt = nextAttempt(earlier, plan.session);
  if (choice === null || attempt === null) return null;
  return { choice, attempt, answeredAt: heardAt - (press.ageMs ?? 0) };
}

function withAnswers(state: LiveState): LiveState {
  return { ...state, answers: new Map([...state.pressed, ...state.marked]) };
}

/** A stray's answer counts once the clicker has a holder who is present and has an attempt left. */
function recountStrays(state: LiveState): LiveState {
  const pressed = new Map(state.pressed);
  for (const { clickerId, answer } of state.strays) {
    const enrollmentId = presentHolderOf(state, clickerId);
    if (!enrollmentId || !answer) continue;
    const attempt = nextAttempt(pressed.get(enrollmentId), state.plan.session);
    if (attempt === 1) pressed.set(enrollmentId, answer);
    if (attempt === 2) pressed.set(enrollmentId, { ...answer, attempt });
  }
  const strays = state.strays.filter(({ clickerId }) => !presentHolderOf(state, clickerId));
  return withAnswers({ ...state, pressed, strays });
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

/** The teacher's word stands over any press, earlier or later, and even after Reveal. */
export function markByHand(
  state: LiveState,
  enrollmentIds: readonly string[],
  choice: number,
  now: number,
): LiveState {
  const marked = new Map(state.marked);
  for (const id of enrollmentIds) marked.set(id, { choice, attempt: 1, answeredAt: now });
  return withAnswers({ ...state, marked });
}

/** Takes a mark back, which uncovers whatever the pupil pressed. */
export function unmark(state: LiveState, enrollmentId: string): LiveState {
  const marked = new Map(state.marked);
  marked.delete(enrollmentId);
  return withAnswers({ ...state, marked });
}
