import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { mobileDirectory, nodeModulesDirectory } from './projectPaths';

const cliPath = path.join(nodeModulesDirectory, 'react-native/cli.js');

/** Runs `react-native` in mobile/ and returns its standard output. Throws on a nonzero status. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: mobileDirectory,
    encoding: 'utf8',
  });
}
