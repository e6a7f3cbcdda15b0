import { Command, Option } from 'commander';
import type { ClipTarget } from './attach-clip';
import { checkFile } from './check-file';
import { importChapters } from './import-chapters';
import { importQuestions } from './import-questions';
import { printTopics } from './known-topics';
import { withFile } from './open-file';
import { printMatches } from './search';
import { withStorage } from './storage';
import { printTutorReports } from './tutor-reports';
import { withdraw } from './withdraw';

// A command that needs the templates loads them when it runs, so that the others start without.

export const program = new Command('npm run content --')
  .description("The content team's commands. See docs/content-team.md.")
  .showHelpAfterError()
  .exitOverride();

program
  .command('import <file>')
  .description('Add or correct questions from a CSV or xlsx file')
  .action((path: string) =>
    withStorage(({ db }) => withFile(path, (file) => importQuestions(db, file))),
  );

program
  .command('import-chapters <file>')
  .description("Replace a board's chapters, for the grades and subjects in the file")
  .action((path: string) =>
    withStorage(({ db }) => withFile(path, (file) => importChapters(db, file))),
  );

program
  .command('check <file>')
  .description("Show what the app reads in a teacher's text, GIFT, CSV or xlsx file")
  .option('--json', 'print JSON', false)
  .action((path: string, { json }: { json: boolean }) =>
    withFile(path, (file) => checkFile(file, json)),
  );

program
  .command('topics')
  .description('List the topics that questions can be imported to')
  .action(() => withStorage(({ db }) => printTopics(db)));

program
  .command('find <text>')
  .description('List imported questions by part of their text, with their ids')
  .action((text: string) => withStorage(({ db }) => printMatches(db, text)));

program
  .command('attach-clip <file>')
  .description('Attach an MP4 video to --question ID or --topic ID')
  .addOption(new Option('--question <id>', 'a built-in or imported question').conflicts('topic'))
  .option('--topic <id>', 'a built-in or imported topic')
  .action(async (path: string, _options, command: Command) => {
    const target = clipTargetOf(command);
    const { attachClip } = await import('./attach-clip');
    await withStorage((storage) => withFile(path, (file) => attachClip(storage, file, target)));
  });

program
  .command('reports')
  .description('List what people have reported, by question')
  .option('--json', 'print JSON', false)
  .action(async ({ json }: { json: boolean }) => {
    const { printReports } = await import('./reports');
    await withStorage(({ db }) => printReports(db, json));
  });

program
  .command('tutor-reports')
  .description("List the tutor's replies that pupils have reported")
  .action(() => withStorage(({ db }) => printTutorReports(db)));

program
  .command('withdraw <id>')
  .description('Remove an imported question')
  .action((bankId: string) => withStorage((storage) => withdraw(storage, bankId)));

program
  .command('count')
  .description('Count the different built-in questions')
  .option('--json', 'print JSON', false)
  .action(async ({ json }: { json: boolean }) => {
    const { printCount } = await import('./audit');
    printCount(json);
  });

program
  .command('verify')
  .description('Check every built-in question')
  .action(async () => {
    const { verifyBank } = await import('./audit');
    verifyBank();
  });

function clipTargetOf(command: Command): ClipTarget {
  const { question, topic } = command.opts<{ question?: string; topic?: string }>();
  if (question !== undefined) return { bankId: question };
  if (topic !== undefined) return { topicId: topic };
  return command.error('error: give --question or --topic');
}
