import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const NARROW = { width: 320, height: 640 };

export async function findAccessFaults(page: Page) {
  // Sending and compiling axe is much of a check's cost, so a page gets it only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Fails on a serious or critical fault of accessibility. With SCREENSHOTS set to a folder, also saves the screen, as it is and at 320 wide. */
export async function checkScreen(page: Page, name: string) {
  // A sheet or toast that is still fading in has not reached its contrast yet.
  await expect.poll(() => findAccessFaults(page), { message: name, timeout: 15_000 }).toEqual([]);

  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const size = page.viewportSize()!;
  await page.screenshot({ path: join(folder, `${name}.png`) });
  await page.setViewportSize(NARROW);
  await page.waitForTimeout(300);
  await page.screenshot({ path: join(folder, '320', `${name}.png`) });
  await page.setViewportSize(size);
}
