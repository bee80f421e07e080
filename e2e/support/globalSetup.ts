import type { FullConfig } from '@playwright/test';
import { launchTestStack } from '../../dev/src/testing/stackLauncher.mjs';

export default function startTestStack({ metadata }: FullConfig): Promise<() => Promise<void>> {
  return launchTestStack({ hasPreview: true, sampleTime: metadata.sampleTime });
}
