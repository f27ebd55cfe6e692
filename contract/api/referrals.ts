import { z } from 'zod';
import { MAX_NAME_CHARACTERS } from '../rules/accounts';
import { ASK_LIMITS } from '../rules/asks';
import { REFERRAL_STATUSES, REFERRAL_TRANSITIONS, type ReferralAction, REJECTIONS } from '../rules/asks-states';
import { contact, Person, Score } from './accounts';
import { AskCard } from './ask-summary';
import type { Calls, Received } from './call';
import { id, line, optionalText, pageOf, PageQuery, reason } from './fields';

/** What the caller may not see is null, or empty. */
export const Referral = z.object({
  id: z.string(),
  askId: z.string(),
  /** The caller's part in it. */
  role: z.enum(['owner', 'referrer', 'referee']),
  referrerId: z.string(),
  referrer: z.object({ ...Person.shape, ...Score.shape }),
  /** How the Ask's owner knows the referrer, in words. */
  connection: z.string().nullable(),
  refereeUserId: z.string().nullable(),
  referee: Person.nullable(),
  refereeName: z.string().nullable(),
  refereeContact: z.string().nullable(),
  /** The same contact, spaced for reading. */
  contactLabel: z.string(),
  /** What the owner sees in place of the contact, unless the referral is accepted or chosen. */
  maskedContact: z.string().nullable(),
  note: z.string(),
  inviteUrl: z.string().nullable(),
  answer: z.enum(['interested', 'declined']).nullable(),
  /** Set for the owner when several people referred this person. */
  duplicate: z.object({ groupId: z.string(), isEarliest: z.boolean() }).nullable(),
  status: z.enum(REFERRAL_STATUSES),
  rejection: z.enum(REJECTIONS).nullable(),
  rejectionReason: z.string().nullable(),
  createdAt: z.date(),
  acceptedAt: z.date().nullable(),
  settledAt: z.date().nullable(),
  /** When the name, contact and note were erased. */
  erasedAt: z.date().nullable(),
  /** What the caller may do with it now. */
  actions: z.array(z.enum(Object.keys(REFERRAL_TRANSITIONS) as ReferralAction[])),
});
export type Referral = Received<typeof Referral>;

export const ReferralOnAsk = Referral.extend({ ask: AskCard });
export type ReferralOnAsk = Received<typeof ReferralOnAsk>;

const NewReferral = z
  .object({
    refereeUserId: id.nullish(),
    refereeContact: contact.nullish(),
    refereeName: line('The name', MAX_NAME_CHARACTERS).nullish(),
    note: optionalText('The note', ASK_LIMITS.noteCharacters).default(''),
  })
  .refine(
    ({ refereeUserId, refereeContact }) => !refereeUserId !== !refereeContact,
    'Refer either a member, or someone by their phone number or email address.',
  )
  .refine(({ refereeContact, refereeName }) => !refereeContact || refereeName, {
    error: 'Give the name of the person whom you refer.',
    path: ['refereeName'],
  });

export const referralCalls = {
  'POST /asks/:id/referrals': {
    summary: 'Refer a member, or an outside contact, to an Ask',
    access: 'member',
    body: NewReferral,
    reply: Referral,
  },
  'GET /asks/:id/referrals': {
    summary: 'List the referrals of an Ask that you may see, oldest first, with those of one person together',
    access: 'member',
    query: PageQuery.extend({ only: z.enum(['live', 'accepted']).optional() }),
    reply: pageOf(Referral),
  },
  'GET /me/referrals': {
    summary: 'List the referrals that you made, or those that name you',
    access: 'member',
    query: PageQuery.extend({ as: z.enum(['referrer', 'referee']).default('referrer') }),
    reply: pageOf(ReferralOnAsk),
  },
  'GET /referrals/:id': { summary: 'Read a referral that you have a part in', access: 'member', reply: ReferralOnAsk },
  'POST /referrals/:id/accept': {
    summary: 'Take a referral’s contact. No coins move',
    access: 'member',
    reply: Referral,
  },
  'POST /referrals/:id/reject': {
    summary: 'Turn a referral down. Its referrer sees the reason',
    access: 'member',
    body: z.object({ reason }),
    reply: Referral,
  },
  'POST /referrals/:id/withdraw': { summary: 'Take back your pending referral', access: 'member', reply: Referral },
  'POST /referrals/:id/interested': {
    summary:
      'Say that you are interested, to every live referral of you on that Ask, with a contact for Accept to reveal',
    access: 'member',
    body: z.object({ contact }),
    reply: Referral,
  },
  'POST /referrals/:id/decline': {
    summary: 'Decline every live referral of you on that Ask',
    access: 'member',
    reply: Referral,
  },
} satisfies Calls;
