import { describe, expect, it } from 'vitest';
import { Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile();
const { visitor } = vouch;
const MINUTE = 60;

const ask = (email: string) => visitor.call('POST /auth/otp/request', { body: { email } });
const guess = (contact: string, code: string) => visitor.attempt('POST /auth/otp/verify', { body: { contact, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(email: string) {
  await ask(email);
  return visitor.latestCode(email);
}

describe('signing in', () => {
  it.each([
    [' Ana@Example.COM ', 'ana@example.com'],
    ['+1 (415) 555-2671', '415.555.2671', '\u202A+1 415‑555‑2671\u202C', '+14155552671'],
    ['+44 (0)20 7946 0958', '0044 20 7946 0958', '+442079460958'],
  ])('gives one account for every spelling of %s', async (...spellings) => {
    const people = [];
    for (const spelling of spellings) people.push(await new Client(vouch.url).signIn(spelling));
    expect(new Set(people.map(({ id }) => id)).size).toBe(1);
    expect(people[0].contact).toBe(spellings.at(-1));
  });

  it('takes a code pasted with a space, once', async () => {
    const code = await codeFor('once@example.com');
    expect((await guess('once@example.com', `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
    expect(await guess('once@example.com', code)).toMatchObject({
      status: 400,
      body: { code: 'wrong_code', field: 'code' },
    });
  });

  it('lets only one of many simultaneous uses of a code through', async () => {
    const code = await codeFor('twin@example.com');
    const replies = await Promise.all([1, 2, 3, 4].map(() => guess('twin@example.com', code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('refuses a code after ten minutes, and one made for another purpose', async () => {
    const code = await codeFor('late@example.com');
    await vouch.advance(10 * MINUTE);
    expect((await guess('late@example.com', code)).status).toBe(400);
    const user = await vouch.signUp();
    expect((await guess(user.contact, await user.freshCode('pin'))).status).toBe(400);
  });

  it('answers alike for a contact with an account and one without', async () => {
    const user = await vouch.signUp();
    expect(Object.keys(await ask(user.contact))).toEqual(Object.keys(await ask('nobody@example.com')));
    const known = await guess(user.contact, otherThan(await user.latestCode()));
    expect(await guess('never-asked@example.com', '000000')).toEqual(known);
  });

  it.each(['ana@example', 'ana example.com', '555', 'a@b.com, c@d.com', 'a@b.com\nbcc: c@d.com'])(
    'names the fault in %j',
    async (email) => {
      expect(await visitor.refused('POST /auth/otp/request', { body: { email } })).toMatchObject({
        code: 'invalid_contact',
        field: 'email',
      });
    },
  );
});

describe('the lockout', () => {
  it('locks for 15 minutes after five wrong codes, which a new code does not reset', async () => {
    const email = 'locked@example.com';
    let code = '';
    for (let tries = 1; tries <= 4; tries += 1) {
      code = await codeFor(email);
      expect((await guess(email, otherThan(code))).status).toBe(400);
    }
    expect(await guess(email, otherThan(code))).toMatchObject({
      status: 429,
      body: { retryAfterSeconds: 900, message: 'Too many wrong codes. Try again in 15 minutes.' },
    });
    expect((await guess(email, code)).status).toBe(429);
    expect((await visitor.refused('POST /auth/otp/request', { body: { email } })).status).toBe(429);
    await vouch.advance(15 * MINUTE);
    expect((await guess(email, await codeFor(email))).status).toBe(200);
  });

  it('counts guesses that arrive together one by one', async () => {
    const wrong = otherThan(await codeFor('burst@example.com'));
    const replies = await Promise.all(Array.from({ length: 30 }, () => guess('burst@example.com', wrong)));
    expect(replies.filter(({ status }) => status === 400)).toHaveLength(4);
  });

  it('allows 20 wrong codes in a day', async () => {
    for (let round = 0; round < 4; round += 1) {
      for (let tries = 0; tries < 5; tries += 1) await guess('patient@example.com', '000000');
      await vouch.advance(15 * MINUTE);
    }
    expect((await guess('patient@example.com', '000000')).body.retryAfterSeconds).toBeGreaterThan(22 * 3600);
  });

  it('sends at most five codes in 15 minutes, and counts those of a signed-in user apart', async () => {
    const user = await vouch.signUp();
    for (let sent = 1; sent < 5; sent += 1) await ask(user.contact);
    expect(await visitor.refused('POST /auth/otp/request', { body: { email: user.contact } })).toMatchObject({
      status: 429,
      code: 'too_many_codes',
    });
    expect(await user.freshCode('delete')).toMatch(/^\d{6}$/);
  });
});

describe('tokens', () => {
  it('end on signing out, here or everywhere', async () => {
    const phone = await vouch.signUp();
    const tablet = await new Client(vouch.url).signIn(phone.contact);
    const laptop = await new Client(vouch.url).signIn(phone.contact);
    await phone.call('POST /auth/sign-out');
    expect([(await phone.attempt('GET /me')).status, (await tablet.attempt('GET /me')).status]).toEqual([401, 200]);
    await tablet.call('POST /auth/sign-out', { body: { everywhere: true } });
    expect((await laptop.attempt('GET /me')).status).toBe(401);
  });

  it('lapse after 90 idle days, and not while in use', async () => {
    const [idle, busy] = [await vouch.signUp(), await vouch.signUp()];
    await vouch.advance(89 * 86_400);
    await busy.call('GET /me');
    await vouch.advance(2 * 86_400);
    expect([(await idle.attempt('GET /me')).status, (await busy.attempt('GET /me')).status]).toEqual([401, 200]);
  });
});
