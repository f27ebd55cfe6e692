import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import { serverForFile } from '../testing/server';

const vouch = await serverForFile({
  settings: { ADMIN_CONTACTS: 'first@example.com,second@example.com,third@example.com' },
});

async function start(user: Client, typed: string) {
  const { contact } = await user.call('POST /me/contact/codes', { body: { contact: typed } });
  return { contact: typed, code: await user.latestCode(), newCode: await user.latestCode(contact) };
}

const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

test('both codes change the contact, sign out other devices and warn the old contact', async () => {
  const ana = await vouch.signUp();
  const otherDevice = await new Client(vouch.url).signIn(ana.contact);
  const me = await ana.call('PUT /me/contact', { body: await start(ana, '+1 (415) 555-2671') });

  expect(me.contact).toBe('+14155552671');
  expect((await otherDevice.attempt('GET /me')).status).toBe(401);
  expect((await ana.messages())[0].subject).toBe('Your sign-in contact was changed');
  expect((await new Client(vouch.url).signIn('+14155552671')).id).toBe(ana.id);
  expect((await new Client(vouch.url).signIn(ana.contact)).id).not.toBe(ana.id);
});

test('a wrong code is named by its field, and the right ones still work afterwards', async () => {
  const ana = await vouch.signUp();
  const body = await start(ana, 'ana.new@example.com');
  for (const field of ['code', 'newCode'] as const) {
    const refusal = await ana.refused('PUT /me/contact', { body: { ...body, [field]: otherThan(body[field]) } });
    expect(refusal).toMatchObject({ status: 400, code: 'wrong_code', field });
  }
  const elsewhere = { ...body, contact: 'someone.else@example.com' };
  expect(await ana.refused('PUT /me/contact', { body: elsewhere })).toMatchObject({ field: 'newCode' });
  expect((await ana.call('PUT /me/contact', { body })).contact).toBe('ana.new@example.com');
});

test('a retry under the same key gives the first success again', async () => {
  const ana = await vouch.signUp();
  const request = { body: await start(ana, 'ana.again@example.com'), key: crypto.randomUUID() };
  expect(await ana.call('PUT /me/contact', request)).toEqual(await ana.call('PUT /me/contact', request));
});

test('that a contact has an account shows only to someone who has proven its code', async () => {
  const [ana, bo] = [await vouch.signUp(), await vouch.signUp()];
  const replies = [];
  for (const contact of ['nobody@example.com', bo.contact]) {
    const body = await start(ana, contact);
    replies.push(await ana.refused('PUT /me/contact', { body: { ...body, newCode: otherThan(body.newCode) } }));
  }
  expect(replies[0]).toEqual(replies[1]);

  const body = { contact: bo.contact, code: await ana.latestCode(), newCode: await bo.latestCode() };
  expect(await ana.refused('PUT /me/contact', { body })).toMatchObject({ status: 409, code: 'contact_taken' });
  expect((await ana.call('GET /me')).contact).toBe(ana.contact);
});

test('a change neither makes nor unmakes an admin', async () => {
  const ana = await vouch.signUp();
  const body = await start(ana, 'third@example.com');
  expect(await ana.refused('PUT /me/contact', { body })).toMatchObject({ code: 'admin_contact' });

  const admin = await vouch.signUp({ contact: 'first@example.com' });
  const unlisted = { body: { contact: 'private@example.com' } };
  expect(await admin.refused('POST /me/contact/codes', unlisted)).toMatchObject({ code: 'admin_contact' });
  const moved = await admin.call('PUT /me/contact', { body: await start(admin, 'second@example.com') });
  expect(moved).toMatchObject({ type: 'admin', contact: 'second@example.com' });
});

test('the present contact and a malformed one are refused before any code is sent', async () => {
  const ana = await vouch.signUp();
  for (const contact of [` ${ana.contact.toUpperCase()} `, 'ana@']) {
    expect(await ana.refused('POST /me/contact/codes', { body: { contact } })).toMatchObject({ field: 'contact' });
  }
  expect(await ana.messages()).toHaveLength(1);
});
