import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import type { Client } from '../../server/testing/client';
import { makeBlank, startDemo } from './demo';

export { checkScreen } from './check-screen';
export { expect };

interface Fixtures {
  /** `test.use({ withSamples: true })` gives the demo its sample people. */
  withSamples: boolean;
  /** A `vouch demo` process of this test's own. */
  demo: Awaited<ReturnType<typeof startDemo>>;
  /** Opens a path of the server in a new browser, signed in as `user` unless that is null. */
  open(user: Client | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

/** Every test fails if a page throws or asks another host for anything, or if the books end up wrong. */
export const test = base.extend<Fixtures, { blankFolder?: string }>({
  withSamples: [false, { option: true }],

  blankFolder: [
    async ({}, provide) => {
      const blank = await makeBlank();
      await provide(blank?.dataFolder);
      await blank?.remove();
    },
    { scope: 'worker' },
  ],

  async demo({ withSamples, blankFolder }, provide) {
    const demo = await startDemo(withSamples, blankFolder);
    await provide(demo);
    expect(await demo.books().finally(demo.remove)).toMatchObject({ balanced: true });
    expect(demo.output()).not.toContain('"level":50');
  },

  async open({ browser, demo }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (user, path = '/app/', options = {}) => {
      const localStorage = user
        ? [
            { name: 'vouch.token', value: user.token! },
            { name: 'vouch.user', value: JSON.stringify(await user.call('GET /me')) },
          ]
        : [];
      const context = await browser.newContext({
        baseURL: demo.url,
        storageState: { cookies: [], origins: [{ origin: demo.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(`The page threw: ${error.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== demo.url)
          faults.push(`Another host was asked for ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});
