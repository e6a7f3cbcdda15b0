import english1 from './english-1.json';
import english2 from './english-2.json';
import english3 from './english-3.json';
import english4 from './english-4.json';
import english5 from './english-5.json';
import english6 from './english-6.json';
import english7 from './english-7.json';
import english8 from './english-8.json';
import english9 from './english-9.json';
import english10 from './english-10.json';
import evs3 from './evs-3.json';
import evs4 from './evs-4.json';
import evs5 from './evs-5.json';
import hindi1 from './hindi-1.json';
import hindi2 from './hindi-2.json';
import hindi3 from './hindi-3.json';
import hindi4 from './hindi-4.json';
import hindi5 from './hindi-5.json';
import hindi6 from './hindi-6.json';
import hindi7 from './hindi-7.json';
import hindi8 from './hindi-8.json';
import hindi9 from './hindi-9.json';
import hindi10 from './hindi-10.json';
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
import social6 from './social-6.json';
import social7 from './social-7.json';
import social8 from './social-8.json';
import social9 from './social-9.json';
import social10 from './social-10.json';
import type { Topic } from './topic';

const FILES: Topic[][] = [
  english1,
  english2,
  english3,
  english4,
  english5,
  english6,
  english7,
  english8,
  english9,
  english10,
  evs3,
  evs4,
  evs5,
  hindi1,
  hindi2,
  hindi3,
  hindi4,
  hindi5,
  hindi6,
  hindi7,
  hindi8,
  hindi9,
  hindi10,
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
  social6,
  social7,
  social8,
  social9,
  social10,
];

export const TOPICS: readonly Topic[] = FILES.flat();

const BY_ID = new Map(TOPICS.map((topic) => [topic.id, topic]));

/** Undefined for a topic that a school or an operator added. */
export function builtInTopic(id: string): Topic | undefined {
  return BY_ID.get(id);
}
