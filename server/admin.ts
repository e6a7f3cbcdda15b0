import { AdminError } from './src/admin/admin-error';
import { commandFor, USAGE } from './src/admin/commands';
import { configSchema, readEnvironment } from './src/config';
import { connect } from './src/database/connect';

const words = process.argv.slice(2);
const command = commandFor(words);
if (!command) {
  console.error(USAGE);
  process.exit(words[0] === '--help' ? 0 : 1);
}

const { DATABASE_URL } = readEnvironment(configSchema.pick({ DATABASE_URL: true }));
const { db, close } = await connect(DATABASE_URL);
try {
  console.log(await command.run(db, words[1] ?? ''));
} catch (error) {
  if (!(error instanceof AdminError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await close();
}
