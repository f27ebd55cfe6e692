export const FEEDS = ['social', 'pro'] as const;
export type Feed = (typeof FEEDS)[number];

export const FEED_NAMES: Record<Feed, string> = { social: 'Social', pro: 'Professional' };

/** One list for each feed serves as interests, post topics and Ask categories. Stored rows hold these very words. */
export const TOPICS: Record<Feed, readonly string[]> = {
  social: [
    'Home & repairs',
    'Food',
    'Travel',
    'Fitness',
    'Health',
    'Family',
    'Pets',
    'Style',
    'Music',
    'Cars',
    'Events',
    'Other',
  ],
  pro: [
    'Hiring',
    'Technology',
    'Design',
    'Marketing',
    'Sales',
    'Finance',
    'Legal',
    'Real estate',
    'Trades',
    'Education',
    'Startups',
    'Other',
  ],
};

/** The topic as the list spells it, whatever the case that it was given in. */
export function findTopic(feed: Feed, typed: string): string | undefined {
  const wanted = typed.trim().toLowerCase();
  return TOPICS[feed].find((topic) => topic.toLowerCase() === wanted);
}
