export const ASK_STATUSES = ['open', 'closed', 'expired'] as const;
type AskStatus = (typeof ASK_STATUSES)[number];

export const REFERRAL_STATUSES = ['pending', 'accepted', 'converted', 'rejected'] as const;
export type ReferralStatus = (typeof REFERRAL_STATUSES)[number];

/** Why a referral is `rejected`. */
export const REJECTIONS = [
  'byAsker',
  'withdrawn',
  'declined',
  'detailsRemoved',
  'anotherChosen',
  'askClosed',
  'askExpired',
  'askRemoved',
] as const;
export type Rejection = (typeof REJECTIONS)[number];

/** `member` is anyone but the owner. `system` is the clock, a moderator's removal or a deletion request. */
export type Actor = 'owner' | 'referrer' | 'referee' | 'member' | 'system';

export interface Transition<Status> {
  from: readonly Status[];
  /** Left out where the status stays as it is. */
  to?: Status;
  by: readonly Actor[];
  coins?: 'ownerToEscrow' | 'escrowToReferrer' | 'escrowToOwner';
  /** What the referrals that this rejects record as the cause. */
  rejection?: Rejection;
}

// prettier-ignore
export const ASK_TRANSITIONS = {
  post:   { from: [],       to: 'open',    by: ['owner'],           coins: 'ownerToEscrow' },
  edit:   { from: ['open'],                by: ['owner'] },
  raise:  { from: ['open'],                by: ['owner'],           coins: 'ownerToEscrow' },
  extend: { from: ['open'],                by: ['owner'] },
  refer:  { from: ['open'],                by: ['member'] },
  award:  { from: ['open'], to: 'closed',  by: ['owner'],           coins: 'escrowToReferrer', rejection: 'anotherChosen' },
  close:  { from: ['open'], to: 'closed',  by: ['owner'],           coins: 'escrowToOwner',    rejection: 'askClosed' },
  expire: { from: ['open'], to: 'expired', by: ['system'],          coins: 'escrowToOwner',    rejection: 'askExpired' },
  remove: { from: ['open'], to: 'closed',  by: ['owner', 'system'], coins: 'escrowToOwner',    rejection: 'askRemoved' },
} as const satisfies Record<string, Transition<AskStatus>>;

export const LIVE_REFERRAL_STATUSES = ['pending', 'accepted'] as const;

// prettier-ignore
export const REFERRAL_TRANSITIONS = {
  accept:        { from: ['pending'],            to: 'accepted',  by: ['owner'] },
  choose:        { from: LIVE_REFERRAL_STATUSES, to: 'converted', by: ['owner'],    coins: 'escrowToReferrer' },
  reject:        { from: LIVE_REFERRAL_STATUSES, to: 'rejected',  by: ['owner'],    rejection: 'byAsker' },
  withdraw:      { from: ['pending'],            to: 'rejected',  by: ['referrer'], rejection: 'withdrawn' },
  showInterest:  { from: LIVE_REFERRAL_STATUSES,                  by: ['referee'] },
  decline:       { from: LIVE_REFERRAL_STATUSES, to: 'rejected',  by: ['referee'],  rejection: 'declined' },
  removeDetails: { from: LIVE_REFERRAL_STATUSES, to: 'rejected',  by: ['system'],   rejection: 'detailsRemoved' },
  windDown:      { from: LIVE_REFERRAL_STATUSES, to: 'rejected',  by: ['system'],   rejection: 'withdrawn' },
  // The Ask's own ending gives the cause.
  lapse:         { from: LIVE_REFERRAL_STATUSES, to: 'rejected',  by: ['system'] },
} as const satisfies Record<string, Transition<ReferralStatus>>;

export type AskAction = keyof typeof ASK_TRANSITIONS;
export type ReferralAction = keyof typeof REFERRAL_TRANSITIONS;

export const ASK_ENDINGS = ['award', 'close', 'expire', 'remove'] as const satisfies AskAction[];
export type AskEnding = (typeof ASK_ENDINGS)[number];

export function actionsIn<Action extends string, Status>(
  table: Record<Action, Transition<Status>>,
  status: Status,
  actor: Actor,
): Action[] {
  const actions = Object.keys(table) as Action[];
  return actions.filter((action) => table[action].from.includes(status) && table[action].by.includes(actor));
}

/** An Ask is over at its deadline, also before the sweep has refunded it. */
export function statusAt(ask: { status: AskStatus; expiresAt: Date | string }, now: Date): AskStatus {
  return ask.status === 'open' && new Date(ask.expiresAt) <= now ? 'expired' : ask.status;
}
