import type { Parsed } from './parsed';

export const ERASURE_WAIT_DAYS = 14;
export const BACKUP_KEEP_DAYS = 14;
export const MAX_REAPPLIED_AT_ONCE = 100;

export const FATES = ['ends', 'erased', 'kept'] as const;
export type Fate = (typeof FATES)[number];

export const DELETION_VIEWS = ['due', 'overdue', 'done', 'owed'] as const;
export type DeletionView = (typeof DELETION_VIEWS)[number];

/** The heading over each part of the preview. `day` is the day of erasure, in words. */
export function headingOf(fate: Fate, day: string): string {
  return { ends: 'Ends at once', erased: `Hidden at once, erased on ${day}`, kept: 'Kept after erasure' }[fate];
}

/** Crockford's base 32, which has no letters that look like digits. */
export const RECEIPT_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECEIPT_CHARACTERS = 12;

export function formatReceipt(characters: string): string {
  return `DEL${characters.replace(/.{4}/g, '-$&')}`;
}

/** Reads a receipt as it is typed or read out over the phone, and gives it as "DEL-7K3M-9QXA-2BTF". */
export function parseReceipt(typed: string): Parsed<string> {
  const characters = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/^DEL/, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return new RegExp(`^[${RECEIPT_ALPHABET}]{${RECEIPT_CHARACTERS}}$`).test(characters)
    ? { value: formatReceipt(characters) }
    : { problem: 'A receipt looks like DEL-7K3M-9QXA-2BTF.' };
}

export interface ListedDeletion {
  userId: string;
  receipt?: string;
  purgeAt?: string;
}

const USER_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;
const RECEIPT = /DEL(-\w{4}){3}/i;
const MOMENT = /\d{4}-\d\d-\d\dT[\d:.]+Z/;

/**
 * Reads lines of the operator's list of deletions, lines of the log, or bare ids. A line that tells of a restore
 * takes that account off the list again.
 */
export function parseDeletionList(typed: string): Parsed<ListedDeletion[]> {
  const byUser = new Map<string, ListedDeletion>();
  for (const [index, line] of typed.split(/\r\n?|\n/).entries()) {
    if (line.trim() === '' || /^\W*receipt\W/i.test(line)) continue;
    const userId = USER_ID.exec(line)?.[0].toLowerCase();
    if (!userId) return { problem: `Line ${index + 1} holds no account id.` };
    if (/withdrawn/i.test(line)) byUser.delete(userId);
    else byUser.set(userId, { userId, receipt: RECEIPT.exec(line)?.[0], purgeAt: MOMENT.exec(line)?.[0] });
  }
  return byUser.size > 0 ? { value: [...byUser.values()] } : { problem: 'Paste at least one account to delete.' };
}
