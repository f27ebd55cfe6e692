import type { Page } from '@playwright/test';

/**
 * `page.route`, safe to remove again. When a page's last route goes, Chromium can leave a request hanging
 * (microsoft/playwright#41802), so a route that matches nothing stays on the context.
 */
export async function intercept(page: Page, ...route: Parameters<Page['route']>) {
  await page.context().route('**/matches-nothing', (request) => request.continue());
  await page.route(...route);
}

/** The server acts on the next such request, and its reply never arrives. */
export function loseNextReply(page: Page, url: string) {
  return intercept(page, url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
