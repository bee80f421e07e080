import { join } from 'node:path';
import { expect, type Page, type Request } from '@playwright/test';
import { REPOSITORY_ROOT } from '@sivitas/dev/paths';
import type { SessionHolder } from '@sivitas/dev/testing/storedSession';
import { createI18n } from '../../mobile/src/shared/i18n/i18n';
import { openApp } from '../support/app';
import type { Shot } from './shot';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'screenshots');

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const CONTACT_SHEET_COLUMN_COUNT = 5;

function isScreenRequest({ pathname }: URL): boolean {
  return !/^\/(dev\/|images\/|health\/|me$)/.test(pathname);
}

/** Shows one shot in its variants and saves the pictures. */
export class ShotRecorder {
  private readonly pictures = new Map<string, Buffer>();
  private readonly openRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly shot: Shot,
    private readonly launch: { member?: SessionHolder; link?: string },
  ) {
    page.on('request', request => this.openRequests.add(request));
    page.on('requestfinished', request => this.openRequests.delete(request));
    page.on('requestfailed', request => this.openRequests.delete(request));
  }

  async openVariant({ language = 'en', isSmallPhone, answerRequest }: Variant): Promise<void> {
    const { page } = this;
    const { viewport, insets } = isSmallPhone ? SMALL_PHONE : REGULAR_PHONE;
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.setViewportSize(viewport);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(
      value => Object.defineProperty(navigator, 'language', { value, configurable: true }),
      language,
    );
    if (answerRequest) {
      await page.route(isScreenRequest, route =>
        route.request().method() === 'GET' ? answerRequest(route) : route.fallback(),
      );
    }
    this.openRequests.clear();
    await openApp(page, this.launch);
    await page
      .getByTestId(/^screen-/)
      .last()
      .waitFor();
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    await expect.poll(() => this.openRequests.size, { intervals: [50] }).toBe(0);
  }

  async showContent(variant: Variant): Promise<void> {
    await this.openVariant(variant);
    await this.waitUntilLoaded();
    await this.shot.prepare?.(this.page, createI18n(variant.language ?? 'en').t);
    if (!this.shot.isBusy) await this.waitUntilLoaded();
  }

  /** Waits for two identical frames, so that no picture shows a layout in progress. */
  async takePicture(variantName: string): Promise<void> {
    const path = join(OUTPUT_DIRECTORY, this.shot.name, `${variantName}.png`);
    await expect(async () => {
      const previous = this.pictures.get(variantName);
      const current = await this.page.screenshot({ path, animations: 'disabled' });
      this.pictures.set(variantName, current);
      expect(previous?.equals(current)).toBe(true);
    }).toPass({ intervals: [50], timeout: 30_000 });
  }

  /** Puts every picture of the shot side by side in one image. */
  async saveContactSheet(): Promise<void> {
    const figures = Array.from(
      this.pictures,
      ([name, picture]) =>
        `<div>${name}<br><img src="data:image/png;base64,${picture.toString('base64')}" style="border-radius: 24px"></div>`,
    );
    await this.page.goto('about:blank');
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.setViewportSize({ width: CONTACT_SHEET_COLUMN_COUNT * 398 + 8, height: 100 });
    await this.page.setContent(
      `<body style="display: flex; flex-wrap: wrap; gap: 8px; font: 16px/24px sans-serif; background: #cfd4de">${figures.join('')}</body>`,
    );
    await this.page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${this.shot.name}.png`),
      fullPage: true,
    });
  }
}
