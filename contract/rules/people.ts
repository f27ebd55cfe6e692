import type { Score } from '../api/accounts';
import { countOf } from './text';

/** Feeds and search look at everyone whom a person follows, so this bounds their work. */
export const MAX_FOLLOWING = 1000;
export const MAX_BLOCKS = 1000;
/** The most follows that are read for the second hop, shared evenly among the people of the first. */
export const MAX_SECOND_HOP = 5000;

/** How the viewer knows someone. */
export interface Connection {
  isFollowed: boolean;
  followsYou: boolean;
  /** How many of the people whom the viewer follows follow them. */
  mutualCount: number;
}

/** Undefined for a stranger. */
export function describeConnection({ isFollowed, followsYou, mutualCount }: Connection): string | undefined {
  if (isFollowed) return followsYou ? 'You follow each other' : 'You follow them';
  if (mutualCount > 0) return `Followed by ${countOf(mutualCount, 'person', 'people')} you follow`;
  return followsYou ? 'Follows you' : undefined;
}

/** "3 of 7 converted, for 2 different askers", so that two friends who farm the score are visible. */
export function describeScore({ referralsMade, referralsConverted, convertedAskers }: Score): string {
  if (referralsMade === 0) return 'No referrals yet';
  const converted = `${referralsConverted} of ${referralsMade} converted`;
  return referralsConverted === 0
    ? converted
    : `${converted}, for ${countOf(convertedAskers, 'asker', 'different askers')}`;
}
