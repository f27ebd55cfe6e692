import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Served } from '@vouch/contract/api/call';
import type { Context } from '../platform/context';
import { isAnyOfIds, prepared } from '../platform/database/queries';
import { type AskRow, asks } from './tables';

type ServedAskSummary = Served<typeof AskSummary>;

export function toAskSummary(ask: AskRow): ServedAskSummary {
  const { id, ownerId, category, area, isJob, rewardCoins, status, expiresAt, closedReferralId, referralCount } = ask;
  const budget = ask.budgetCents === null ? null : ask.budgetCents / 100;
  return {
    id,
    postId: id,
    ownerId,
    category,
    area,
    isJob,
    budget,
    rewardCoins,
    status,
    expiresAt,
    closedReferralId,
    referralCount,
  };
}

const selectAsks = prepared((db) => db.select().from(asks).where(isAnyOfIds(asks.id)));

/** By post id. An id that is no Ask's is left out. */
export async function loadAskSummaries(ctx: Context, ids: string[]): Promise<Map<string, ServedAskSummary>> {
  const rows = ids.length > 0 ? await selectAsks(ctx, { ids }) : [];
  return new Map(rows.map((row) => [row.id, toAskSummary(row)]));
}
