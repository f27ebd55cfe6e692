import { join } from 'node:path';
import { expect, type Page, type Request } from '@playwright/test';
import { findAccessFaults } from '../check-screen';
import { textScales, textSizes } from './from-app';
import { findLayoutFaults } from './layout-faults';

export const softly = expect.configure({ soft: true });

export const NARROW = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 800 };

/** Stands in for a phone's largest text, and on a public page for a zoom of 200%. */
const LARGE_TEXT = Object.entries(textSizes)
  .map(([name, [size, lineHeight]]) => {
    const scale = name === 'figure' ? textScales.limited : textScales.most;
    return `#root .text-${name}:not([style*=font-size]){font-size:${size! * scale}px;line-height:${lineHeight! * scale}px}`;
  })
  .concat('body>:is(aside,header,main,footer){zoom:2}')
  .join('');

/** Takes one page through many screens, and notes every fault instead of stopping at the first. */
export class Tour {
  private readonly unanswered = new Set<Request>();

  constructor(readonly page: Page) {
    page.on('request', (request) => request.resourceType() === 'fetch' && this.unanswered.add(request));
    page.on('response', (response) => this.unanswered.delete(response.request()));
    page.on('requestfailed', (request) => this.unanswered.delete(request));
  }

  get busyMarks() {
    return this.page.getByRole('progressbar', { name: /^Loading$/ });
  }

  /** Moves as the browser's own Back does, which costs far less than loading the app again. */
  async go(path: string) {
    await this.page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.drawn();
  }

  /** Waits until the screen has all that it asked for. */
  async settle() {
    await expect(async () => {
      expect(this.unanswered.size).toBe(0);
      await this.drawn();
      expect(this.unanswered.size + (await this.busyMarks.count())).toBe(0);
    }).toPass({ intervals: [30], timeout: 20_000 });
  }

  /** Checks the layout at 320 wide. With SCREENSHOTS set to a folder, also saves the screen at both widths. */
  async look(state: string, name: string) {
    await this.expectLayout(`${name}, ${state}`);
    if (!process.env.SCREENSHOTS) return;
    await this.save(`${state}-320`, name);
    await this.at(USUAL, () => this.save(`${state}-390`, name));
  }

  /** Adds what is checked once for each screen: access and large text, and for the pictures a wide window. */
  async lookClosely(name: string) {
    await softly.poll(() => findAccessFaults(this.page), { message: `${name}, access` }).toEqual([]);
    await this.look('full', name);
    const largeText = await this.page.addStyleTag({ content: LARGE_TEXT });
    await this.at(USUAL, async () => {
      await this.expectLayout(`${name}, large text`);
      await this.save('large-text', name);
      await largeText.evaluate((style) => style.parentNode!.removeChild(style));
    });
    if (!process.env.SCREENSHOTS) return;
    await this.at({ ...NARROW, height: 1700 }, () => this.save('whole-320', name));
    await this.at(WIDE, () => this.save('wide', name));
  }

  async at(size: typeof NARROW, work: () => Promise<unknown>) {
    await this.page.setViewportSize(size);
    await this.drawn();
    await work();
    await this.page.setViewportSize(NARROW);
  }

  private async expectLayout(label: string) {
    // A list takes a frame or two to measure its rows.
    await softly.poll(() => this.page.evaluate(findLayoutFaults), { message: label, intervals: [100] }).toEqual([]);
  }

  private async save(folder: string, name: string) {
    const { SCREENSHOTS } = process.env;
    if (SCREENSHOTS) await this.page.screenshot({ path: join(SCREENSHOTS, folder, `${name}.png`) });
  }

  private drawn() {
    return this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }
}
