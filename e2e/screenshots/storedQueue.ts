import type { Page } from '@playwright/test';
import type { PendingWrite, PendingWriteInput } from '../../mobile/src/core/pendingWrites';

/**
 * Restarts the app at `link` with `writes` in the signed-in member's queue. Each write must be
 * refused or depend on a refused one, so that nothing is sent.
 */
export async function restartWithQueue(
  page: Page,
  link: string,
  writes: (PendingWriteInput & Pick<PendingWrite, 'refusalCode'>)[],
): Promise<void> {
  await page.evaluate(inputs => {
    const session = JSON.parse(JSON.parse(localStorage.getItem('persist:session') ?? '').current);
    const owner = { memberId: session.member.id, createdAt: new Date().toISOString() };
    const slice = { writes: JSON.stringify(inputs.map(input => ({ ...input, ...owner }))) };
    localStorage.setItem('persist:pendingWrites', JSON.stringify(slice));
  }, writes);
  await page.goto(new URL(`/dev/app/${link}`, page.url()).href);
  await page.getByRole('alert').first().waitFor();
}
