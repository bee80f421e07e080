import { findAssetErrors } from './nativeAssets';
import { findAutolinkingErrors, findCodegenErrors, listNativePackages } from './nativeModules';
import { mobileDirectory } from './projectPaths';

const packageNames = listNativePackages();
const errors = [
  ...findAutolinkingErrors(packageNames),
  ...findCodegenErrors(packageNames),
  ...findAssetErrors(mobileDirectory),
];

for (const error of errors) {
  console.error(error);
  process.exitCode = 1;
}
console.log(
  `Checked the assets, and the autolinking and codegen of ${packageNames.length} libraries: ` +
    `${errors.length} errors`,
);
