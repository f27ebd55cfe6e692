import type { InputOf, OutputOf } from '@vouch/contract/api';
import type { UserContext } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { loadAskCards, readAsk } from './ask-cards';
import { readMyReferrals, readReferral, readReferralsOnAsk } from './read-referrals';
import { type ReadReferral, type ServedReferral, viewReferrals } from './view-referrals';

type ServedOnAsk = OutputOf<'GET /referrals/:id'>;

async function viewOnAsks(ctx: UserContext, rows: ReadReferral[]): Promise<ServedOnAsk[]> {
  const cards = await loadAskCards(
    ctx,
    rows.map(({ ask }) => ask.id),
  );
  return (await viewReferrals(ctx, rows)).flatMap((referral) => {
    const ask = cards.get(referral.askId);
    return ask ? { ...referral, ask } : [];
  });
}

export async function viewReferral(ctx: UserContext, id: string): Promise<ServedReferral> {
  return onlyRow(await viewReferrals(ctx, [await readReferral(ctx, id)]));
}

export async function viewReferralOnAsk(ctx: UserContext, id: string): Promise<ServedOnAsk> {
  return onlyRow(await viewOnAsks(ctx, [await readReferral(ctx, id)]));
}

export async function listReferralsOnAsk(
  ctx: UserContext,
  { params, query }: InputOf<'GET /asks/:id/referrals'>,
): Promise<OutputOf<'GET /asks/:id/referrals'>> {
  const { ask } = await readAsk(ctx, params.id);
  const { items, nextCursor } = await readReferralsOnAsk(ctx, ask, query.only, query.cursor);
  return { items: await viewReferrals(ctx, items), nextCursor };
}

export async function listMyReferrals(
  ctx: UserContext,
  { query }: InputOf<'GET /me/referrals'>,
): Promise<OutputOf<'GET /me/referrals'>> {
  const { items, nextCursor } = await readMyReferrals(ctx, query);
  return { items: await viewOnAsks(ctx, items), nextCursor };
}
