/** The way to being paid, in order. */
export const APPLICATION_PROGRESS = ['applied', 'accepted', 'submitted', 'approved', 'paid'] as const;
export const APPLICATION_STATUSES = [...APPLICATION_PROGRESS, 'rejected'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const LIVE_APPLICATION_STATUSES = ['applied', 'accepted', 'submitted', 'approved'] as const;

/** The ways to end as rejected. `lapse` is the collaboration ending first, and `void` a post deleted before approval. */
export const APPLICATION_ENDINGS = ['reject', 'withdraw', 'lapse', 'void'] as const;
type ApplicationEnding = (typeof APPLICATION_ENDINGS)[number];

export const APPLICATION_ACTIONS = ['accept', 'submit', 'approve', 'pay', ...APPLICATION_ENDINGS] as const;
export type ApplicationAction = (typeof APPLICATION_ACTIONS)[number];

/** `system` is a deadline, a collaboration that closes or is removed, or either side's deletion. */
export type ApplicationActor = 'business' | 'creator' | 'system';

export interface ApplicationStep {
  action: ApplicationAction;
  from: ApplicationStatus;
  to: ApplicationStatus;
  by: ApplicationActor[];
  /** `release` gives what is left of the creator's reserve back to the budget. */
  coins?: 'reserve' | 'release' | 'payAndRelease';
}

/** Everything that can happen to an application. Orders are paid beside it, from acceptance until it ends. */
// prettier-ignore
const APPLICATION_STEPS: ApplicationStep[] = [
  { action: 'accept',   from: 'applied',   to: 'accepted',  by: ['business'],           coins: 'reserve' },
  { action: 'reject',   from: 'applied',   to: 'rejected',  by: ['business'] },
  { action: 'withdraw', from: 'applied',   to: 'rejected',  by: ['creator', 'system'] },
  { action: 'lapse',    from: 'applied',   to: 'rejected',  by: ['system'] },
  { action: 'submit',   from: 'accepted',  to: 'submitted', by: ['creator'] },
  { action: 'reject',   from: 'accepted',  to: 'rejected',  by: ['business'],           coins: 'release' },
  { action: 'withdraw', from: 'accepted',  to: 'rejected',  by: ['creator', 'system'],  coins: 'release' },
  { action: 'lapse',    from: 'accepted',  to: 'rejected',  by: ['system'],             coins: 'release' },
  { action: 'approve',  from: 'submitted', to: 'approved',  by: ['business', 'system'] },
  { action: 'reject',   from: 'submitted', to: 'rejected',  by: ['business'],           coins: 'release' },
  { action: 'withdraw', from: 'submitted', to: 'rejected',  by: ['creator'],            coins: 'release' },
  { action: 'void',     from: 'submitted', to: 'rejected',  by: ['system'],             coins: 'release' },
  { action: 'pay',      from: 'approved',  to: 'paid',      by: ['system'],             coins: 'payAndRelease' },
];

export function applicationStepsOpenTo(actor: ApplicationActor, status: ApplicationStatus): ApplicationStep[] {
  return APPLICATION_STEPS.filter((step) => step.from === status && step.by.includes(actor));
}

export const ENDING_WORDS: Record<ApplicationEnding, string> = {
  reject: 'Rejected by the business',
  withdraw: 'Withdrawn by the creator',
  lapse: 'The collaboration ended first',
  void: 'The post was deleted before approval',
};
