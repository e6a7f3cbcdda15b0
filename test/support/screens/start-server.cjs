const { fork } = require('node:child_process');

/** The server gets a process of its own, because Jest's is dressed up as a phone. */
module.exports = async () => {
  const server = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const addresses = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start.')));
  });
  Object.assign(process.env, addresses);
  globalThis.testServer = server;
};
