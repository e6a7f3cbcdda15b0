import type { QuizReading } from './quiz-reading';

export const MAX_IMPORT_BYTES = 2_000_000;

export declare function readPastedQuiz(text: string): QuizReading;
export declare function readQuizFile(bytes: Uint8Array): QuizReading;
