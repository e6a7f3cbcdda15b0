import { hash } from '@node-rs/argon2';
import { aiConfigSchema, configuredAi } from './src/ai/config';
import { buildServer } from './src/build-server';
import { configSchema, readEnvironment } from './src/config';
import { connect } from './src/database/connect';
import { folderFiles } from './src/files/folder-files';
import { smtpMailer } from './src/mail/smtp-mailer';

const config = readEnvironment(configSchema);
const ai = await configuredAi(readEnvironment(aiConfigSchema));
const { db, close } = await connect(config.DATABASE_URL);
const server = buildServer({
  db,
  ai,
  mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
  files: folderFiles(config.FILES_FOLDER),
  clock: Date.now,
  hashPassword: hash,
  jwtSecret: config.JWT_SECRET,
  trustedProxies: config.TRUSTED_PROXIES,
  log: process.stdout,
});
server.addHook('onClose', close);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}

await server.listen({ host: config.HOST, port: config.PORT });
