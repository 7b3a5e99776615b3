const { fork } = require('node:child_process');
const { once } = require('node:events');

/** The embedded database can't load inside Jest, so the stand-in is a process of its own. */
module.exports = async () => {
  const standIn = fork(require.resolve('../../../server/src/testing/standIn.ts'), {
    // Optimising the database's WebAssembly costs more than these few queries would gain.
    execArgv: ['--liftoff-only', '--import', 'tsx'],
  });
  const [url] = await once(standIn, 'message', { signal: AbortSignal.timeout(120_000) });
  process.env.STAND_IN_URL = url;
  standIn.unref();
  standIn.channel.unref();
};
