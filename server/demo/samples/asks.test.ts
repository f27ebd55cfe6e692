import { expect, it } from 'vitest';
import { readAsk } from '../../asks/testing';
import { Client } from '../../testing/client';
import { serverForFile } from '../../testing/server';

const demo = await serverForFile({ withSamples: true });

it('gives the sample member a shortlist with a duplicate, and leaves Asks for her to refer on', async () => {
  const maya = await new Client(demo.url).signIn('maya@demo.test');
  const [ask] = (await maya.call('GET /me/asks', { query: { only: 'open' } })).items;
  const { referrals, payRecord } = await readAsk(maya, ask);
  expect(referrals.map(({ duplicate }) => duplicate?.isEarliest)).toEqual([undefined, true, false]);
  expect(payRecord).toEqual({ contactAsks: 1, paidAsks: 1 });
  expect((await maya.call('GET /asks', { query: { feed: 'pro' } })).items).toHaveLength(2);
});
