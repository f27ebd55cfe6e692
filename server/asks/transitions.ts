import {
  actionsIn,
  type Actor,
  ASK_TRANSITIONS,
  type AskAction,
  REFERRAL_TRANSITIONS,
  type ReferralAction,
  type ReferralStatus,
  statusAt,
  type Transition,
} from '@vouch/contract/rules/asks-states';
import type { Context, UserContext } from '../platform/context';
import { conflict, forbidden, type Refusal } from '../platform/refusal';
import type { AskRow, ReferralRow } from './tables';

export type Role = 'owner' | 'referrer' | 'referee';

const ROLE_NAMES: Partial<Record<Actor, string>> = {
  owner: 'the person who posted the Ask',
  referrer: 'the person who made the referral',
  referee: 'the person who was referred',
};

const STATUS_WORDS: Record<ReferralStatus, string> = {
  pending: 'is still pending',
  accepted: 'has already been accepted',
  converted: 'has already been chosen',
  rejected: 'has already ended',
};

function wrongActor({ by: [actor = 'owner'] }: Transition<unknown>): Refusal {
  return actor === 'member'
    ? forbidden('own_ask', 'You cannot refer on your own Ask.')
    : forbidden('not_yours', `Only ${ROLE_NAMES[actor]} can do that.`);
}

function askIsOver(ctx: Context, ask: AskRow): Refusal {
  return statusAt(ask, ctx.now) === 'expired'
    ? conflict('ask_expired', 'This Ask has expired.')
    : conflict('ask_closed', 'This Ask is closed.');
}

function actorOn(ctx: UserContext, ask: AskRow): Actor {
  return ask.ownerId === ctx.user.id ? 'owner' : 'member';
}

export function askActionsOf(ctx: UserContext, ask: AskRow): AskAction[] {
  return actionsIn(ASK_TRANSITIONS, statusAt(ask, ctx.now), actorOn(ctx, ask));
}

export function requireAskActor(ctx: UserContext, ask: AskRow, action: AskAction): void {
  const transition: Transition<unknown> = ASK_TRANSITIONS[action];
  if (!transition.by.includes(actorOn(ctx, ask))) throw wrongActor(transition);
}

export function requireAskAction(ctx: UserContext, ask: AskRow, action: AskAction): void {
  requireAskActor(ctx, ask, action);
  if (!askActionsOf(ctx, ask).includes(action)) throw askIsOver(ctx, ask);
}

/** Undefined for someone with no part in the referral. */
export function roleIn(userId: string, ask: AskRow, referral: ReferralRow): Role | undefined {
  if (userId === ask.ownerId) return 'owner';
  if (userId === referral.referrerId) return 'referrer';
  return userId === referral.refereeUserId ? 'referee' : undefined;
}

/** Nobody acts on a referral once its Ask is over. */
export function referralActionsOf(ctx: Context, ask: AskRow, referral: ReferralRow, role: Role): ReferralAction[] {
  return statusAt(ask, ctx.now) === 'open' ? actionsIn(REFERRAL_TRANSITIONS, referral.status, role) : [];
}

export function requireReferralAction(
  ctx: Context,
  ask: AskRow,
  referral: Pick<ReferralRow, 'status'>,
  role: Role,
  action: ReferralAction,
): void {
  const transition: Transition<ReferralStatus> = REFERRAL_TRANSITIONS[action];
  if (!transition.by.includes(role)) throw wrongActor(transition);
  if (statusAt(ask, ctx.now) !== 'open') throw askIsOver(ctx, ask);
  if (!transition.from.includes(referral.status)) {
    throw conflict('referral_settled', `That referral ${STATUS_WORDS[referral.status]}.`);
  }
}
