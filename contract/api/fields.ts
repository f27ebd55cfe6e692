import { z } from 'zod';
import { MAX_REASON_CHARACTERS, parseSixDigits } from '../rules/accounts';
import { MAX_AMOUNT } from '../rules/coins';
import { DESK_LIMITS } from '../rules/desk';
import type { Parsed } from '../rules/parsed';
import { countCharacters, countOf, formatCount } from '../rules/text';
import { FEEDS } from '../rules/topics';
import type { Call } from './call';

export const id = z.guid({ error: 'That is not an id.' }).toLowerCase();

/** Text that may be empty. `label` starts the messages: "The note". */
export function optionalText(label: string, maxCharacters: number): z.ZodString {
  return z
    .string({ error: `${label} must be given as text.` })
    .overwrite((typed) => typed.toWellFormed().replace(/\r\n?/g, '\n').normalize().trim())
    .refine((clean) => !clean.includes('\0'), `${label} holds a NUL character, which cannot be stored.`)
    .refine(
      (clean) => clean.length <= maxCharacters || countCharacters(clean) <= maxCharacters,
      `${label} can have at most ${countOf(maxCharacters, 'character')}.`,
    );
}

export function text(label: string, maxCharacters: number): z.ZodString {
  return optionalText(label, maxCharacters).refine(
    (clean) => /[^\s\p{Cf}\p{Cc}]/u.test(clean),
    `${label} cannot be empty.`,
  );
}

/** A name or title. It stays on one line, and holds none of the marks that reverse the text around it. */
export function line(label: string, maxCharacters: number): z.ZodString {
  return text(label, maxCharacters).overwrite((typed) =>
    typed
      .replace(/[\u202A-\u202E\u2066-\u2069]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );
}

/** A whole number of coins or cents. */
export function amount(label: string, least = 1): z.ZodNumber {
  return z
    .number({ error: `${label} must be a number.` })
    .max(MAX_AMOUNT, { error: `${label} can be at most ${formatCount(MAX_AMOUNT)}.`, abort: true })
    .int({ error: `${label} must be a whole number.` })
    .min(least, `${label} must be at least ${formatCount(least)}.`);
}

/** A field read by one of the parsers in `rules/`, which the app's forms call too. */
export function typed<Value>(label: string, parse: (typed: string) => Parsed<Value>): z.ZodType<Value, string> {
  return optionalText(label, 300).transform((input, context) => {
    const parsed = parse(input);
    if (parsed.problem === undefined) return parsed.value;
    context.addIssue(parsed.problem);
    return z.NEVER;
  });
}

/** A time in a request. Replies use `z.date()`. */
export function moment(label: string): z.ZodType<Date, string> {
  return z.iso
    .datetime({ offset: true, error: `${label} must be an ISO 8601 time with its zone, such as 2027-01-20T12:00:00Z.` })
    .transform((iso) => new Date(iso));
}

export const code = typed('The code', (input) => parseSixDigits(input, 'code'));
export const pin = typed('The PIN', (input) => parseSixDigits(input, 'PIN'));
export const reason = text('The reason', MAX_REASON_CHARACTERS);

export const bankReference = line('The bank’s reference', DESK_LIMITS.referenceCharacters);

export const feed = z.enum(FEEDS, { error: 'The feed is social or pro.' });

/** Spread into the body of every call that the PIN guards. */
export const confirmation = { pin: pin.optional(), deviceSecret: text('The device secret', 200).optional() };

export const PageQuery = z.object({
  cursor: z
    .union([z.literal('').transform(() => undefined), z.guid()], {
      error: 'That cursor is not one that this list gave.',
    })
    .optional(),
});

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The reply of a write that leaves nothing to show. */
export const Done = z.object({ done: z.literal(true) }) satisfies Call['reply'];

export const RefusalReply = z.object({
  code: z.string(),
  message: z.string(),
  /** The request field that the message belongs beside. */
  field: z.string().optional(),
  retryAfterSeconds: z.number().optional(),
});
export type RefusalReply = z.output<typeof RefusalReply>;
