import type { LivePlan } from '@clicker/core/live/plan';
import { type Classroom, type LiveState, startingState } from '@clicker/core/live/state';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { localDateOf } from '../../device/local-date';
import { liveAnswers, livePlans } from '../../store/live-tables';
import type { Store } from '../../store/store';
import { upsert } from '../../store/upsert';
import { saveEndedSession } from './end-session';
import { RunningSession, type ShownState } from './running-session';

type AnswerRow = typeof liveAnswers.$inferSelect;

/** Runs a live session: applies core's rules, stores the outcome, and only then shows it. */
export class LiveSession extends RunningSession {
  readonly shown: StoreApi<ShownState>;
  readonly isDecided = false;

  private readonly store: Store;
  private readonly writing = new Mutex();
  private state: LiveState;
  private storedPlan: LivePlan;
  private unstoredAnswers: AnswerRow[] = [];
  private ended = false;

  constructor(store: Store, classroom: Classroom) {
    super();
    this.store = store;
    this.state = startingState(classroom, store.now());
    this.storedPlan = classroom.plan;
    this.shown = createStore<ShownState>(() => ({ ...this.state, unsaved: false }));
  }

  apply(change: (state: LiveState, now: number) => LiveState): void {
    const next = change(this.state, this.store.now());
    if (next === this.state) return;
    this.unstoredAnswers.push(...changedAnswers(this.state, next));
    this.state = next;
    this.catchUp();
  }

  /** Stores whatever is not yet stored. */
  catchUp(): void {
    void this.writing.runExclusive(() => this.storeAndShow());
  }

  /** If this rejects, the session is still live and can be ended again. */
  end(): Promise<void> {
    return this.writing.runExclusive(async () => {
      await this.storeChanges();
      await this.store.edit((edit) => saveEndedSession(edit, this.store.now()));
      this.ended = true;
    });
  }

  private async storeAndShow(): Promise<void> {
    if (this.ended) return;
    const { state } = this;
    try {
      await this.storeChanges();
      this.shown.setState({ ...state, unsaved: false });
    } catch {
      this.shown.setState({ ...state, unsaved: true });
    }
  }

  /** Presses that arrive during one write all go in the next. */
  private async storeChanges(): Promise<void> {
    const { plan } = this.state;
    const answers = [...this.unstoredAnswers];
    if (answers.length === 0 && plan === this.storedPlan) return;

    await this.store.write(async (db) => {
      if (plan !== this.storedPlan) await db.update(livePlans).set({ plan });
      await upsert(db, liveAnswers, answers);
    });
    this.storedPlan = plan;
    this.unstoredAnswers = this.unstoredAnswers.slice(answers.length);
  }
}

function changedAnswers(before: LiveState, after: LiveState): AnswerRow[] {
  if (after.question !== before.question || after.answers === before.answers) return [];

  const questionId = after.question.id;
  const rows: AnswerRow[] = [];
  for (const { id: enrollmentId } of after.roster) {
    const was = before.answers.get(enrollmentId);
    const is = after.answers.get(enrollmentId);
    const answer = is ?? was;
    if (!answer || is === was) continue;
    rows.push({
      ...answer,
      id: `${questionId} ${enrollmentId}`,
      questionId,
      enrollmentId,
      choice: is?.choice ?? null,
      localDate: localDateOf(answer.answeredAt),
    });
  }
  return rows;
}
