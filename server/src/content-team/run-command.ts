import { UnreadableFile } from '@clicker/core/spreadsheets/unreadable-file';
import { CommanderError } from 'commander';
import { program } from './commands';
import { ContentError } from './content-error';
import { describeFileProblem } from './problem-messages';
import { remark } from './terminal';

const DONE = 0;
const REFUSED = 1;
const WRONG_USAGE = 2;

/** Gives the exit code. */
export async function runContentCommand(words: string[]): Promise<number> {
  try {
    await program.parseAsync(words, { from: 'user' });
    return DONE;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode === 0 ? DONE : WRONG_USAGE;
    remark(reasonFor(error));
    return REFUSED;
  }
}

function reasonFor(error: unknown): string {
  if (error instanceof ContentError) return error.message;
  if (error instanceof UnreadableFile) {
    return `Nothing was imported. ${describeFileProblem(error.problem)}`;
  }
  throw error;
}
