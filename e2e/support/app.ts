import type { Locator, Page } from '@playwright/test';
import type { StackAddress } from '@sivitas/dev/testing/stackConnection';
import { createStoredSession, type SessionHolder } from '@sivitas/dev/testing/storedSession';
import type { TestFile } from '@sivitas/server/testing/apiClient';
import type { TestMember } from '@sivitas/server/testing/factories';

/** Starts the app on a phone that holds only `member`'s session, at the deep link path `link`. */
export async function openApp(
  page: Page,
  { member, link = '' }: { member?: SessionHolder; link?: string } = {},
): Promise<void> {
  const { apiUrl }: StackAddress = JSON.parse(process.env.TEST_STACK ?? '');
  const storedSession = member && (await createStoredSession(member));
  // Any page of the app's origin gives access to its storage.
  await page.goto(`${apiUrl}/dev/mail/messages.json`);
  await page.evaluate(entry => {
    localStorage.clear();
    if (entry) localStorage.setItem(...entry);
  }, storedSession);
  await page.goto(`${apiUrl}/dev/app/${link}`);
}

/** Signs in from the Sign-in screen, through the identity provider. */
export async function signInThroughProvider(page: Page, member: TestMember): Promise<void> {
  await page
    .getByRole('textbox', { name: 'Institution domain' })
    .fill(member.campus.institution.ssoDomain);
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Email' }).fill(member.email);
  await pressButton(page, 'Sign in');
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Ignores the screens that are mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

/** Opens a date, time or timestamp field and answers its picker. */
export async function pickDateTime(
  page: Page,
  label: string,
  values: { date?: string; time?: string },
): Promise<void> {
  await pressButton(page, new RegExp(`^${label}.*:`));
  for (const [mode, value] of Object.entries({ date: values.date, time: values.time })) {
    if (!value) continue;
    await page.locator(`input[type=${mode}]`).fill(value);
    await pressButton(page, /^(Next|Done)$/);
  }
}

/** Presses the button that opens a file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  file: TestFile & { mimeType: string },
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: file.name,
    mimeType: file.mimeType,
    buffer: Buffer.from(file.bytes),
  });
}
