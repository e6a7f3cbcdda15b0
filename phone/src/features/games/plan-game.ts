import type { Wanted } from '@clicker/content/bank';
import { type Game, QUESTIONS_IN, type Teams } from '@clicker/core/class-kit/games';
import { openNextQuestion } from '@clicker/core/live/plan';
import { seededRandom, shuffled } from '@clicker/core/random';
import type { Class } from '@clicker/core/rows/class';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { Database, Store } from '../../store/store';
import { readQuestions } from '../bank/bank';
import { readClassKit, type Room } from '../class-kit/class-kit';
import { readClass } from '../classes/classes';
import { readKit } from '../clickers/kit';
import { readSyllabuses, type Syllabus } from '../curriculum/syllabus';
import { readPupils } from '../roster/roster';
import type { GamePlan } from './game-session';

const SECONDS_PER_QUESTION = 30;

export interface GameSetup {
  taught: Class;
  roster: Enrollment[];
  syllabuses: Syllabus[];
  record: number | null;
}

export async function readGameSetup(db: Database, classId: string): Promise<GameSetup> {
  const taught = await readClass(db, classId);
  return {
    taught,
    roster: await readPupils(db, classId),
    syllabuses: await readSyllabuses(db, taught),
    record: (await readClassKit(db, classId)).record,
  };
}

/** Absentees are dealt last, so that the teams in the room are even and a latecomer has one. */
export function teamsOf(roster: Enrollment[], absentIds: string[], seed: string): Teams {
  const presentIds = roster.map(({ id }) => id).filter((id) => !absentIds.includes(id));
  const ids = [...shuffled(presentIds, seededRandom(seed)), ...absentIds];
  return [ids.filter((_id, index) => index % 2 === 0), ids.filter((_id, index) => index % 2 === 1)];
}

interface Order extends Room, Pick<GameSetup, 'roster' | 'record'> {
  game: Game;
  teams: Teams;
  wanted: Omit<Wanted, 'count'>;
}

/** Null when the bank has too few such questions. */
export function planGame(store: Store, order: Order): Promise<GamePlan | null> {
  const { classId, absentIds, roster, game, teams, record, wanted } = order;
  const id = store.newId();
  return store.read(async (db) => {
    const drawn = await readQuestions(db, { ...wanted, count: QUESTIONS_IN[game] }, id);
    if (drawn.length < QUESTIONS_IN.classRecord) return null;

    const plan = openNextQuestion({
      session: {
        id,
        classId,
        teacherId: store.userId,
        // Without one it would be taken for a poll.
        quizId: id,
        title: game,
        exam: null,
        firstSessionId: null,
        secondResponse: false,
        showIdk: false,
        questions: [],
        startedAt: store.now(),
      },
      upcoming: drawn.map((question) => ({ ...NO_DETAILS, ...question, id: store.newId() })),
      askedBefore: 0,
      countdownSeconds: SECONDS_PER_QUESTION,
      enrollmentIds: roster.map((pupil) => pupil.id),
      absentIds,
      spares: [],
    });
    return { game, teams, record, classroom: { plan, roster, kit: await readKit(db) } };
  });
}
