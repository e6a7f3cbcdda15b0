/**
 * A clicker repeats a press for a while, so one made just before a question opens may be first
 * heard after it. Where the clicker gives no age, presses count only once this much has passed.
 */
export const GET_READY_MS = 1500;

export const EXTRA_SECONDS = 15;

/** The time in which one question takes presses. */
export interface Round {
  openedAt: number;
  /** Null while no countdown is running. */
  closesAt: number | null;
  /** What a paused countdown has left. */
  pausedMs: number | null;
  revealed: boolean;
}

export function openRound(countdownSeconds: number | null, now: number): Round {
  const closesAt = countdownSeconds === null ? null : now + GET_READY_MS + countdownSeconds * 1000;
  return { openedAt: now, closesAt, pausedMs: null, revealed: false };
}

export function isGettingReady(round: Round, now: number): boolean {
  return now < round.openedAt + GET_READY_MS;
}

export function isOpen(round: Round, now: number): boolean {
  return round.closesAt === null || now < round.closesAt;
}

/** Null when the question has no countdown. */
export function secondsLeft(round: Round, now: number): number | null {
  if (round.pausedMs !== null) return Math.ceil(round.pausedMs / 1000);
  if (round.closesAt === null) return null;
  return Math.ceil(msLeft(round.openedAt, round.closesAt, now) / 1000);
}

function msLeft(openedAt: number, closesAt: number, now: number): number {
  return Math.max(0, closesAt - Math.max(now, openedAt + GET_READY_MS));
}

/** Stops the countdown. The question stays open. */
export function pause(round: Round, now: number): Round {
  if (round.closesAt === null || !isOpen(round, now)) return round;
  return { ...round, closesAt: null, pausedMs: msLeft(round.openedAt, round.closesAt, now) };
}

export function resume(round: Round, now: number): Round {
  if (round.pausedMs === null) return round;
  return { ...round, closesAt: now + round.pausedMs, pausedMs: null };
}

/** Reopens a question that ran out of time, unless its key has been shown. */
export function addTime(round: Round, now: number): Round {
  const extraMs = EXTRA_SECONDS * 1000;
  if (round.pausedMs !== null) return { ...round, pausedMs: round.pausedMs + extraMs };
  if (round.closesAt === null || round.revealed) return round;
  return { ...round, closesAt: Math.max(round.closesAt, now) + extraMs };
}

export function reveal(round: Round, now: number): Round {
  return {
    ...round,
    closesAt: Math.min(round.closesAt ?? now, now),
    pausedMs: null,
    revealed: true,
  };
}

/** Whether a press was made while the question was open, however late it was heard. */
export function wasPressedInTime(round: Round, ageMs: number | null, heardAt: number): boolean {
  if (ageMs === null) return !isGettingReady(round, heardAt) && isOpen(round, heardAt);
  const pressedAt = heardAt - ageMs;
  return pressedAt >= round.openedAt && isOpen(round, pressedAt);
}
