import { excerptOf } from '@vouch/contract/rules/text';
import { sql } from 'drizzle-orm';
import type { QuoteSubjects } from '../activity/inbox';
import { preparedSql } from '../platform/database/queries';
import { isPostVisibleTo } from '../posts/visibility';

const QUOTE_CHARACTERS = 80;

const selectTexts = preparedSql<{ id: string; text: string }>(sql`
  select subject.id, posts.text from unnest(${sql.placeholder('ids')}::uuid[]) as subject (id)
  join posts on posts.id = coalesce((select ask_id from referrals where referrals.id = subject.id), subject.id)
  where posts.kind = 'ask' and ${isPostVisibleTo(sql.placeholder('viewerId'))}`);

/** For the ids of Asks and of referrals, the start of the Ask's text. */
export const quoteAsks: QuoteSubjects = async (ctx, ids) => {
  const rows = await selectTexts(ctx, { ids, viewerId: ctx.user.id });
  return new Map(rows.map(({ id, text }) => [id, excerptOf(text, QUOTE_CHARACTERS)]));
};
