import type { BankQuestion } from '@clicker/core/bank/bank-question';
import {
  chooseSet,
  type Needs,
  NO_NEEDS,
  type Order,
  wordingOf,
} from '@clicker/core/homework/question-set';
import { seededRandom } from '@clicker/core/random';
import type { Topic } from '@clicker/core/results/topics';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import {
  type AskedQuestion,
  askedQuestionSchema,
  type Question,
} from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { classSheetId } from '@clicker/core/rows/sheet';
import type { Database, Store } from '../../store/store';
import { easiestFirst, readQuestions } from '../bank/bank';
import { readQuiz } from '../library/quizzes';
import { readPupils } from '../roster/roster';
import { readNeeds } from './needs';
import { readOwnQuestions } from './own-questions';

/** Enough that neighbours get different questions, and few enough to generate at once. */
const STOCK_PER_TOPIC = 80;

export interface ChapterOrder extends Order {
  /** A chapter of the syllabus, or the topics that are being followed up. */
  chapter: { name: string; topics: Topic[] };
  language: string;
  personalised: boolean;
  /** Whether the teacher's own questions are drawn as well as the bank's. */
  withOwn: boolean;
}

export interface PupilsSet {
  pupil: Enrollment;
  weakTopicIds: readonly string[];
  questions: AskedQuestion[];
}

/** The questions of an assignment that the teacher has yet to confirm. */
export interface Plan extends Pick<Assignment, 'title' | 'quizId' | 'marks' | 'questions'> {
  wantedCount: number;
  /** How many of the class's questions are on another topic, or of another difficulty, than wanted. */
  filledCount: number;
  /** Null unless it is personalised. */
  sets: PupilsSet[] | null;
}

type Source = { quizId: string } | { classId: string; order: ChapterOrder };

export type Terms = Pick<Assignment, 'classId' | 'durationMin' | 'dueAt'>;

export function planFrom(store: Store, source: Source): Promise<Plan> {
  if ('quizId' in source) return planFromQuiz(store, source.quizId);
  return planFromChapter(store, source.classId, source.order);
}

async function planFromQuiz(store: Store, quizId: string): Promise<Plan> {
  const { title, exam, questions } = await store.read((db) => readQuiz(db, quizId));
  return {
    title,
    quizId,
    marks: exam?.marks ?? null,
    questions: questions.map((question) => askedQuestionSchema.parse(question)),
    wantedCount: questions.length,
    filledCount: 0,
    sets: null,
  };
}

function planFromChapter(store: Store, classId: string, order: ChapterOrder): Promise<Plan> {
  const { chapter, topicId, count, personalised } = order;
  return store.read(async (db) => {
    const random = seededRandom(store.newId());
    const stock = await readStock(db, order, store.newId);
    const choose = (needs: Needs): AskedQuestion[] =>
      easiestFirst(chooseSet(stock, order, needs, random));

    const questions = choose(NO_NEEDS);
    const pupils = personalised ? await readPupils(db, classId) : [];
    const needs = await readNeeds(db, pupils, [...stock.keys()], store.now());
    return {
      title: chapter.topics.find(({ id }) => id === topicId)?.name ?? chapter.name,
      quizId: null,
      marks: null,
      questions,
      wantedCount: count,
      filledCount: questions.filter((question) => !isAsOrdered(question, order)).length,
      sets: personalised ? needs.map((own) => ({ ...own, questions: choose(own) })) : null,
    };
  });
}

function isAsOrdered(question: AskedQuestion, { topicId, difficulty }: Order): boolean {
  const isOnTopic = topicId === null || question.topicId === topicId;
  return isOnTopic && (difficulty === null || question.difficulty === difficulty);
}

async function readStock(
  db: Database,
  { chapter, language, difficulty, withOwn }: ChapterOrder,
  newId: () => string,
): Promise<Map<string, AskedQuestion[]>> {
  const stock = new Map<string, AskedQuestion[]>();
  const topicIds = chapter.topics.map(({ id }) => id);
  const own = withOwn ? await readOwnQuestions(db, topicIds) : [];
  for (const topic of chapter.topics) {
    const wanted = { topicIds: [topic.id], language, difficulty, count: STOCK_PER_TOPIC };
    const drawn = await readQuestions(db, wanted, newId());
    if (difficulty !== null && drawn.length < STOCK_PER_TOPIC) {
      const mixed = await readQuestions(db, { ...wanted, difficulty: null }, newId());
      drawn.push(...mixed.filter((question) => question.difficulty !== difficulty));
    }
    const filing = { chapterName: chapter.name, topicName: topic.name };
    const written = own.filter((each) => each.topicId === topic.id && each.language === language);
    stock.set(topic.id, [
      ...withoutCopies(drawn, written).map((question) => ({
        ...NO_DETAILS,
        ...question,
        ...filing,
        id: newId(),
      })),
      ...written.map((question) => askedQuestionSchema.parse({ ...question, ...filing })),
    ]);
  }
  return stock;
}

/** A question from the bank to which the teacher gave another key or solution is set as theirs. */
function withoutCopies(drawn: BankQuestion[], written: Question[]): BankQuestion[] {
  if (written.length === 0) return drawn;
  const wordings = new Set(written.map(wordingOf));
  return drawn.filter((question) => !wordings.has(wordingOf(question)));
}

/** A pupil for whom the chapter has nothing left gets no item, and so the class's questions. */
export function assign(
  store: Store,
  { plan, terms }: { plan: Plan; terms: Terms },
): Promise<string> {
  const { title, quizId, marks, questions, sets } = plan;
  const assignmentId = store.newId();
  const items = (sets ?? [])
    .filter((set) => set.questions.length > 0)
    .map((set) => ({
      id: classSheetId(assignmentId, set.pupil.id),
      assignmentId,
      classId: terms.classId,
      enrollmentId: set.pupil.id,
      questions: set.questions,
      deletedAt: null,
    }));

  return store.edit(async ({ save }) => {
    await save('assignmentItems', items);
    await save('assignments', [
      {
        ...terms,
        id: assignmentId,
        teacherId: store.userId,
        title,
        quizId,
        marks,
        questions,
        personalised: sets !== null,
        assignedAt: store.now(),
        withdrawnAt: null,
        deletedAt: null,
      },
    ]);
    return assignmentId;
  });
}
