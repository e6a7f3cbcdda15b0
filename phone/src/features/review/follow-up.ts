import { groupedBy } from '@clicker/core/grouped';
import { analyseQuestions } from '@clicker/core/insights/question-analysis';
import { seededRandom, shuffled } from '@clicker/core/random';
import { correctedActivity } from '@clicker/core/results/corrections';
import { accuracyOf } from '@clicker/core/results/tally';
import { type Topic, topicsOf } from '@clicker/core/results/topics';
import type { AskedQuestion, OwnQuestion } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { readActivities, readCorrections } from '../../store/activities';
import { firstRow } from '../../store/first-row';
import { enrollments } from '../../store/school-tables';
import type { Database, Store } from '../../store/store';
import { tallies } from '../../store/tally-tables';
import { easiestFirst, languageAmong, readLanguages, readQuestions } from '../bank/bank';
import { writeQuiz } from '../library/quizzes';

const QUIZ_LENGTH = 5;
const CANDIDATES = 20;
const ACTIVITIES_LOOKED_AT = 3;

interface Wanted {
  /** The quiz's. Making it again replaces it. */
  id: string;
  classId: string;
  topics: Topic[];
  title: string;
}

/**
 * Saves a short quiz on these topics, and gives its id. It takes questions that the class has not
 * just seen from the bank, and makes up the number with those that the class got most wrong.
 */
export function makeFollowUpQuiz(store: Store, wanted: Wanted): Promise<string> {
  const { id, topics, title } = wanted;
  const topicIds = topics.map(({ id }) => id);

  return store.edit(async (edit) => {
    const missed = await readLatelyAsked(edit.db, wanted);
    const language = languageAmong(
      await readLanguages(edit.db, topicIds),
      missed[0]?.language ?? undefined,
    );
    const drawn = await readQuestions(
      edit.db,
      { topicIds, language, difficulty: null, count: CANDIDATES },
      id,
    );
    const unseen = drawn.filter(({ bankId }) => !missed.some((each) => each.bankId === bankId));
    const fresh = easiestFirst(shuffled(unseen, seededRandom(id)).slice(0, QUIZ_LENGTH)).map(
      (question) => {
        const topicName = topics.find((topic) => topic.id === question.topicId)?.name ?? null;
        return { ...NO_DETAILS, ...question, topicName };
      },
    );

    const questions = [...fresh, ...missed]
      .slice(0, QUIZ_LENGTH)
      .map((each) => ({ ...each, id: store.newId() }));
    await writeQuiz(store, edit, { id, title, language, exam: null, questions });
    return id;
  });
}

/** The class's latest questions on these topics, each once, and the worst answered first. */
async function readLatelyAsked(db: Database, { classId, topics }: Wanted): Promise<OwnQuestion[]> {
  const topicIds = topics.map(({ id }) => id);
  const latest = await db
    .selectDistinct({ id: tallies.activityId })
    .from(tallies)
    .innerJoin(enrollments, eq(enrollments.id, tallies.pupilId))
    .where(and(eq(enrollments.classId, classId), inArray(tallies.topicId, topicIds)))
    .orderBy(desc(tallies.heldAt))
    .limit(ACTIVITIES_LOOKED_AT);
  const ids = latest.map(({ id }) => id);
  const corrections = await readCorrections(db, ids);

  const results = (await readActivities(db, ids)).flatMap((asked) => {
    const activity = correctedActivity(asked, corrections);
    const topicOf = topicsOf(activity);
    return analyseQuestions(activity).flatMap(({ question, tally }) => {
      const topic = topicOf.get(question.id);
      const isWanted = topic && topicIds.includes(topic.id) && hasKey(question);
      // With its topic's name on it, the copy is reported under the same topic.
      return isWanted ? { ...tally, question: { ...question, topicName: topic.name } } : [];
    });
  });
  const ranked = results.sort((a, b) => (accuracyOf(a) ?? 0) - (accuracyOf(b) ?? 0));
  const wordingOf = ({ stem, options, pictureId, figure }: OwnQuestion): string =>
    JSON.stringify([stem, options, pictureId, figure]);
  return [
    ...groupedBy(
      ranked.map(({ question }) => question),
      wordingOf,
    ).values(),
  ].map(firstRow);
}

function hasKey(question: AskedQuestion): question is OwnQuestion {
  return question.correctIndex !== null;
}
