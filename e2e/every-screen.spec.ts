import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type { Page, Route } from '@playwright/test';
import { requestDeletion } from '../server/accounts/testing';
import { postAsk } from '../server/asks/testing';
import { Client, type Demo } from '../server/testing/client';
import { expect, test } from './support';
import { button } from './support/controls';
import { intercept } from './support/network';
import { paths } from './support/tour/from-app';
import { isWanted, type Role, stopsOf, type Things, VISITS } from './support/tour/screens';
import { stretchSamples } from './support/tour/stretch-samples';
import { NARROW, softly, Tour, WIDE } from './support/tour/tour';

const ROLES: Role[] = ['member', 'business', 'admin'];
const WINDOW = { viewport: NARROW, reducedMotion: 'reduce' } as const;

/** A screen that reads nothing of its own. */
const START = '/app/drafts';

/** Every call but those that the app needs to start and to count as online. */
const FAILING_CALLS = /^http:\/\/[^/]+\/(?!app\/|health|config)/;

/** Each module that adds public pages, with their addresses. */
const PUBLIC_PAGES = {
  'asks/invite-routes.tsx': ['invite'],
  'demo/gateway.tsx': ['gateway'],
  'landing/index.ts': ['sharedAsk', 'deadLink'],
  'privacy/pages/code-gate.tsx': ['/delete-account', '/claim'],
  'privacy/pages/legal.tsx': ['/terms', '/privacy', '/support'],
  'wallet/payments/return-page.tsx': ['afterCheckout'],
};

async function startTour(page: Page) {
  const tour = new Tour(page);
  await expect(page.getByRole('heading', { name: 'Drafts', exact: true })).toBeVisible();
  return tour;
}

async function newcomers(demo: Demo) {
  const [member, business] = [await demo.signUp(), await demo.signUp({ type: 'business' })];
  const known: Partial<Things> = { member: member.id, seller: business.id };
  const things = new Proxy(known, { get: (ids, name: keyof Things) => ids[name] ?? randomUUID() }) as Things;
  return { people: { member, business, admin: await demo.admin() }, things };
}

test.setTimeout(process.env.SCREENSHOTS ? 1_800_000 : 600_000);

test('every route and every public page is on the tour', () => {
  expect(Object.keys(VISITS).sort()).toEqual(Object.keys(paths).sort());
  const withPages = readdirSync('server', { recursive: true, encoding: 'utf8' }).filter(
    (file) =>
      /^(?!node_modules).*\.tsx?$/.test(file) && readFileSync(`server/${file}`, 'utf8').includes('addPage(routes'),
  );
  expect(Object.keys(PUBLIC_PAGES).sort()).toEqual(withPages.sort());
  const addresses = withPages.flatMap(
    (file) => readFileSync(`server/${file}`, 'utf8').match(/(?<=addPage\(routes, 'GET )[^':]+(?=')/g) ?? [],
  );
  expect(Object.values(PUBLIC_PAGES).flat()).toEqual(expect.arrayContaining(addresses));
});

test.describe(() => {
  test.use({ withSamples: true });

  test('full of long names and large amounts, every screen is accessible and fits', async ({ demo, open }) => {
    const { people, things, inviteUrl } = await stretchSamples(demo);
    for (const role of ROLES) {
      const tour = await startTour(await open(people[role], START, WINDOW));
      for (const { name, path, fill } of stopsOf(role, things)) {
        await tour.go(path);
        await fill?.(tour.page);
        await tour.settle();
        expect.soft(await tour.page.getByRole('heading', { name: /Not available|did not load/ }).count(), name).toBe(0);
        await tour.lookClosely(name);
      }
      await tour.page.close();
    }

    const payment = await people.member.call('POST /payments', { body: { method: 'card', coins: 28_888_888 } });
    const addresses: Record<string, string> = {
      invite: inviteUrl,
      gateway: payment.checkoutUrl,
      sharedAsk: `/s/${things.shareLink}`,
      deadLink: `/s/${randomUUID()}`,
      afterCheckout: `/after-checkout/${payment.id}`,
    };
    const tour = new Tour(await open(null, '/terms', WINDOW));
    for (const name of Object.values(PUBLIC_PAGES).flat()) {
      const label = `Page-${name.replace('/', '')}`;
      if (!isWanted(label)) continue;
      await tour.page.goto(addresses[name] ?? name);
      await tour.lookClosely(label);
    }
  });
});

test('for a new account on an empty server, every screen fits and none is blank', async ({ demo, open }) => {
  const { people, things } = await newcomers(demo);
  async function visit(tour: Tour, stops: ReturnType<typeof stopsOf>) {
    for (const { name, path } of stops) {
      await tour.go(path);
      await tour.settle();
      const words = (await tour.page.locator('#root').innerText()).split('\n').filter((line) => /\w/.test(line));
      expect.soft(words.length, `${name} says more than the banner and its title`).toBeGreaterThan(2);
      await tour.look('empty', name);
    }
  }

  for (const role of ROLES.toReversed()) {
    const tour = await startTour(await open(people[role], START, WINDOW));
    const stops = stopsOf(role, things);
    await visit(
      tour,
      stops.filter(({ of }) => !of),
    );
    if (role === 'member') {
      things.ask = (await postAsk(people.member, { rewardCoins: 0 })).id;
      things.group = (await people.member.call('POST /groups', { body: { name: 'Riders', isPrivate: true } })).id;
      things.post = (
        await people.member.call('POST /posts', { body: { kind: 'post', feed: 'social', text: 'Hi' } })
      ).id;
    }
    await visit(
      tour,
      stopsOf(role, things).filter(({ of }) => of),
    );
    await tour.page.close();
  }
});

test('every screen shows that it is loading, offers Retry after an error, and says when it is offline', async ({
  demo,
  open,
}) => {
  const { people, things } = await newcomers(demo);
  for (const role of ROLES) {
    const page = await open(people[role], '/terms', WINDOW);
    const stops = stopsOf(role, things);
    let held: Route[] | undefined;
    const fail = (route: Route) => route.fulfill({ status: 500, body: '' });
    // From before the app starts, because it fetches the feed at once.
    await intercept(page, FAILING_CALLS, (route) => (held ? void held.push(route) : fail(route)));
    await page.goto(START);
    const tour = await startTour(page);

    for (const { name, path } of stops.filter(({ isLocal }) => !isLocal)) {
      held = [];
      await tour.go(path);
      await softly(tour.busyMarks.first(), `${name} shows that it is loading`).toBeVisible();
      await tour.look('loading', name);
      const waiting = held;
      held = undefined;
      await Promise.all(waiting.map(fail));
      await softly(button(page, 'Retry').first(), `${name} offers Retry`).toBeVisible();
      await tour.look('error', name);
    }

    await page.unrouteAll();
    await page.context().setOffline(true);
    await expect(page.getByText('You’re offline')).toBeVisible();
    for (const { name, path, isLocal } of stops) {
      await tour.go(path);
      const saying = isLocal ? page.getByText('You’re offline') : page.getByRole('heading', { name: 'No connection' });
      await softly(saying.first(), `${name} says that it is offline`).toBeVisible();
      await softly(tour.busyMarks, `${name} does not wait while offline`).toHaveCount(0);
      await tour.look('offline', name);
    }
    await page.close();
  }
});

test('the screens before the app fit, and a wide window centres the app in a column', async ({ demo, open }) => {
  const leaver = await demo.signUp({ coins: 88_888_888 });
  await requestDeletion(leaver);
  const gates = {
    SignIn: null,
    Onboarding: await new Client(demo.url).signIn('newcomer@example.com'),
    RestoreAccount: await leaver.signIn(),
  };
  for (const [name, user] of Object.entries(gates)) {
    const tour = new Tour(await open(user, '/app/', WINDOW));
    await expect(tour.page.getByRole('button').first()).toBeVisible();
    await tour.lookClosely(name);
    await tour.page.close();
  }

  const tour = new Tour(await open(await demo.signUp(), '/app/delete-account/confirm'));
  const { page } = tour;
  await tour.at(WIDE, async () => {
    const box = await button(page, 'Delete my account').boundingBox();
    expect(box).toMatchObject({ x: 352, width: 576 });
  });
  await button(page, 'Send a new code').click();
  await button(page, 'Use it').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByText(/^DEL-/)).toBeVisible();
  await tour.lookClosely('DeletionReceipt');
});
