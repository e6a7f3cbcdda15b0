import type { Chapter } from '@clicker/core/curriculum/chapter';
import LISTED from './ncert-chapters.json';
import { builtInTopic } from './topics/index';
import { translation } from './topics/topic';

const LANGUAGE_SUBJECTS = ['English', 'Hindi'];

/** NCERT's chapters. A board with no list of its own uses them. */
export const NCERT_CHAPTERS: readonly Chapter[] = LISTED.map(({ topicIds, ...chapter }) => {
  const language = chapter.subject === 'Hindi' ? 'hi' : 'en';
  return {
    ...chapter,
    topics: topicIds.map((id) => ({
      id,
      name: translation(builtInTopic(id)?.name ?? {}, language),
    })),
  };
});

/** Such a chapter is a story or a poem. Its questions are on its grade's language skills instead. */
export function isLanguagePractice(chapterId: string): boolean {
  return NCERT_CHAPTERS.some(
    ({ id, subject }) => id === chapterId && LANGUAGE_SUBJECTS.includes(subject),
  );
}

export interface FoundTopic extends Pick<Chapter, 'grade' | 'subject'> {
  id: string;
  name: string;
}

/** The bank's topics whose name, in any language, has each of the typed words in it. */
export function findTopics(typed: string): FoundTopic[] {
  const words = typed.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];

  const found = new Map<string, FoundTopic>();
  for (const { grade, subject, topics } of NCERT_CHAPTERS) {
    for (const topic of topics) {
      const names = Object.values(builtInTopic(topic.id)?.name ?? {})
        .join(' ')
        .toLowerCase();
      if (words.every((word) => names.includes(word)))
        found.set(topic.id, { ...topic, grade, subject });
    }
  }
  return [...found.values()];
}
