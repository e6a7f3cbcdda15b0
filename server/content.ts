import { runContentCommand } from './src/content-team/run-command';

process.exitCode = await runContentCommand(process.argv.slice(2));
