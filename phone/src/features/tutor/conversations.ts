import { contextOf, type Doubt } from '@clicker/core/ai/tutor';
import type { Complaint } from '@clicker/core/rows/question-report';
import { MAX_MATERIAL_LENGTH, type TutorTurn } from '@clicker/core/rows/tutor-turn';
import { and, desc, eq, isNull, max, sql } from 'drizzle-orm';
import { aiJobs, tutorTurns } from '../../store/ai-tables';
import { formDrafts } from '../../store/draft-tables';
import type { Database, Store } from '../../store/store';
import { deleteJob, readJob, startJob } from '../ai/jobs';
import { readUser } from '../settings/user';

export interface Conversation {
  id: string;
  /** The first question, or what that was about. */
  opening: string;
  startedAt: number;
}

export type Message = Pick<Doubt, 'question' | 'material' | 'photo' | 'audio' | 'language'>;

const isKept = isNull(tutorTurns.deletedAt);

/** Newest first, with those whose first question is unsent or has no reply yet. */
export async function readConversations(db: Database): Promise<Conversation[]> {
  // Beside min(), SQLite gives the other columns of the row that has that minimum.
  const answered = await db
    .select({
      id: tutorTurns.conversationId,
      opening: sql<string>`coalesce(${tutorTurns.material}, ${tutorTurns.question}, '')`,
      startedAt: sql<number>`min(${tutorTurns.createdAt})`,
    })
    .from(tutorTurns)
    .where(isKept)
    .groupBy(tutorTurns.conversationId);
  const waiting = await db
    .select({
      id: aiJobs.slot,
      opening: sql<string>`coalesce(${aiJobs.input} ->> 'material', ${aiJobs.input} ->> 'question')`,
      startedAt: aiJobs.createdAt,
    })
    .from(aiJobs)
    .where(eq(aiJobs.task, 'tutorSteps'));
  const typed = sql<string>`${formDrafts.form} ->> 'text'`;
  const unsent = await db
    .select({ id: formDrafts.id, opening: typed, startedAt: formDrafts.editedAt })
    .from(formDrafts)
    .where(
      and(
        eq(formDrafts.kind, 'tutor'),
        sql`(trim(${typed}) <> '' OR ${formDrafts.form} ->> 'photo' IS NOT NULL)`,
      ),
    );

  const byId = new Map([...unsent, ...waiting, ...answered].map((each) => [each.id, each]));
  return [...byId.values()].sort((a, b) => b.startedAt - a.startedAt);
}

export function readTurns(db: Database, conversationId: string): Promise<TutorTurn[]> {
  return db
    .select()
    .from(tutorTurns)
    .where(and(eq(tutorTurns.conversationId, conversationId), isKept))
    .orderBy(tutorTurns.createdAt);
}

/** The one that the pupil last asked in. */
export async function readTutorLanguage(db: Database): Promise<string | null> {
  const [last] = await db
    .select({ language: tutorTurns.language })
    .from(tutorTurns)
    .orderBy(desc(tutorTurns.createdAt))
    .limit(1);
  return last?.language ?? null;
}

export async function askTutor(
  store: Store,
  { conversationId, message }: { conversationId: string; message: Message },
): Promise<void> {
  const { grade, board } = await store.read((db) => readUser(db, store.userId));
  if (grade === null) throw new Error('Only a student has a tutor.');
  const earlier = contextOf(await store.read((db) => readTurns(db, conversationId)));
  await startJob(store, {
    slot: conversationId,
    task: 'tutorSteps',
    input: { ...message, grade, board, earlier },
  });
}

/** Turns a finished job into a turn. The photo goes with the job, and only its text is kept. */
export function keepReply(
  store: Store,
  conversationId: string,
): Promise<Omit<TutorTurn, 'updatedAt'> | null> {
  return store.edit(async ({ db, save }) => {
    const job = await readJob<'tutorSteps'>(db, conversationId);
    if (!job?.result) return null;

    const { question, material, audio, language } = job.input;
    const { kind, steps, photoText } = job.result;
    const both = [material, photoText].filter(Boolean).join('\n');
    const turn = {
      id: job.id,
      studentId: store.userId,
      conversationId,
      createdAt: await timeOfNextTurn(db, conversationId, store.now()),
      language,
      question,
      material: both.length > MAX_MATERIAL_LENGTH ? material : both || null,
      audio,
      kind,
      steps,
      complaint: null,
      deletedAt: null,
    };
    await save('tutorTurns', [turn]);
    await deleteJob(db, conversationId);
    return turn;
  });
}

/** Keeps the turns in order though the phone's clock is set back. */
async function timeOfNextTurn(db: Database, conversationId: string, now: number): Promise<number> {
  const [last] = await db
    .select({ at: max(tutorTurns.createdAt) })
    .from(tutorTurns)
    .where(eq(tutorTurns.conversationId, conversationId));
  return Math.max(now, (last?.at ?? 0) + 1);
}

export function reportTurn(
  store: Store,
  { turn, complaint }: { turn: TutorTurn; complaint: Complaint },
): Promise<void> {
  return store.edit(({ save }) => save('tutorTurns', [{ ...turn, complaint }]));
}

/** Its words are erased too, but for a turn that was reported. */
export function deleteConversation(store: Store, conversationId: string): Promise<void> {
  const blank = { question: null, material: null, kind: 'schoolwork' as const, steps: [] };
  return store.edit(async ({ db, save }) => {
    const turns = await readTurns(db, conversationId);
    await save(
      'tutorTurns',
      turns.map((turn) => ({ ...turn, ...(turn.complaint ? {} : blank), deletedAt: store.now() })),
    );
    await deleteJob(db, conversationId);
  });
}
