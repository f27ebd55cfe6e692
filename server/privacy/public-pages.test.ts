import { expect, onTestFinished, test } from 'vitest';
import { requestDeletion } from '../accounts/testing';
import { openAsk, readAsk, refer } from '../asks/testing';
import { serverForFile, startServer } from '../testing/server';
import { TEST_IBAN } from '../wallet/testing';
import { ERASURE, prove, submitForm } from './testing';

const vouch = await serverForFile();

const post = (step: string, fields: Record<string, string>) => submitForm(vouch, `/delete-account${step}`, fields);

test.each(['/delete-account', '/claim'])(
  'until the code is proven, %s answers alike with and without an account',
  async (path) => {
    const name = path.slice(1);
    await vouch.signUp({ contact: `member.${name}@example.com`, coins: 10 });
    const walk = async (who: string) => {
      const contact = `${who}.${name}@example.com`;
      const replies = [await submitForm(vouch, path, { contact })];
      for (const step of ['review', 'confirm', 'review', 'review', 'review', 'review']) {
        replies.push(await submitForm(vouch, `${path}/${step}`, { contact, code: '000000' }));
      }
      const messages = (await vouch.visitor.messages(contact)).slice(0, 1).map(({ text }) => text.slice(6));
      return JSON.stringify([replies, messages]).replaceAll(`${who}.`, '');
    };
    const member = await walk('member');
    expect(await walk('nobody')).toBe(member);
    expect(member).toContain('Too many wrong codes');
  },
);

test('a member sees the preview first, and only the last step deletes', async () => {
  const { owner } = await openAsk(vouch);
  await post('', { contact: `  ${owner.contact.toUpperCase()} ` });
  const proof = { contact: owner.contact, code: (await owner.latestCode()).replace(/^.../, '$& ') };

  const { html } = await post('/review', proof);
  for (const part of ['1 open Ask', 'You keep your 1,000 coins ($10.00)', 'download my data', 'cash out first']) {
    expect(html).toContain(part);
  }
  expect((await owner.call('GET /me')).status).toBe('active');

  const receipt = /DEL(-\w{4}){3}/.exec((await post('/confirm', proof)).html)![0];
  expect((await owner.refused('GET /me')).status).toBe(401);
  expect((await owner.messages())[0]!.text).toContain(receipt);
  expect((await post('/confirm', proof)).status).toBe(400);
  expect((await post('/review', await prove(vouch, '/delete-account', owner.contact))).html).toContain(receipt);
});

test('a code for signing in or for claiming deletes nothing', async () => {
  const ana = await vouch.signUp();
  await ana.call('POST /auth/otp/request', { body: { email: ana.contact } });
  expect((await post('/confirm', { contact: ana.contact, code: await ana.latestCode() })).status).toBe(400);
  expect((await post('/confirm', await prove(vouch, '/claim', ana.contact))).status).toBe(400);
  expect((await ana.call('GET /me')).status).toBe('active');
});

test('a person who was only ever referred erases the referrals that name them', async () => {
  const { owner, referrer, ask } = await openAsk(vouch);
  await refer(referrer, ask, {
    refereeName: 'Quill Outsider',
    refereeContact: '(415) 555-0133',
    note: 'Quill did our roof.',
  });
  await refer(referrer, ask, { refereeName: 'Stays Here', refereeContact: 'other@example.com' });
  const proof = await prove(vouch, '/delete-account', '415.555.0133');
  expect((await post('/review', proof)).html).toContain('No account uses this contact');

  expect((await post('/forget', proof)).html).toContain('1 referral');
  expect(JSON.stringify(await vouch.dump())).not.toMatch(/Quill|4155550133/);
  expect(JSON.stringify(await readAsk(owner, ask))).toContain('Stays Here');
});

test('a mistake comes back on its form with the cause, and what was typed stays text', async () => {
  const { status, html } = await post('', { contact: '"><b>ana@' });
  expect(status).toBe(400);
  expect(html).toContain('That email address is not complete');
  expect(html).not.toContain('<b>ana');
  expect((await post('/review', { contact: 'ana@example.com', code: '12' })).html).toContain('six digits');
  expect((await fetch(`${vouch.url}/delete-account`, { method: 'POST' })).status).toBe(400);
  expect((await fetch(`${vouch.url}/delete-account/review`)).url).toBe(`${vouch.url}/delete-account`);
});

test('the deletion page points to what is owed, and a wrong IBAN does not cost the code', async () => {
  const ana = await vouch.signUp({ coins: 120 });
  const { receipt } = await requestDeletion(ana);
  await vouch.advance(ERASURE);
  expect((await post('/review', await prove(vouch, '/delete-account', ana.contact))).html).toContain(
    'We owe you 120 coins',
  );

  const proof = { ...(await prove(vouch, '/claim', ana.contact)), holderName: 'Ana O’Neil' };
  expect((await submitForm(vouch, '/claim/review', proof)).html).toContain(receipt);
  const refused = await submitForm(vouch, '/claim/confirm', { ...proof, iban: `${TEST_IBAN}1` });
  expect(refused).toMatchObject({ status: 400, html: expect.stringMatching(/Ana O’Neil.*wrong, missing or extra/) });
  const usAccount = { routingNumber: '021000021', accountNumber: '0012 3456' };
  expect((await submitForm(vouch, '/claim/confirm', { ...proof, ...usAccount })).html).toContain(
    'Your payout is requested',
  );
});

test('the terms, privacy and support pages name the operator from the settings, and need no script', async () => {
  const settings = {
    SMTP_URL: 'smtp://127.0.0.1',
    OPERATOR_NAME: 'Bo & <Co>',
    OPERATOR_ADDRESS: '1 Quay Street',
    SUPPORT_CONTACT: 'help@example.com',
  };
  const live = await startServer({ mode: 'live', settings });
  onTestFinished(live.stop);
  for (const path of ['/terms', '/privacy', '/support']) {
    const html = await (await fetch(live.url + path)).text();
    expect(html).toContain('Bo &amp; &lt;Co>, 1 Quay Street');
    expect(html).toContain('mailto:help@example.com');
    expect(html).not.toContain('<script');
  }
});
