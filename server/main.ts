import { buildServer } from './src/build-server';
import { configSchema } from './src/config';
import { connect } from './src/database/connect';

const { data: config, error } = configSchema.safeParse(process.env);
if (error) {
  for (const issue of error.issues) console.error(issue.message);
  process.exit(1);
}

const { db, close } = await connect(config.DATABASE_URL);
const server = buildServer({
  db,
  clock: Date.now,
  jwtSecret: config.JWT_SECRET,
  log: process.stdout,
});
server.addHook('onClose', close);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}

await server.listen({ host: config.HOST, port: config.PORT });
