import { expect, it } from 'vitest';
import { serverForFile } from '../testing/server';
import { cashOut, signUpWithBank } from '../wallet/testing';

const vouch = await serverForFile();

/** Gives the books as they stand while `column` is wrong by so many coins for each id. */
async function booksWith(table: string, column: string, errors: Record<string, number>) {
  const shift = async (sign: number) => {
    for (const [id, coins] of Object.entries(errors))
      await vouch.query(`update ${table} set ${column} = ${column} + ${sign * coins} where id = '${id}'`);
  };
  await shift(1);
  return vouch.books().finally(() => shift(-1));
}

const namedIn = (books) => [...new Set(books.problems.map(({ accountId }) => accountId))].sort();

it('fails on a corrupted balance, and names the account and both figures', async () => {
  const user = await vouch.signUp({ coins: 1_000 });
  expect(await booksWith('ledger_accounts', 'balance', { [user.id]: 1 })).toMatchObject({
    balanced: false,
    problems: [{ accountId: user.id, message: expect.stringMatching(`${user.id} holds 1001.* 1000`) }],
  });
});

it('fails when two wrong balances cancel out', async () => {
  const [ana, bo] = [await vouch.signUp({ coins: 500 }), await vouch.signUp({ coins: 500 })];
  const books = await booksWith('ledger_accounts', 'balance', { [ana.id]: 200, [bo.id]: -200 });
  expect([books.balanced, namedIn(books)]).toEqual([false, [ana.id, bo.id].sort()]);
});

it('fails when an Ask promises more than its escrow holds', async () => {
  const owner = await vouch.signUp({ coins: 500 });
  const { postId } = await owner.call('POST /asks', {
    body: { text: 'Who can help?', feed: 'social', category: 'Food', isJob: false, rewardCoins: 200 },
  });
  const books = await booksWith('asks', 'reward_coins', { [postId]: 50 });
  expect([books.balanced, namedIn(books)]).toEqual([false, [postId]]);
});

it('fails when a cashout is for more than was held or approved for it', async () => {
  const { id } = await cashOut(await signUpWithBank(vouch, 1_000), 600);
  expect(namedIn(await booksWith('cashouts', 'coins', { [id]: 100 }))).toEqual([id]);
  await (await vouch.admin()).call('POST /admin/cashouts/approve', { body: { ids: [id] } });
  expect(await booksWith('cashouts', 'coins', { [id]: 100 })).toMatchObject({
    balanced: false,
    problems: [{ message: expect.stringMatching(/payable .* holds 600.* 700/) }],
  });
});

it('cannot be made to agree by rewriting or dropping entries', async () => {
  await vouch.signUp({ coins: 100 });
  for (const statement of ['update ledger_transfers set coins = coins + 1', 'delete from ledger_transfers'])
    await expect(vouch.query(statement)).rejects.toMatchObject({ cause: { message: 'The ledger is append-only' } });
});
