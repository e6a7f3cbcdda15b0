import { MAX_WEAK_TOPICS } from '@clicker/core/ai/lesson-plan';
import { toReteach } from '@clicker/core/insights/next-steps';
import type { Class } from '@clicker/core/rows/class';
import type { Database } from '../../store/store';
import { readClass } from '../classes/classes';
import { readClassTotals } from '../insights/class-insights';

export interface ClassNeeds extends Pick<Class, 'grade' | 'board'> {
  /** Those that the class's insights say to reteach. */
  weakTopics: string[];
}

export async function readClassNeeds(db: Database, classId: string): Promise<ClassNeeds> {
  const { grade, board } = await readClass(db, classId);
  const { topics } = await readClassTotals(db, classId, null);
  const weakTopics = toReteach(topics)
    .slice(0, MAX_WEAK_TOPICS)
    .map(({ name }) => name);
  return { grade, board, weakTopics };
}
