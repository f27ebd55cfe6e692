import { parseSixDigits } from '@vouch/contract/rules/accounts';
import type { Parsed } from '@vouch/contract/rules/parsed';
import { countCharacters, countOf } from '@vouch/contract/rules/text';

export type Rule<Value> = (typed: string) => Parsed<Value>;

/** Text that may be empty. */
export function anyText(maxCharacters = Infinity): Rule<string> {
  return (typed) => {
    const value = typed.trim();
    return countCharacters(value) > maxCharacters
      ? { problem: `Use at most ${countOf(maxCharacters, 'character')}.` }
      : { value };
  };
}

/** `problem` is what an empty field says: "Enter your name." */
export function requiredText(problem: string, maxCharacters = Infinity): Rule<string> {
  return (typed) => (typed.trim() === '' ? { problem } : anyText(maxCharacters)(typed));
}

/** Lets a field be left empty: `optional(parsePrice)`. */
export function optional<Value>(rule: Rule<Value>): Rule<Value | undefined> {
  return (typed) => (typed.trim() === '' ? { value: undefined } : rule(typed));
}

/** For a field that the form does not show just now. */
export const unused: Rule<undefined> = () => ({ value: undefined });

/** A code that was sent by email or text. */
export const oneTimeCode: Rule<string> = (typed) => parseSixDigits(typed, 'code');
