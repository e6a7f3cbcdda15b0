import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface Options {
  port?: number;
  /** Turns every mail away with this reply. */
  refuse?: (message: string) => string;
}

/** A real SMTP server on loopback, which wants a password. It stops when the test ends. */
export async function startSmtpServer({ port = 0, refuse }: Options = {}) {
  const received: { from: string; to: string; message: string }[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      done(password === 'smtp-password' ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      received.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, message });
      done(refuse && new Error(refuse(message)));
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const stop = () => new Promise<void>((resolve) => smtp.close(resolve));
  onTestFinished(stop);

  const address = smtp.server.address();
  const url = `smtp://clicker:smtp-password@127.0.0.1:${address.port}`;
  return { url, port: address.port, received, stop };
}
