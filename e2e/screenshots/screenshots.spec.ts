import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { signInTestLogin } from './sampleSession';
import { loadShots } from './shot';
import { ShotRecorder } from './shotRecorder';
import { contentVariants, stateVariants } from './variants';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // These two rules concern the browser's Tab key. Phones use touch and screen reader gestures.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

async function captureShot(page, stack, shot) {
  const member = shot.login && (await signInTestLogin(stack, shot.login));
  const link = typeof shot.link === 'function' ? await shot.link(member.api) : shot.link;
  const recorder = new ShotRecorder(page, shot, { member, link });
  await page.clock.setFixedTime(test.info().config.metadata.sampleTime);

  await recorder.showContent({});
  await recorder.takePicture('content');
  const violations = await listSeriousViolations(page);
  const screenId = await page
    .getByTestId(/^screen-/)
    .last()
    .getAttribute('data-testid');
  test.info().annotations.push({ type: 'route', description: screenId.replace('screen-', '') });

  await page.emulateMedia({ colorScheme: 'dark' });
  await recorder.takePicture('dark');
  violations.push(...(await listSeriousViolations(page)));
  await page.emulateMedia({ colorScheme: 'light' });
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await recorder.takePicture('offline');

  for (const [name, variant] of Object.entries(contentVariants)) {
    await recorder.showContent(variant);
    await recorder.takePicture(name);
  }
  for (const state of shot.states ?? []) {
    await recorder.openVariant(stateVariants[state]);
    if (state === 'loading') await page.getByRole('progressbar').first().waitFor();
    else await recorder.waitUntilLoaded();
    await recorder.takePicture(state);
  }
  await recorder.saveContactSheet();
  return violations;
}

for (const shot of await loadShots()) {
  test(shot.name, async ({ page, stack }) => {
    const accessibilityViolations = await captureShot(page, stack, shot);

    expect(accessibilityViolations).toEqual([]);
  });
}
