import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { serverNow } from '@/lib/clock';
import { accountSecrets } from '@/lib/storage/account';
import { endSession, restoreSession, startSession, useSession } from '@/stores/session';
import { api, lastCode, signIn, signUp } from '@/test/server';
import { call, retryWrite } from './client';
import { useUnresolvedWrites } from './unresolved-writes';

const { nodeFetch } = globalThis;
const addCoins = (coins = 70) => call('POST /demo/coins', { body: { coins } });
const everythingStored = async () =>
  JSON.stringify([await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), ...keychain]);

let account, keysSent, nextWrite;

/** The server acts on the request, and its reply never arrives. */
async function loseReply(...request) {
  nextWrite = undefined;
  loseReply.body = await (await nodeFetch(...request)).json();
  throw new TypeError('Network request failed');
}
const answer = (status, body) => async () => new Response(JSON.stringify(body), { status });

beforeEach(async () => {
  account = await signUp();
  await startSession(account);
  keysSent = [];
  globalThis.fetch = (url, init) => {
    const key = init.headers['Idempotency-Key'];
    if (!key) return nodeFetch(url, init);
    keysSent.push(key);
    const handle = nextWrite ?? nodeFetch;
    nextWrite = undefined;
    return handle(url, init);
  };
});

afterEach(async () => {
  jest.useRealTimers();
  await endSession();
});

it('gives a refusal with its code, message and field', async () => {
  await expect(call('PATCH /me', { body: { handle: 'a' } })).rejects.toMatchObject({
    isRefusal: true,
    field: 'handle',
    message: 'A handle has 3 to 30 characters.',
  });
});

it('gives up on a call after 15 seconds', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const onError = jest.fn();
  call('GET /me').catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0]).toMatchObject({ code: 'timeout', isRefusal: false });
});

it('follows the server’s clock', async () => {
  globalThis.fetch = async () => new Response('{}', { headers: { Date: 'Tue, 01 Jan 2041 12:00:00 GMT' } });
  await call('GET /config');
  expect(serverNow().getUTCFullYear()).toBe(2041);
});

it('stores the key before it sends, and gives two deliberate writes a key each', async () => {
  let storedWhenSent;
  nextWrite = async (...request) => {
    storedWhenSent = await everythingStored();
    return nodeFetch(...request);
  };
  const [first, second] = [await addCoins(), await addCoins()];
  expect(storedWhenSent).toContain(keysSent[0]);
  expect(second.id).not.toBe(first.id);
  expect(await everythingStored()).not.toContain(keysSent[0]);
});

it('does not call a lost reply a failure, and gets the first result on a retry after a restart', async () => {
  nextWrite = loseReply;
  await expect(addCoins()).rejects.toMatchObject({ code: 'unconfirmed', message: expect.not.stringMatching(/fail/i) });
  await restoreSession();
  expect((await addCoins(71)).id).not.toBe(loseReply.body.id);
  expect(await addCoins()).toEqual(loseReply.body);
});

it('lists a write whose reply was lost until its retry is answered', async () => {
  nextWrite = loseReply;
  await addCoins().catch(() => {});
  const { result } = renderHook(useUnresolvedWrites);
  expect(result.current).toMatchObject([{ name: 'POST /demo/coins', request: { body: { coins: 70 } } }]);
  const retried = retryWrite(result.current[0]);
  await waitFor(() => expect(retried).resolves.toEqual(loseReply.body));
  expect(result.current).toEqual([]);
});

it.each([
  ['a wrong PIN', 400, { code: 'wrong_pin', message: 'Wrong.', field: 'pin' }],
  ['a lockout', 429, { code: 'locked', message: 'Wait.', retryAfterSeconds: 60 }],
  ['a server error', 500, { code: 'server_error', message: 'Sorry.' }],
  ['a proxy’s error page', 408, '<html>'],
])('keeps the key of a lost write through %s', async (_cause, status, body) => {
  nextWrite = loseReply;
  await addCoins().catch(() => {});
  nextWrite = answer(status, body);
  await addCoins().catch(() => {});
  expect(await addCoins()).toEqual(loseReply.body);
});

it('drops the key of a first attempt that is refused', async () => {
  nextWrite = answer(400, { code: 'wrong_pin', message: 'Wrong.', field: 'pin' });
  await addCoins().catch(() => {});
  expect(await everythingStored()).not.toContain(keysSent[0]);
});

it('does not replay a lost change that a later one has overtaken', async () => {
  const rename = (displayName) => call('PATCH /me', { body: { displayName } });
  nextWrite = loseReply;
  await rename('First').catch(() => {});
  await rename('Second');
  expect((await rename('First')).displayName).toBe('First');
});

it('stores no PIN, code or bank number, and gives a corrected bank number a new key', async () => {
  const secrets = { pin: 'PIN-MARK', code: 'CODE-MARK', deviceSecret: 'DEVICE-MARK' };
  for (const iban of ['IBAN-MARK', 'IBAN-MARK', 'OTHER-MARK']) {
    nextWrite = answer(503, {});
    await call('PUT /wallet/bank', { body: { holderName: 'Holder', iban, ...secrets } }).catch(() => {});
  }
  expect(keysSent.map((key) => key === keysSent[0])).toEqual([true, true, false]);
  expect(await everythingStored()).toContain('Holder');
  expect(await everythingStored()).not.toContain('MARK');
});

it('signs out on a 401, and keeps unresolved keys for that account alone', async () => {
  nextWrite = loseReply;
  await addCoins().catch(() => {});
  await api('POST /auth/sign-out', { token: account.token, body: {} });
  await expect(call('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBeUndefined();
  expect(await everythingStored()).not.toContain(account.token);

  await startSession(await signUp());
  await addCoins();
  expect(keysSent[1]).not.toBe(keysSent[0]);
  await startSession(await signIn(account.user.contact));
  expect(await addCoins()).toEqual(loseReply.body);
});

it('wipes all that the account kept on signing out', async () => {
  nextWrite = loseReply;
  await addCoins().catch(() => {});
  const secrets = accountSecrets();
  await secrets.setItem('deviceSecret', 'secret');
  await endSession();
  await secrets.setItem('deviceSecret', 'written too late');
  expect(await everythingStored()).not.toContain(account.user.id);
});

const askForPinCode = () => call('POST /me/code', { body: { purpose: 'pin' } });

it('sets another PIN after the reply to the first was lost, and does not replay that one', async () => {
  async function setPin(pin, handle) {
    await askForPinCode();
    const code = await lastCode(account.user.contact);
    nextWrite = handle;
    return call('PUT /wallet/pin', { body: { pin, code } });
  }
  await expect(setPin('111222', loseReply)).rejects.toMatchObject({ code: 'unconfirmed' });
  await setPin('333444');
  const bank = { holderName: 'Ana', iban: 'DE89370400440532013000', pin: '333444' };
  expect(await call('PUT /wallet/bank', { body: bank })).toMatchObject({ lastFour: '3000' });
});

it('asks for a new code under a new key, though an earlier request was never answered', async () => {
  nextWrite = loseReply;
  await expect(askForPinCode()).rejects.toMatchObject({ code: 'unconfirmed' });
  await askForPinCode();
  expect(new Set(keysSent).size).toBe(2);
});

it('gives any 409 as the refusal that it is', async () => {
  nextWrite = answer(409, { code: 'payouts_running', message: 'Payouts are not paused.' });
  await expect(addCoins()).rejects.toMatchObject({ isRefusal: true, message: 'Payouts are not paused.' });
});
