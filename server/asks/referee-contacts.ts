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
