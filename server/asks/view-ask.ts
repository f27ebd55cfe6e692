import type { Ask, AskEvent } from '@vouch/contract/api/asks';
import type { Served } from '@vouch/contract/api/call';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import type { AskAction } from '@vouch/contract/rules/asks-states';
import type { UserContext } from '../platform/context';
import { type ReadAsk, readAsk, readOwnAsk } from './ask-cards';
import { readReferralOfCaller, readReferralsOnAsk } from './read-referrals';
import type { AskRow } from './tables';
import { askActionsOf } from './transitions';
import { viewReferrals } from './view-referrals';

type ServedEvent = Served<typeof AskEvent>;

function timelineOf(ask: AskRow, isOwner: boolean): ServedEvent[] {
  const moment = (event: ServedEvent['event'], at: Date | null): ServedEvent[] => (at ? [{ event, at }] : []);
  const changes = ask.changes.map(({ at, rewardCoins, expiresAt }): ServedEvent =>
    expiresAt
      ? { event: 'extended', at: new Date(at), expiresAt: new Date(expiresAt) }
      : { event: 'raised', at: new Date(at), rewardCoins },
  );
  return [
    ...moment('posted', ask.createdAt),
    ...changes,
    ...moment('firstReferral', ask.firstReferralAt),
    ...moment('firstAccept', isOwner ? ask.firstAcceptAt : null),
    ...moment('ended', ask.endedAt),
  ].sort((one, other) => one.at.getTime() - other.at.getTime());
}

async function detail(ctx: UserContext, { ask, card, payRecord }: ReadAsk): Promise<Served<typeof Ask>> {
  const page = await readReferralsOnAsk(ctx, ask);
  const served = await viewReferrals(ctx, [...page.items, ...(await readReferralOfCaller(ctx, ask))]);
  const referrals = served.slice(0, page.items.length);
  const isBarred: Partial<Record<AskAction, boolean>> = {
    edit: ask.referralCount > 0,
    award: ask.referralCount === 0,
    refer: referrals.length >= ASK_LIMITS.referralsPerAsk,
  };
  const canAct = ctx.user.status === 'active' && card.author.status === 'active';
  return {
    payRecord,
    referrals,
    referralsCursor: page.nextCursor,
    referralOfMe: served[referrals.length] ?? null,
    timeline: timelineOf(ask, ask.ownerId === ctx.user.id),
    actions: askActionsOf(ctx, ask).filter((action) => canAct && !isBarred[action]),
    ...card,
  };
}

export async function viewAsk(ctx: UserContext, id: string): Promise<Served<typeof Ask>> {
  return detail(ctx, await readAsk(ctx, id));
}

/** The reply to the owner's write, whose replay must not turn into a refusal once the Ask is deleted. */
export async function viewOwnAsk(ctx: UserContext, id: string): Promise<Served<typeof Ask>> {
  return detail(ctx, await readOwnAsk(ctx, id));
}
