import { test as baseTest, expect } from '@playwright/test';
import { connectToTestStack, type StackConnection } from '@sivitas/dev/testing/stackConnection';
import { insertCampus, type Campus } from '@sivitas/server/testing/factories';

export const test = baseTest.extend<{ campus: Campus }, { stack: StackConnection }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture): Promise<void> => {
      const stack = connectToTestStack();
      await provideFixture(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** A new institution, so that tests share no data. */
  campus: async ({ stack }, provideFixture) => provideFixture(await insertCampus(stack)),

  page: async ({ page }, provideFixture) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
