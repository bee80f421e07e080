import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../..');
const LOG_TIMEOUT_MS = 45_000;

/** The process inherits none of the developer's Sivitas variables. */
function spawnScript(script: string, scriptArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn('npm', ['run', '--silent', script, '--', ...scriptArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });
  return { child, output, result };
}

export function runCli(cliArguments: string[], environment: NodeJS.ProcessEnv = {}) {
  return spawnScript('cli', cliArguments, environment).result;
}

export function spawnServer(environment: NodeJS.ProcessEnv) {
  const { child, output, result } = spawnScript('start', [], {
    LISTEN_HOST: '127.0.0.1',
    ...environment,
  });

  /** Resolves with the log entry that has this message. */
  async function waitForLog(message: string) {
    await vi.waitFor(() => expect(output.stdout, output.stderr).toContain(message), LOG_TIMEOUT_MS);
    return JSON.parse(output.stdout.split('\n').find(line => line.includes(message)) ?? '');
  }

  return { child, result, waitForLog };
}
