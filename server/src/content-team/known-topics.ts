import { NCERT_CHAPTERS } from '@clicker/content/curriculum';
import { builtInTopic } from '@clicker/content/topics/index';
import type { KnownTopic } from '@clicker/core/import/topic-finder';
import type { Database } from '../database/connect';
import { importedChapters } from '../tables/imported-chapters';
import { print } from './terminal';

/** The topics of NCERT's chapters and of imported ones, once for each grade and subject they are in. */
export async function readKnownTopics(db: Database): Promise<KnownTopic[]> {
  const imported = await db
    .select()
    .from(importedChapters)
    .orderBy(importedChapters.grade, importedChapters.position);
  const known = new Map<string, KnownTopic>();
  for (const { grade, subject, topics } of [...NCERT_CHAPTERS, ...imported]) {
    for (const { id, name } of topics) {
      const key = JSON.stringify([id, grade, subject]);
      const otherNames = Object.values(builtInTopic(id)?.name ?? {}).flatMap(
        (other) => other ?? [],
      );
      if (!known.has(key)) known.set(key, { id, name, otherNames, grade, subject });
    }
  }
  return [...known.values()];
}

export async function printTopics(db: Database): Promise<void> {
  for (const { id, grade, subject, name } of await readKnownTopics(db)) {
    print(`${id}  ${subject}, grade ${grade}: ${name}`);
  }
}
