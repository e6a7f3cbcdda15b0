import { nameKey } from '../text/name-key';
import { subjectKey } from './course';
import { skipRow } from './row-problem';

/** A topic in one of the places where it is taught. */
export interface KnownTopic {
  id: string;
  name: string;
  /** Such as its name in other languages. */
  otherNames: string[];
  grade: number;
  subject: string;
}

interface Place {
  grade?: number;
  subject?: string;
}

/** By id, or by name within as much of a place as is given. A name of two topics skips the row. */
export type FindTopic = (idOrName: string, place: Place) => KnownTopic | undefined;

export function topicFinder(topics: readonly KnownTopic[]): FindTopic {
  const byId = new Map(topics.map((topic) => [nameKey(topic.id), topic]));
  const byName = new Map<string, KnownTopic[]>();
  for (const topic of topics) {
    for (const key of new Set([topic.name, ...topic.otherNames].map(nameKey))) {
      byName.set(key, [...(byName.get(key) ?? []), topic]);
    }
  }

  return (idOrName, place) => {
    const key = nameKey(idOrName);
    if (byId.has(key)) return byId.get(key);

    const matches = byName.get(key)?.filter((topic) => isIn(place, topic)) ?? [];
    const topicIds = [...new Set(matches.map(({ id }) => id))];
    if (topicIds.length > 1) skipRow({ code: 'ambiguousTopic', value: idOrName, topicIds });
    return matches[0];
  };
}

function isIn({ grade, subject }: Place, topic: KnownTopic): boolean {
  if (grade !== undefined && grade !== topic.grade) return false;
  return subject === undefined || subjectKey(subject) === subjectKey(topic.subject);
}
