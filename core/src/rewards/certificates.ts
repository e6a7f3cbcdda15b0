import type { Mastery } from '../results/mastery';

export interface CourseProgress {
  strong: number;
  topics: number;
}

export function courseProgressOf(
  topics: readonly { id: string }[],
  masteryByTopic: ReadonlyMap<string, Pick<Mastery, 'level'>>,
): CourseProgress {
  const strong = topics.filter(({ id }) => masteryByTopic.get(id)?.level === 'strong');
  return { strong: strong.length, topics: topics.length };
}

export function earnsCertificate({ strong, topics }: CourseProgress): boolean {
  return topics > 0 && strong === topics;
}
