import { z } from 'zod';
import { ASK_LIMITS } from '../rules/asks';
import { ASK_TRANSITIONS, type AskAction } from '../rules/asks-states';
import { MAX_AMOUNT } from '../rules/coins';
import { MAX_POST_CHARACTERS, MAX_POST_IMAGES } from '../rules/posts';
import { formatCount } from '../rules/text';
import { AskCard } from './ask-summary';
import type { Calls, Received } from './call';
import { amount, confirmation, Done, feed, id, moment, optionalText, pageOf, PageQuery, text } from './fields';
import { Referral, referralCalls } from './referrals';

export const AskEvent = z.object({
  event: z.enum(['posted', 'raised', 'extended', 'firstReferral', 'firstAccept', 'ended']),
  at: z.date(),
  rewardCoins: z.number().optional(),
  expiresAt: z.date().optional(),
});
export type AskEvent = Received<typeof AskEvent>;

export const Ask = AskCard.extend({
  /** Of the owner's ended Asks with a reward on which they took a contact, how many they paid. */
  payRecord: z.object({ contactAsks: z.number(), paidAsks: z.number() }),
  /** The first page of the owner's shortlist, or a referrer's own. */
  referrals: z.array(Referral),
  /** Goes on with `GET /asks/:id/referrals`. */
  referralsCursor: z.string().nullable(),
  /** A referral that names the caller, a live one if there is any. */
  referralOfMe: Referral.nullable(),
  timeline: z.array(AskEvent),
  /** What the caller may do with it now. */
  actions: z.array(z.enum(Object.keys(ASK_TRANSITIONS) as AskAction[])),
});
export type Ask = Received<typeof Ask>;

const rewardCoins = amount('The reward', 0);
const expiresAt = moment('The expiry');
const terms = {
  text: text('The text', MAX_POST_CHARACTERS),
  category: text('The category', 60),
  area: optionalText('The area', ASK_LIMITS.areaCharacters).overwrite((typed) => typed.replace(/\s+/g, ' ')),
  isJob: z.boolean(),
  budget: z
    .number({ error: 'The budget must be a number.' })
    .min(0, 'The budget cannot be negative.')
    .max(MAX_AMOUNT / 100, `The budget can be at most ${formatCount(MAX_AMOUNT / 100)}.`)
    .refine((units) => Math.round(units * 100) / 100 === units, 'The budget can have at most two decimals.'),
};

const NewAsk = z
  .object({
    ...terms,
    feed,
    area: terms.area.default(''),
    isJob: terms.isJob.default(false),
    budget: terms.budget.optional(),
    mediaUrls: z
      .array(text('A media address', 300))
      .max(MAX_POST_IMAGES, `An Ask can have at most ${MAX_POST_IMAGES} photos.`)
      .optional(),
    rewardCoins,
    expiresAt: expiresAt.nullish(),
    /** In place of `expiresAt`, for a request that may be sent later than it was written. */
    openDays: amount('The number of days')
      .max(ASK_LIMITS.maxOpenDays, `An Ask can be open for at most ${ASK_LIMITS.maxOpenDays} days.`)
      .optional(),
  })
  .refine((ask) => !(ask.expiresAt && ask.openDays), 'Give either expiresAt or openDays, not both.');

const AskChanges = z
  .object({ ...terms, budget: terms.budget.nullable(), rewardCoins, expiresAt })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Name something to change.');

export const askCalls = {
  'POST /asks': {
    summary: 'Post an Ask, which moves its reward to escrow',
    access: 'member',
    body: NewAsk,
    reply: Ask,
  },
  'GET /asks': {
    summary: 'List other people’s open Asks in a feed, newest first',
    access: 'member',
    query: PageQuery.extend({ feed }),
    reply: pageOf(AskCard),
  },
  'GET /me/asks': {
    summary: 'List your Asks, newest first',
    access: 'member',
    query: PageQuery.extend({ only: z.enum(['open', 'ended']).optional() }),
    reply: pageOf(AskCard),
  },
  'GET /asks/:id': { summary: 'Read an Ask, with the referrals that you may see', access: 'member', reply: Ask },
  'PATCH /asks/:id': {
    summary: 'Raise your Ask’s reward, extend it, or edit its terms before the first referral',
    access: 'member',
    body: AskChanges,
    reply: Ask,
  },
  'POST /asks/:id/close': {
    summary: 'Close your Ask, paying the chosen referral or taking the reward back',
    access: 'member',
    body: z.object({ referralId: id.nullish(), hired: z.boolean().optional(), ...confirmation }),
    reply: Ask,
  },
  'DELETE /asks/:id': { summary: 'Delete your Ask, which closes and refunds it first', access: 'member', reply: Done },
  ...referralCalls,
} satisfies Calls;
