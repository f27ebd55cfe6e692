import { sql } from 'drizzle-orm';

/** Written into the query, so that the planner knows them. None depends on the size of a table. */
export const LIMITS = {
  /** A word is common when a tenth of the newest rows hold it. */
  sampleRows: sql.raw('200'),
  commonInSample: sql.raw('20'),
  /** From the index, and again from the newest rows. */
  matches: sql.raw('500'),
  newestRows: sql.raw('10000'),
  reviewsByPerson: sql.raw('500'),
  likesByPerson: sql.raw('100'),
  postsByPersonAndFeed: sql.raw('case hops when 1 then 50 else 2 end'),
  listingsByPerson: sql.raw('50'),
  /** Of each kind, over the whole network. The first hop is read first. */
  fromNetwork: sql.raw('10000'),
};
