import type { Question } from '../rows/question';

export declare function quizCsv(questions: Question[]): string;
