import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { buildDirectory, mobileDirectory, nodeModulesDirectory } from './projectPaths';
import { runReactNativeCli } from './reactNativeCli';

const platforms = ['android', 'ios'];

const packageManifestSchema = z.object({
  dependencies: z.record(z.string(), z.string()).default({}),
  codegenConfig: z.object({ name: z.string() }).optional(),
});

const autolinkingSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

/** Returns the app's dependencies that contain native code. */
export function listNativePackages(): string[] {
  return Object.keys(readPackageManifest(mobileDirectory).dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      existsSync(path.join(nodeModulesDirectory, packageName, 'android')),
  );
}

export function findAutolinkingErrors(packageNames: string[]): string[] {
  const { dependencies } = autolinkingSchema.parse(JSON.parse(runReactNativeCli(['config'])));
  return platforms.flatMap(platform =>
    packageNames
      .filter(packageName => !dependencies[packageName]?.platforms[platform])
      .map(packageName => `${packageName} is not autolinked on ${platform}`),
  );
}

export function findCodegenErrors(packageNames: string[]): string[] {
  const specNames = packageNames.flatMap(
    packageName =>
      readPackageManifest(path.join(nodeModulesDirectory, packageName)).codegenConfig?.name ?? [],
  );
  return platforms.flatMap(platform => {
    const generatedPaths = runCodegen(platform);
    return specNames
      .filter(specName => !generatedPaths.some(generatedPath => generatedPath.includes(specName)))
      .map(specName => `Codegen generated no file for ${specName} on ${platform}`);
  });
}

/** Returns the relative paths of the generated files. */
function runCodegen(platform: string): string[] {
  const outputDirectory = path.join(buildDirectory, 'codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
}

function readPackageManifest(directory: string): z.infer<typeof packageManifestSchema> {
  const manifestJson = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return packageManifestSchema.parse(JSON.parse(manifestJson));
}
