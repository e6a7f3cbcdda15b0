import { type Mastery, restsOnFewAnswers } from '../results/mastery';

export interface CourseProgress {
  strong: number;
  topics: number;
}

/** One lucky answer is not mastery, so a topic counts only once there are enough to be sure. */
export function courseProgressOf(
  topics: readonly { id: string }[],
  masteryByTopic: ReadonlyMap<string, Pick<Mastery, 'level' | 'marked'>>,
): CourseProgress {
  const strong = topics.filter(({ id }) => {
    const mastery = masteryByTopic.get(id);
    return mastery?.level === 'strong' && !restsOnFewAnswers(mastery);
  });
  return { strong: strong.length, topics: topics.length };
}

export function earnsCertificate({ strong, topics }: CourseProgress): boolean {
  return topics > 0 && strong === topics;
}
