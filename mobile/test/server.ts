import { randomUUID } from 'node:crypto';
import { TOPICS } from '@vouch/contract/rules/topics';

/** Calls the test server as another client would, around the app: `api('POST /asks', { token, body })`. */
export async function api(call, { token = undefined, body = undefined } = {}) {
  const [method, path] = call.split(' ');
  const response = await globalThis.nodeFetch(process.env.EXPO_PUBLIC_API_URL + path, {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(`${call} answered ${response.status}: ${reply.message}`);
  return reply;
}

export const newEmail = () => `${randomUUID()}@example.test`;

export async function lastCode(contact) {
  const { items } = await api(`GET /demo/outbox?contact=${encodeURIComponent(contact)}`);
  return items.find(({ code }) => code).code;
}

/** Gives `{ token, user }`. */
export async function signIn(email) {
  await api('POST /auth/otp/request', { body: { email } });
  return api('POST /auth/otp/verify', { body: { contact: email, code: await lastCode(email) } });
}

/** A new account that is past onboarding. */
export async function signUp({ coins = 0, ...profile } = {}) {
  const { token } = await signIn(newEmail());
  const interests = { interestsSocial: TOPICS.social.slice(0, 3), interestsPro: TOPICS.pro.slice(0, 3) };
  const user = await api('PATCH /me', {
    token,
    body: { displayName: 'Ana Ruiz', ...interests, acceptTerms: true, ...profile },
  });
  if (coins) await api('POST /demo/coins', { token, body: { coins } });
  return { token, user };
}
