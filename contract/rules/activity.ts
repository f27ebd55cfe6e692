/** What an Activity item can open. For `wallet`, `security` and `earnings` the id is the user's own. */
export const SUBJECT_TYPES = [
  'ask',
  'referral',
  'wallet',
  'security',
  'cashout',
  'payment',
  'earnings',
  'user',
  'post',
  'group',
  'groupRequests',
  'order',
  'listing',
  'collab',
] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];
