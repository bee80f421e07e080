import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { findBundleErrors, listSourcePaths } from './bundleChecks';
import { repositoryDirectory } from './projectPaths';

describe('findBundleErrors', () => {
  it('accepts a bundle of exactly 4,500,000 bytes', () => {
    expect(findBundleErrors(4_500_000, [])).toEqual([]);
  });

  it('rejects a bundle one byte above the budget', () => {
    expect(findBundleErrors(4_500_001, [])).toEqual(['minifiedBytes (4500001) must be <= 4500000']);
  });

  it.each([
    'dev/preview/index.tsx',
    'mobile/src/testing/renderApp.tsx',
    'node_modules/react-native-web/dist/index.js',
  ])('rejects a bundle that contains %s', relativePath => {
    const sourcePath = path.join(repositoryDirectory, relativePath);

    expect(findBundleErrors(1, [sourcePath])).toEqual([expect.stringContaining(sourcePath)]);
  });

  it("accepts a library's own dev directory", () => {
    const sourcePath = path.join(repositoryDirectory, 'node_modules/library/dev/index.js');

    expect(findBundleErrors(1, [sourcePath])).toEqual([]);
  });
});

describe('listSourcePaths', () => {
  it('returns the sources of every section', () => {
    const sections = [{ map: { sources: ['a.ts'] } }, { map: { sources: ['b.ts'] } }];

    expect(listSourcePaths(JSON.stringify({ sections }))).toEqual(['a.ts', 'b.ts']);
  });

  it('throws for a source map without sections', () => {
    expect(() => listSourcePaths(JSON.stringify({ sources: ['a.ts'] }))).toThrow('sections');
  });
});
