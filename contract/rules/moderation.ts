export const REPORT_TARGET_TYPES = ['post', 'ask', 'comment', 'user', 'group', 'listing', 'review'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

/** What an admin can do about a report. */
export const REPORT_OUTCOMES = ['dismiss', 'remove', 'freeze', 'removeAndFreeze'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export const REPORT_LIMITS = { perDay: 30, keptDays: 180 } as const;

/** How each type is named in a sentence. */
export const REPORT_NOUNS: Record<ReportTargetType, string> = {
  post: 'post',
  ask: 'Ask',
  comment: 'comment',
  user: 'account',
  group: 'group',
  listing: 'listing',
  review: 'review',
};

export const UNPAID_ASK_REASON = 'Took my contact and did not pay';
