import { formatCoinsWithWorth, formatMoney } from '@vouch/contract/rules/coins';
import { countOf, shorten } from '@vouch/contract/rules/text';
import { describeDay } from '@vouch/contract/rules/time';
import { and, eq } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { type AskRow, asks } from '../../asks/tables';
import type { Context } from '../../platform/context';
import { posts } from '../../posts/tables';
import { isPostVisibleTo, type PostRow } from '../../posts/visibility';
import type { DescribeItem, SharedItem } from './item';

const TITLE_CHARACTERS = 90;

function excerptOf(text: string): string {
  return shorten(text.replace(/\s+/g, ' '), TITLE_CHARACTERS);
}

function describeAsk({ settings, now }: Context, ask: AskRow, author: string, need: string): Omit<SharedItem, 'text'> {
  const isOpen = ask.status === 'open' && ask.expiresAt > now;
  const reward = isOpen && ask.rewardCoins > 0 && formatCoinsWithWorth(ask.rewardCoins, settings.CURRENCY);
  const facts = [
    reward &&
      `The reward is held in escrow. It goes to the person whose referral is ${ask.isJob ? 'hired' : 'chosen'}.`,
    [ask.category, ask.area].filter(Boolean).join(' · '),
    ask.budgetCents !== null && `Budget for the work: ${formatMoney(ask.budgetCents, settings.CURRENCY)}`,
    isOpen && `Open until ${describeDay(ask.expiresAt)} · ${countOf(ask.referralCount, 'referral')} so far`,
  ];
  return {
    title: reward ? `${reward} for a referral: ${excerptOf(need)}` : `${author} asks: ${excerptOf(need)}`,
    heading: isOpen
      ? `${author} ${ask.isJob ? 'is hiring' : 'is asking for a referral'}`
      : `${author} asked for a referral`,
    offer: isOpen ? (reward ? `Reward: ${reward}` : 'No reward') : 'This Ask has ended',
    facts: facts.filter((fact): fact is string => !!fact),
    opens: { type: 'ask', id: ask.id },
  };
}

/** An Ask and a collaboration are posts too, and look the same whichever type they are shared as. */
export function describePost(kind?: PostRow['kind']): DescribeItem {
  return async (ctx, id, viewerId) => {
    const [row] = await ctx.db
      .select({ post: posts, ask: asks, authorName: users.displayName })
      .from(posts)
      .leftJoin(users, eq(users.id, posts.authorId))
      .leftJoin(asks, eq(asks.id, posts.id))
      .where(and(eq(posts.id, id), kind && eq(posts.kind, kind), isPostVisibleTo(viewerId)));
    if (!row) return undefined;
    const { post, ask } = row;
    const author = row.authorName ?? ctx.settings.OPERATOR_NAME;
    const shown = { text: post.text, imagePath: post.kind === 'clip' ? undefined : post.media[0]?.url };
    if (ask) return { ...shown, ...describeAsk(ctx, ask, author, post.text) };
    const heading = `${author} ${{ clip: 'posted a clip', collab: 'is looking for creators', post: 'posted', ask: 'asked' }[post.kind]}`;
    return {
      ...shown,
      heading,
      title: post.text ? `${author}: ${excerptOf(post.text)}` : heading,
      facts: post.isPaid ? ['Paid collaboration'] : [],
      opens: { type: post.kind === 'collab' ? 'collab' : 'post', id },
    };
  };
}
