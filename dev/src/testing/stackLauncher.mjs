import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the server and its stand-ins in a child process, publishes their address in TEST_STACK,
 * and returns the function that stops them. It is JavaScript because Jest loads it untransformed.
 */
export async function launchTestStack(options) {
  const child = fork(new URL('stackProcess.ts', import.meta.url), [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [address] = await Promise.race([once(child, 'message'), exit]);
  if (!address?.apiUrl) throw new Error(`the test stack exited with code ${child.exitCode}`);
  process.env.TEST_STACK = JSON.stringify(address);

  return async () => {
    if (child.connected) child.disconnect();
    await exit;
  };
}
