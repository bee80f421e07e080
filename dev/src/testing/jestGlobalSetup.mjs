import { launchTestStack } from './stackLauncher.mjs';

export default async function startTestStack() {
  globalThis.stopTestStack = await launchTestStack({});
}
