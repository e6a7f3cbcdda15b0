import { DAY } from '../durations';
import type { Mastery } from '../results/mastery';

const MAX_RECOMMENDATIONS = 4;
const MAX_TO_MEND = 2;
const FADES_AFTER = 21 * DAY;

export interface TopicRecord extends Mastery {
  lastAt: number;
}

export type Recommendation<Topic> =
  | { topic: Topic; reason: 'weak' | 'developing' | 'fading'; record: TopicRecord }
  | { topic: Topic; reason: 'new'; record: null };

/**
 * What to practise: the least secure topics, a strong one that has been left for long, and then
 * the next untried topic of each course. `courses` lists each course's topics in teaching order.
 */
export function recommend<Topic extends { id: string }>(
  courses: readonly (readonly Topic[])[],
  records: ReadonlyMap<string, TopicRecord>,
  now: number,
): Recommendation<Topic>[] {
  const tried = courses.flat().flatMap((topic) => {
    const record = records.get(topic.id);
    if (!record) return [];
    const reason = record.level === 'strong' ? ('fading' as const) : record.level;
    return { topic, reason, record };
  });
  const toMend = tried
    .filter(({ reason }) => reason !== 'fading')
    .sort((a, b) => a.record.accuracy - b.record.accuracy || b.record.lastAt - a.record.lastAt);
  const fading = tried
    .filter(({ reason, record }) => reason === 'fading' && now - record.lastAt >= FADES_AFTER)
    .sort((a, b) => a.record.lastAt - b.record.lastAt);
  const untried = courses
    .flatMap((topics) => nextUntried(topics, records) ?? [])
    .map((topic) => ({ topic, reason: 'new' as const, record: null }));

  const ranked = [
    ...toMend.slice(0, MAX_TO_MEND),
    ...fading.slice(0, 1),
    ...untried,
    ...toMend.slice(MAX_TO_MEND),
  ];
  // Two boards may share a topic.
  const byTopic = new Map(ranked.map((each) => [each.topic.id, each]));
  return [...byTopic.values()].slice(0, MAX_RECOMMENDATIONS);
}

/** The one after the furthest that the student has reached, or else the first that they skipped. */
function nextUntried<Topic extends { id: string }>(
  topics: readonly Topic[],
  records: ReadonlyMap<string, TopicRecord>,
): Topic | undefined {
  const furthest = topics.findLastIndex(({ id }) => records.has(id));
  return topics[furthest + 1] ?? topics.find(({ id }) => !records.has(id));
}
