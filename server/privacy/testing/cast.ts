import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { CallName } from '@vouch/contract/api';
import { asForm, uploadImage } from '../../posts/testing';
import { Client, type Demo, TEST_PIN, type TestRequest } from '../../testing/client';

/** In everything that the leaver types, and everything that is typed about them. */
export const LEAVER_MARK = 'zqleaver';
/** In what others publish, which erasure must leave alone. */
export const STAYS_MARK = 'zqstays';
/** In others' private details, which the leaver's export must not hold. */
export const PRIVATE_MARK = 'zqprivate';

export const LEAVER_PHONE = '+14155550177';

let marksMade = 0;

/** Each says which field it was typed in, so that a leak names its source. */
export const mark = (field: string) => `${LEAVER_MARK}${field}${(marksMade += 1)}`;
export const stays = (field: string) => `${STAYS_MARK}${field}${(marksMade += 1)}`;
export const secret = (field: string) => `${PRIVATE_MARK}${field}${(marksMade += 1)}`;

export const pin = TEST_PIN;

function recordCalls(client: Client, made: Set<CallName>, makeKey = (): string => mark('key')) {
  const attempt = client.attempt.bind(client);
  client.attempt = async (name: CallName, request: TestRequest = {}) => {
    const reply = await attempt(name, { key: makeKey(), ...request });
    if (reply.status === 200) made.add(name);
    return reply;
  };
}

/** The leaver, two people who stay, and an admin. What the leaver and the admin do is recorded. */
export async function gatherCast(demo: Demo) {
  const callsMade = new Set<CallName>();
  const mediaUrls: string[] = [];
  const leaver = await demo.signUp({ contact: LEAVER_PHONE, displayName: mark('name'), type: 'business' });
  const admin = await demo.admin();
  recordCalls(leaver, callsMade);
  recordCalls(admin, callsMade, randomUUID);
  await leaver.call('POST /demo/coins', { body: { coins: 50_000 } });
  const signUp = (type: 'member' | 'business') =>
    demo.signUp({ contact: `${secret('contact')}@example.com`, displayName: stays('name'), coins: 20_000, type });
  const remember = (url: string) => (mediaUrls.push(url), url);
  const clip = () =>
    asForm(readFileSync(new URL('../../uploads/fixtures/geotagged.mov', import.meta.url)), `${mark('file')}.mov`);

  return {
    demo,
    leaver,
    admin,
    ben: await signUp('business'),
    cat: await signUp('member'),
    callsMade,
    mediaUrls,
    uploadImage: async () => remember(await uploadImage(leaver)),
    uploadClip: async () => remember((await leaver.call('POST /uploads', { body: clip() })).url),
    signInElsewhere: async () => {
      const device = await new Client(demo.url).signIn(leaver.contact);
      recordCalls(device, callsMade);
      return device;
    },
  };
}

export type Cast = Awaited<ReturnType<typeof gatherCast>>;
