import type { Reaction } from '@vouch/contract/rules/posts';
import { FEED_NAMES, FEEDS } from '@vouch/contract/rules/topics';
import type { IconName } from '@/components/Icon';

export const FEED_OPTIONS = FEEDS.map((value) => ({ value, label: FEED_NAMES[value] }));

export const REACTION_LOOKS = {
  celebrate: { icon: 'sparkles', label: 'Celebrate' },
  thanks: { icon: 'ribbon', label: 'Thanks' },
  insightful: { icon: 'bulb', label: 'Useful' },
  funny: { icon: 'happy', label: 'Funny' },
  wow: { icon: 'flash', label: 'Wow' },
} as const satisfies Record<Reaction, { icon: IconName; label: string }>;

export const TOPIC_ICONS: Partial<Record<string, IconName>> = {
  'Home & repairs': 'hammer-outline',
  Food: 'restaurant-outline',
  Travel: 'airplane-outline',
  Fitness: 'barbell-outline',
  Health: 'medkit-outline',
  Family: 'people-outline',
  Pets: 'paw-outline',
  Style: 'shirt-outline',
  Music: 'musical-notes-outline',
  Cars: 'car-outline',
  Events: 'calendar-outline',
  Hiring: 'briefcase-outline',
  Technology: 'code-slash-outline',
  Design: 'color-palette-outline',
  Marketing: 'megaphone-outline',
  Sales: 'trending-up-outline',
  Finance: 'calculator-outline',
  Legal: 'document-text-outline',
  'Real estate': 'business-outline',
  Trades: 'construct-outline',
  Education: 'school-outline',
  Startups: 'rocket-outline',
};
