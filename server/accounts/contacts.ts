import { parseContact } from '@vouch/contract/rules/contacts';
import type { Context } from '../platform/context';
import { invalid } from '../platform/refusal';

/** The stored spelling of a typed phone number or email address. */
export function readContact(ctx: Context, typed: string, field: string): string {
  const { value, problem } = parseContact(typed, ctx.settings.DEFAULT_COUNTRY);
  if (problem !== undefined) throw invalid('invalid_contact', problem, field);
  return value;
}
