import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { askCommands } from './testing/ask-commands';
import { cashoutCommands } from './testing/cashout-commands';
import { collabCommands } from './testing/collab-commands';
import { generalCommands } from './testing/general-commands';
import { orderCommands } from './testing/order-commands';
import { openWorld } from './testing/play';
import { walletCommands } from './testing/wallet-commands';

const vouch = await serverForFile();

const COMMANDS = {
  ...walletCommands,
  ...cashoutCommands,
  ...askCommands,
  ...orderCommands,
  ...collabCommands,
  ...generalCommands,
};

const anyCommand = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, arbitrary }]) => ({
    weight,
    arbitrary: arbitrary.map((plan) => ({
      name,
      plan,
      toString: () => `${name} ${JSON.stringify((plan as any).input)}`,
    })),
  })),
);

const seed = Number(process.env.MODEL_SEED ?? 2027);
const numRuns = Number(process.env.MODEL_RUNS ?? 8);

it('agrees with an independent model on every reply, balance and total of random sequences', async () => {
  const seen = new Set<string>();
  const startingCoins = fc.tuple(fc.constantFrom(0, 499, 1_000), fc.constant(8_000), fc.constant(120_000));
  const sequence = fc.array(anyCommand, { minLength: 150, maxLength: 150 });

  await fc.assert(
    fc.asyncProperty(startingCoins, sequence, async (coins, commands) => {
      const { world, take, compare, compareTransactions } = await openWorld(vouch, coins);
      for (const { name, plan } of commands) {
        const step = plan(world);
        if (!step) continue;
        const outcome = await take(step);
        seen.add(outcome === 'ok' ? name : outcome);
        await compare();
      }
      await compareTransactions();
    }),
    // The first wrong step is named as it happens, and shrinking would replay hundreds of sequences.
    { seed, numRuns, endOnFailure: true, unbiased: true },
  );

  const commandsThatSucceed = Object.keys(COMMANDS).filter((name) => name !== 'reuse a key');
  const refusals = ['not_enough_coins', 'below_minimum', 'over_daily_limit', 'wrong_cashout_state', 'account_frozen'];
  expect([...commandsThatSucceed, ...refusals].filter((wanted) => !seen.has(wanted))).toEqual([]);
}, 900_000);
