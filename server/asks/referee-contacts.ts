import { channelOf } from '@vouch/contract/rules/channels';
import { inboxOf } from '@vouch/contract/rules/contacts';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { Context } from '../platform/context';

const INVITE_TOKEN_CHARACTERS = 24;

/** Equal for all the addresses of one inbox. */
export function hashContact(ctx: Context, contact: string): string {
  return ctx.secrets.digest('referee', inboxOf(contact));
}

/** Says what kind of contact it is, and too little to guess it from a name. */
export function maskContact(contact: string): string {
  return channelOf(contact) === 'email' ? `${contact.slice(0, 1)}•••@•••` : `••• ••• ••${contact.slice(-2)}`;
}

const EMAIL_OR_NUMBER = /[^\s@(<]+@[^\s@]*\.[\p{L}]{2,}|\+?\(?\d[\d\p{Zs}\p{Pd}.()/]{5,}\d/gu;
/** Shorter numbers are years and prices, unless they are the end of the contact itself. */
const PHONE_DIGITS = 9;

/** People write "call her on…" in a note, which would hand over the contact with no Accept on the owner's record. */
export function maskContactsIn(text: string, contact: string | null): string {
  return text.replace(EMAIL_OR_NUMBER, (found) => {
    const digits = found.replace(/\D/g, '');
    return found.includes('@') || digits.length >= PHONE_DIGITS || contact?.endsWith(digits.slice(-7)) ? '•••' : found;
  });
}

export function labelContact(contact: string): string {
  return channelOf(contact) === 'email' ? contact : formatIncompletePhoneNumber(contact);
}

/** Derived rather than stored, so that the referrer can have the link again and a copy of the database cannot. */
export function inviteTokenOf(ctx: Context, referralId: string): string {
  return ctx.secrets.digest('invite token', referralId).slice(0, INVITE_TOKEN_CHARACTERS);
}

export function hashInviteToken(ctx: Context, token: string): string {
  return ctx.secrets.digest('invite', token);
}

export function invitePathOf(token: string): string {
  return `/invite/${token}`;
}
