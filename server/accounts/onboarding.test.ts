import { expect, it } from 'vitest';
import { Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const change = (user, body) => user.call('PATCH /me', { body });

it('completes onboarding over several steps, and only with a name, both lists and the terms', async () => {
  const user = await new Client(vouch.url).signIn('steps@example.com');
  const { social, pro } = await user.call('GET /interests');
  expect(await change(user, { displayName: ' Zoë  O’Neil ', type: 'business' })).toMatchObject({
    displayName: 'Zoë O’Neil',
    handle: 'zoeoneil',
    type: 'business',
    onboarded: false,
  });
  expect(await change(user, { interestsSocial: social.slice(0, 3), interestsPro: pro.slice(0, 3) })).toMatchObject({
    onboarded: false,
  });
  expect(await change(user, { acceptTerms: true })).toMatchObject({
    onboarded: true,
    conversionScore: 0,
    status: 'active',
  });
});

it('needs three different interests from the feed’s own list', async () => {
  const user = await vouch.signUp();
  expect(await user.refused('PATCH /me', { body: { interestsSocial: ['Food', 'food', 'Pets'] } })).toMatchObject({
    message: 'Pick at least 3 Social interests.',
    field: 'interestsSocial',
  });
  expect((await user.refused('PATCH /me', { body: { interestsPro: ['Food', 'Legal', 'Sales'] } })).message).toContain(
    '“Food” is not one of',
  );
});

it('gives namesakes different handles, and refuses one that is taken', async () => {
  const twins = await Promise.all([1, 2, 3].map(() => vouch.signUp({ displayName: 'Lee Park' })));
  const handles = await Promise.all(twins.map(async (twin) => (await twin.call('GET /me')).handle));
  expect(new Set(handles).size).toBe(3);
  expect(await twins[0].refused('PATCH /me', { body: { handle: ` @${handles[1].toUpperCase()}` } })).toMatchObject({
    code: 'handle_taken',
    field: 'handle',
  });
});

it.each([
  ['Bo', /^bo_\d+$/],
  ['李明', /^member_\d+$/],
])('gives %s, a name with too few Latin letters, a handle with digits', async (displayName, handle) => {
  expect((await (await vouch.signUp({ displayName })).call('GET /me')).handle).toMatch(handle);
});

it('makes admins from the setting alone', async () => {
  const user = await vouch.signUp();
  expect((await user.refused('PATCH /me', { body: { type: 'admin' } })).status).toBe(400);
  expect((await user.refused('GET /admin/books')).status).toBe(403);
  expect((await (await vouch.admin()).call('GET /me')).type).toBe('admin');
});
