import { countOf } from './text';

export const SEARCH_TYPES = ['people', 'posts', 'products', 'services', 'businesses'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

export const MAX_QUERY_CHARACTERS = 200;

/** "3 connections reviewed". */
export function describeNetworkReviews(count: number): string {
  return `${countOf(count, 'connection')} reviewed`;
}
