import path from 'node:path';
import { z } from 'zod';
import { nodeModulesDirectory, repositoryDirectory } from './projectPaths';

export const MAX_MINIFIED_BYTES = 4_500_000;

const forbiddenDirectories = [
  path.join(repositoryDirectory, 'dev'),
  path.join(repositoryDirectory, 'mobile/src/testing'),
  path.join(nodeModulesDirectory, 'react-native-web'),
];

// Metro writes an index map with one section per module.
const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })).min(1),
});

export function listSourcePaths(sourceMapJson: string): string[] {
  const { sections } = sourceMapSchema.parse(JSON.parse(sourceMapJson));
  return sections.flatMap(section => section.map.sources);
}

export function findBundleErrors(minifiedBytes: number, sourcePaths: string[]): string[] {
  const errors = sourcePaths
    .filter(isForbiddenSource)
    .map(sourcePath => `${sourcePath} must not be in a release bundle`);
  if (minifiedBytes > MAX_MINIFIED_BYTES) {
    errors.push(`minifiedBytes (${minifiedBytes}) must be <= ${MAX_MINIFIED_BYTES}`);
  }
  return errors;
}

function isForbiddenSource(sourcePath: string): boolean {
  return forbiddenDirectories.some(directory => sourcePath.startsWith(directory + path.sep));
}
