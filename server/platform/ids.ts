import { MAX, v7 } from 'uuid';

/** Ids rise with time, so "newest first" is "by id, descending", and an id serves as a cursor. */
export function newId(): string {
  return v7();
}

/** Later than every id: the cursor of a first page. */
export const LAST_ID: string = MAX;
