import type { Parsed } from './parsed';
import { TOPICS } from './topics';

/** The counts and the ranking cover this many of a business's latest leads, which bounds their work. */
export const COUNTED_LEADS = 5000;
export const RANKED_REFERRERS = 20;

export const BUSINESS_CATEGORIES = [...TOPICS.social.filter((topic) => !TOPICS.pro.includes(topic)), ...TOPICS.pro];

export function parseBusinessCategory(typed: string): Parsed<string> {
  const value = BUSINESS_CATEGORIES.find((category) => category.toLowerCase() === typed.trim().toLowerCase());
  return value ? { value } : { problem: 'Choose one of the listed categories.' };
}
