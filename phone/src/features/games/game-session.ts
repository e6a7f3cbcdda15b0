import {
  type Game,
  leadOf,
  standingAfter,
  type Teams,
  type Turn,
  WINNING_LEAD,
} from '@clicker/core/class-kit/games';
import {
  type Classroom,
  type LiveState,
  presentPupils,
  startingState,
} from '@clicker/core/live/state';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RunningSession, type ShownState } from '../live/running-session';

export interface GamePlan {
  game: Game;
  classroom: Classroom;
  teams: Teams;
  /** The class's best score before this game. */
  record: number | null;
}

/** A live session that is stored nowhere, and so counts in nobody's results. */
export class GameSession extends RunningSession {
  readonly shown: StoreApi<ShownState>;
  readonly plan: GamePlan;

  private readonly now: () => number;
  private readonly turnsByQuestion = new Map<string, Turn>();

  constructor(plan: GamePlan, now: () => number) {
    super();
    this.plan = plan;
    this.now = now;
    this.shown = createStore<ShownState>(() => ({
      ...startingState(plan.classroom, now()),
      unsaved: false,
    }));
  }

  get turns(): Turn[] {
    return [...this.turnsByQuestion.values()];
  }

  get standingIds(): readonly string[] {
    return standingAfter(
      presentPupils(this.shown.getState()).map(({ id }) => id),
      this.turns,
    );
  }

  get isDecided(): boolean {
    const { game, teams } = this.plan;
    if (game === 'tugOfWar') return Math.abs(leadOf(teams, this.turns)) >= WINNING_LEAD;
    return game === 'lastOneStanding' && this.standingIds.length === 1;
  }

  apply(change: (state: LiveState, now: number) => LiveState): void {
    const state = change(this.shown.getState(), this.now());
    // A late press or a mark by hand can still change a question that has been revealed.
    if (state.round.revealed) this.turnsByQuestion.set(state.question.id, turnOf(state));
    this.shown.setState(state);
  }
}

function turnOf(state: LiveState): Turn {
  const presentIds = presentPupils(state).map(({ id }) => id);
  return {
    presentIds,
    rightIds: presentIds.filter(
      (id) => state.answers.get(id)?.choice === state.question.correctIndex,
    ),
  };
}
