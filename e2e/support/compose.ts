import type { Page } from '@playwright/test';
import { blankImage } from '../../server/posts/testing';

export async function photos(...colours: string[]) {
  return Promise.all(colours.map((colour) => blankImage(640, 480, colour).jpeg().toBuffer()));
}

/** Presses a button that opens the system's picker, and picks these files in it. */
export async function pickFiles(page: Page, button: string, files: Buffer[], mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(files.map((buffer, index) => ({ name: `file-${index}`, mimeType, buffer })));
}

export async function startPost(page: Page, text: string, kind = 'Post') {
  await page.getByRole('button', { name: 'Compose' }).click();
  await page.getByRole('radio', { name: kind, exact: true }).click();
  await page.getByLabel('Text', { exact: true }).fill(text);
}

export function pressPublish(page: Page) {
  return page.getByRole('button', { name: 'Publish', exact: true }).click();
}

export function cardOf(page: Page, text: string) {
  return page.getByTestId('post').filter({ hasText: text, visible: true });
}
