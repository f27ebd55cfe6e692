/** Every text limit is in Unicode code points, so an emoji counts once on the phone and on the server. */
export function countCharacters(text: string): number {
  return [...text].length;
}

// On Hermes each `toLocaleString` builds a formatter anew in native code, and a feed's card shows several counts.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** "1,200". */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "1 referral", "1,200 referrals". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function shorten(text: string, maxCharacters: number): string {
  const characters = [...text];
  if (characters.length <= maxCharacters) return text;
  return `${characters
    .slice(0, maxCharacters - 1)
    .join('')
    .trimEnd()}…`;
}

/** The start of a text, on one line. */
export function excerptOf(text: string, maxCharacters: number): string {
  return shorten(text.replace(/\s+/g, ' '), maxCharacters);
}
