import { sql } from 'drizzle-orm';

/** Written into the query, so that the planner knows them. None depends on the size of a table. */
export const LIMITS = {
  sampleRows: sql.raw('200'),
  /** A word that so many rows of the sample hold is common. */
  commonInSample: sql.raw('20'),
  /** With so many matches in the sample, the newest rows are tried before the index. */
  frequentInSample: sql.raw('3'),
  /** From the index, and again from the newest rows. */
  matches: sql.raw('300'),
  newestRows: sql.raw('10000'),
  reviewsByPerson: sql.raw('500'),
  likesByPerson: sql.raw('100'),
  postsByPersonAndFeed: sql.raw('case hops when 1 then 50 else 2 end'),
  listingsByPerson: sql.raw('50'),
  /** Of reviews and of likes, over the whole network. The first hop is read first. */
  fromNetwork: sql.raw('10000'),
  /** Rows looked up for a word with too many matches: of those most reviewed or liked, and of those the network made. */
  raisedRows: sql.raw('2500'),
};
