import type { Random } from '../bank/random';
import type { ImportedQuestion } from './quiz-reading';

export declare function shuffleOptions<Q extends ImportedQuestion>(question: Q, random: Random): Q;
