import { UnreadableFile } from '@clicker/core/spreadsheets/unreadable-file';
import { program } from './src/content-team/commands';
import { ContentError } from './src/content-team/content-error';
import { describeFileProblem } from './src/content-team/problem-messages';
import { remark } from './src/content-team/terminal';

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof ContentError) remark(error.message);
  else if (error instanceof UnreadableFile)
    remark(`Nothing was imported. ${describeFileProblem(error.problem)}`);
  else throw error;
  process.exitCode = 1;
}
