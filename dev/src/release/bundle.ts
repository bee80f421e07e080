import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { minify } from 'terser';
import { findBundleErrors, listSourcePaths, MAX_MINIFIED_BYTES } from './bundleChecks';
import { buildDirectory, nodeModulesDirectory } from './projectPaths';
import { runReactNativeCli } from './reactNativeCli';

const hermescPathByHost: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const hermescPath =
  process.env.HERMES_CLI_PATH ??
  path.join(
    nodeModulesDirectory,
    'hermes-compiler/hermesc',
    hermescPathByHost[process.platform] ?? 'linux64-bin/hermesc',
  );

/** Uses the options that Gradle and Xcode pass. Both give hermesc unminified JavaScript. */
function createBundle(platform: string, bundlePath: string): void {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

/** Metro skips its minifier under the Hermes transform profile, so terser runs on its output. */
async function minifyBundle(bundlePath: string, minifiedPath: string): Promise<void> {
  const { code } = await minify(readFileSync(bundlePath, 'utf8'));
  if (!code) {
    throw new Error(`terser returned no code for ${bundlePath}`);
  }
  writeFileSync(minifiedPath, code);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(buildDirectory, platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const minifiedPath = path.join(outputDirectory, 'index.min.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  console.log(`${platform}: bundling into ${outputDirectory}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  createBundle(platform, bundlePath);
  await minifyBundle(bundlePath, minifiedPath);
  compileBytecode(bundlePath, bytecodePath);

  const minifiedBytes = statSync(minifiedPath).size;
  const sourcePaths = listSourcePaths(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(
    `${platform}: ${sourcePaths.length} modules, ` +
      `${minifiedBytes} of ${MAX_MINIFIED_BYTES} bytes minified, ` +
      `${statSync(bytecodePath).size} bytes of Hermes bytecode`,
  );

  for (const error of findBundleErrors(minifiedBytes, sourcePaths)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
