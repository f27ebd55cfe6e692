import { z } from 'zod';
import { MAX_BIO_CHARACTERS, MAX_NAME_CHARACTERS, MIN_INTERESTS, parseHandle } from '../rules/accounts';
import { type Feed, FEED_NAMES, findTopic, TOPICS } from '../rules/topics';
import type { Calls, Received } from './call';
import { code, Done, line, optionalText, text, typed } from './fields';

/** How a user is shown inside another entity. A deleted account keeps only its id. */
export const Person = z.object({
  id: z.string(),
  type: z.enum(['member', 'business', 'admin']),
  status: z.enum(['active', 'frozen', 'deleted']),
  displayName: z.string(),
  handle: z.string(),
  avatarUrl: z.string().nullable(),
  /** Made by the demo, and labelled as such wherever it is shown. */
  isSample: z.boolean(),
});
export type Person = Received<typeof Person>;

export const Score = z.object({
  conversionScore: z.number(),
  referralsMade: z.number(),
  referralsConverted: z.number(),
  /** How many different askers chose this person's referrals. */
  convertedAskers: z.number(),
});
export type Score = Received<typeof Score>;

export const User = z.object({
  ...Person.shape,
  ...Score.shape,
  bio: z.string(),
  interestsSocial: z.array(z.string()),
  interestsPro: z.array(z.string()),
  createdAt: z.date(),
});
export type User = Received<typeof User>;

export const Me = User.extend({
  contact: z.string(),
  onboarded: z.boolean(),
  termsAccepted: z.boolean(),
  frozenReason: z.string().nullable(),
  /** Set while the account awaits erasure. */
  purgeAt: z.date().nullable(),
});
export type Me = Received<typeof Me>;

export const SignedIn = z.object({ token: z.string(), user: Me });
export type SignedIn = Received<typeof SignedIn>;

export const CodeSent = z.object({ contact: z.string(), expiresAt: z.date() });

export const contact = text('The phone number or email address', 254);

function interests(feed: Feed): z.ZodType<string[], string[]> {
  const topic = typed('An interest', (input) => {
    const value = findTopic(feed, input);
    return value ? { value } : { problem: `“${input}” is not one of the ${FEED_NAMES[feed]} interests.` };
  });
  return z
    .array(topic)
    .max(TOPICS[feed].length * 2)
    .transform((topics) => [...new Set(topics)])
    .refine(
      (topics) => topics.length >= MIN_INTERESTS,
      `Pick at least ${MIN_INTERESTS} ${FEED_NAMES[feed]} interests.`,
    );
}

const ProfileChanges = z
  .object({
    displayName: line('The name', MAX_NAME_CHARACTERS),
    handle: typed('The handle', parseHandle),
    type: z.enum(['member', 'business'], { error: 'The account type is member or business.' }),
    avatarUrl: text('The photo address', 300).nullable(),
    bio: optionalText('The bio', MAX_BIO_CHARACTERS),
    interestsSocial: interests('social'),
    interestsPro: interests('pro'),
    acceptTerms: z.literal(true, { error: 'Accept the terms to go on.' }),
  })
  .partial();

export const accountCalls = {
  'POST /auth/otp/request': {
    summary: 'Send a sign-in code to a phone or an email address',
    access: 'public',
    body: z
      .object({ phone: contact.optional(), email: contact.optional() })
      .refine(({ phone, email }) => !phone !== !email, 'Give either a phone number or an email address.'),
    reply: CodeSent,
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in with a code, which makes the account on first use',
    access: 'public',
    body: z.object({ contact, code }),
    reply: SignedIn,
  },
  'POST /auth/sign-out': {
    summary: 'Revoke this token, or all of the account’s tokens',
    access: 'signedIn',
    body: z.object({ everywhere: z.boolean().optional() }),
    reply: Done,
  },
  'GET /interests': {
    summary: 'List the topics of each feed',
    access: 'public',
    reply: z.object({ social: z.array(z.string()), pro: z.array(z.string()) }),
  },
  'GET /me': { summary: 'Read your account', access: 'signedIn', reply: Me },
  'PATCH /me': {
    summary: 'Change your profile. A name, both lists of interests and the terms complete onboarding',
    access: 'member',
    alsoFor: 'onboarding',
    body: ProfileChanges,
    reply: Me,
  },
  'POST /me/code': {
    summary: 'Send a fresh code to your own contact',
    access: 'signedIn',
    body: z.object({
      purpose: z.enum(['pin', 'delete', 'contact'], { error: 'The purpose is pin, delete or contact.' }),
    }),
    reply: CodeSent,
  },
} satisfies Calls;
