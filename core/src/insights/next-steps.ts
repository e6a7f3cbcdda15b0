import { groupedBy } from '../grouped';
import type { Activity } from '../results/activity';
import { classTopicTallies } from '../results/activity-tallies';
import { levelOf, type MasteryLevel } from '../results/mastery';
import { accuracyOf, type Tally, tallyOf } from '../results/tally';
import type { Topic } from '../results/topics';

const MAX_TO_RETEACH = 3;

export type TopicResult = Topic & Tally;

export interface NextSteps {
  reteach: TopicResult[];
  /** The one that the most pupils made, where the questions name their mistakes. */
  mistake: { text: string; pupilCount: number } | null;
  /** Those who got less than half of their questions right, the lowest first. */
  needHelp: (Tally & { pupilId: string })[];
}

export function nextStepsAfter(activity: Activity): NextSteps {
  const topics = classTopicTallies(activity).flatMap(({ topicId: id, name, ...tally }) =>
    id === null || name === null ? [] : { ...tally, id, name },
  );
  const pupils = activity.papers.map(({ pupilId, questionIds, answers }) => ({
    ...tallyOf(questionIds.length, answers),
    pupilId,
  }));
  return {
    reteach: toReteach(topics),
    mistake: commonestMistake(activity),
    needHelp: pupils
      .filter(({ correct, asked }) => correct < asked / 2)
      .sort((a, b) => a.correct / a.asked - b.correct / b.asked),
  };
}

/** The weakest topics. With none weak, the one that is furthest from strong. */
export function toReteach<Result extends Tally>(topics: readonly Result[]): Result[] {
  const weak = weakestFirst(topics, 'weak').slice(0, MAX_TO_RETEACH);
  return weak.length > 0 ? weak : weakestFirst(topics, 'developing').slice(0, 1);
}

/** Those with no accuracy come last. */
export function lowestFirst<Result extends Tally>(results: readonly Result[]): Result[] {
  return [...weakestFirst(results), ...results.filter(({ marked }) => marked === 0)];
}

/** Those with an accuracy, at one level or at any. */
export function weakestFirst<Result extends Tally>(
  results: readonly Result[],
  level?: MasteryLevel,
): Result[] {
  return results
    .filter((result) => {
      const accuracy = accuracyOf(result);
      return accuracy !== null && (level === undefined || levelOf(accuracy) === level);
    })
    .sort((a, b) => a.correct / a.marked - b.correct / b.marked || b.marked - a.marked);
}

function commonestMistake({ questions, papers }: Activity): NextSteps['mistake'] {
  const mistakesOf = new Map(questions.map(({ id, mistakes }) => [id, mistakes]));
  const made = papers.flatMap(({ pupilId, answers }) =>
    answers.flatMap(({ questionId, choice }) => {
      const mistake = mistakesOf.get(questionId)?.find(({ option }) => option === choice);
      return mistake ? { text: mistake.text, pupilId } : [];
    }),
  );
  const counted = Array.from(
    groupedBy(made, ({ text }) => text),
    ([text, own]) => ({
      text,
      pupilCount: new Set(own.map(({ pupilId }) => pupilId)).size,
    }),
  );
  return counted.sort((a, b) => b.pupilCount - a.pupilCount)[0] ?? null;
}
