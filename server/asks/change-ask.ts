import type { BodyOf } from '@vouch/contract/api';
import { formatCoins } from '@vouch/contract/rules/coins';
import { eq } from 'drizzle-orm';
import { post } from '../ledger/post';
import type { UserContext } from '../platform/context';
import { conflict } from '../platform/refusal';
import { revisePost } from '../posts/insert-post';
import { requirePost } from '../posts/visibility';
import { transferFor } from './escrow';
import { lockAsk } from './locks';
import { type AskChange, type AskRow, asks } from './tables';
import { readCategory, readDeadline, toCents } from './terms';
import { requireAskAction } from './transitions';

type Terms = Omit<BodyOf<'PATCH /asks/:id'>, 'rewardCoins' | 'expiresAt'>;

const CHANGES_KEPT = 10;

async function save(
  ctx: UserContext,
  ask: AskRow,
  columns: Partial<AskRow>,
  change?: Omit<AskChange, 'at'>,
): Promise<AskRow> {
  const changes = change
    ? [...ask.changes, { ...change, at: ctx.now.toISOString() }].slice(-CHANGES_KEPT)
    : ask.changes;
  await ctx.db
    .update(asks)
    .set({ ...columns, changes })
    .where(eq(asks.id, ask.id));
  return { ...ask, ...columns, changes };
}

async function edit(ctx: UserContext, ask: AskRow, { text, area, isJob, ...terms }: Terms): Promise<void> {
  requireAskAction(ctx, ask, 'edit');
  if (ask.referralCount > 0) {
    throw conflict(
      'terms_locked',
      'The terms locked at the first referral. You can still raise the reward or extend the Ask.',
    );
  }
  const category = readCategory(ask.feed, terms.category ?? ask.category);
  const budgetCents = terms.budget === undefined ? ask.budgetCents : toCents(terms.budget);
  await save(ctx, ask, { category, area, isJob, budgetCents });
  await revisePost(ctx, ask.id, { text: text ?? (await requirePost(ctx, ask.id)).text, topics: [category] });
}

async function extend(ctx: UserContext, ask: AskRow, expiresAt: Date): Promise<AskRow> {
  requireAskAction(ctx, ask, 'extend');
  if (expiresAt < ask.expiresAt)
    throw conflict('expiry_shortened', 'An Ask can be extended, but not shortened.', 'expiresAt');
  if (expiresAt.getTime() === ask.expiresAt.getTime()) return ask;
  return save(ctx, ask, readDeadline(ctx, expiresAt), { expiresAt: expiresAt.toISOString() });
}

async function raise(ctx: UserContext, ask: AskRow, rewardCoins: number): Promise<void> {
  requireAskAction(ctx, ask, 'raise');
  if (rewardCoins < ask.rewardCoins) {
    throw conflict(
      'reward_lowered',
      `The reward is ${formatCoins(ask.rewardCoins)}. It can be raised, but not lowered.`,
      'rewardCoins',
    );
  }
  if (rewardCoins === ask.rewardCoins) return;
  await save(ctx, ask, { rewardCoins }, { rewardCoins });
  await post(ctx, { transfers: [transferFor('raise', ask, rewardCoins - ask.rewardCoins)] });
}

/** The reward is given as its new total, so that a repeat holds nothing more. */
export async function changeAsk(
  ctx: UserContext,
  id: string,
  { rewardCoins, expiresAt, ...terms }: BodyOf<'PATCH /asks/:id'>,
): Promise<void> {
  let ask = await lockAsk(ctx, id);
  if (Object.keys(terms).length > 0) await edit(ctx, ask, terms);
  if (expiresAt) ask = await extend(ctx, ask, expiresAt);
  if (rewardCoins !== undefined) await raise(ctx, ask, rewardCoins);
}
