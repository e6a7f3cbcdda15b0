import maths1 from './maths-1.json';
import maths2 from './maths-2.json';
import maths3 from './maths-3.json';
import maths4 from './maths-4.json';
import maths5 from './maths-5.json';
import maths6 from './maths-6.json';
import maths7 from './maths-7.json';
import maths8 from './maths-8.json';
import maths9 from './maths-9.json';
import maths10 from './maths-10.json';
import science6 from './science-6.json';
import science7 from './science-7.json';
import science8 from './science-8.json';
import science9 from './science-9.json';
import science10 from './science-10.json';
import type { Topic } from './topic';

const FILES: Topic[][] = [
  maths1,
  maths2,
  maths3,
  maths4,
  maths5,
  maths6,
  maths7,
  maths8,
  maths9,
  maths10,
  science6,
  science7,
  science8,
  science9,
  science10,
];

export const TOPICS: readonly Topic[] = FILES.flat();

const BY_ID = new Map(TOPICS.map((topic) => [topic.id, topic]));

/** Undefined for a topic that a school or an operator added. */
export function builtInTopic(id: string): Topic | undefined {
  return BY_ID.get(id);
}
