import { describePayRecord, type PayRecord } from '@vouch/contract/rules/asks';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { formatCoinsWithWorth, formatMoney } from '@vouch/contract/rules/coins';
import { PAYOUT_RULES, RATE_UNITS } from '@vouch/contract/rules/collabs';
import { countOf, excerptOf } from '@vouch/contract/rules/text';
import { describeDay } from '@vouch/contract/rules/time';
import { and, eq } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { askerRecords, type AskRow, asks } from '../../asks/tables';
import { type CollabRow, collabs } from '../../collabs/tables';
import { summarise } from '../../collabs/view-collabs';
import type { Context } from '../../platform/context';
import { posts } from '../../posts/tables';
import { isPostVisibleTo, type PostRow } from '../../posts/visibility';
import { worthOf } from '../../wallet/worth';
import type { DescribeItem, SharedItem } from './item';

const TITLE_CHARACTERS = 90;

function describeAsk(
  { settings, now }: Context,
  ask: AskRow & { payRecord: PayRecord | null },
  author: string,
  need: string,
): Omit<SharedItem, 'text'> {
  const isOpen = statusAt(ask, now) === 'open';
  const reward = isOpen && ask.rewardCoins > 0 && formatCoinsWithWorth(ask.rewardCoins, settings.CURRENCY);
  const facts = [
    reward &&
      `Know someone? Refer them, and the reward is yours if ${ask.isJob ? 'they are hired through you' : 'your referral is chosen'}. It is held in escrow.`,
    [ask.category, ask.area].filter(Boolean).join(' · '),
    ask.budgetCents !== null && `Budget for the work: ${formatMoney(ask.budgetCents, settings.CURRENCY)}`,
    isOpen && `Open until ${describeDay(ask.expiresAt)}`,
    isOpen && ask.referralCount > 0 && `${countOf(ask.referralCount, 'referral')} so far`,
    reward && ask.payRecord?.contactAsks && describePayRecord(ask.payRecord),
  ];
  const heading = isOpen
    ? `${author} ${ask.isJob ? 'is hiring' : 'is asking for a referral'}`
    : `${author} asked for a referral`;
  return {
    title: reward
      ? `${reward} for a referral: ${excerptOf(need, TITLE_CHARACTERS)}`
      : `${author} asks: ${excerptOf(need, TITLE_CHARACTERS)}`,
    heading,
    summary: [heading, ask.area, reward && `${reward} held in escrow`].filter(Boolean).join(' · '),
    offer: isOpen ? (reward ? `Reward: ${reward}` : 'No reward') : 'This Ask has ended',
    facts: facts.filter((fact): fact is string => !!fact),
    opens: { type: 'ask', id: ask.id },
  };
}

function describeCollab(ctx: Context, collab: CollabRow, author: string, brief: string): Omit<SharedItem, 'text'> {
  const opens = { type: 'collab', id: collab.id } as const;
  if (summarise(ctx, collab).status === 'closed') {
    const heading = `${author} looked for creators`;
    return {
      title: `${author}: ${excerptOf(brief, TITLE_CHARACTERS)}`,
      heading,
      offer: 'This collaboration is closed',
      facts: [],
      opens,
    };
  }

  const offer = `${worthOf(ctx, collab.rate)} ${RATE_UNITS[collab.model]}`;
  return {
    title: `${offer}: ${excerptOf(brief, TITLE_CHARACTERS)}`,
    heading: `${author} is looking for creators`,
    offer,
    facts: [
      PAYOUT_RULES[collab.model],
      ...(collab.model === 'fixed' ? [] : [`At most ${worthOf(ctx, collab.capCoins)} for each creator`]),
      `The budget is held in escrow. Open until ${describeDay(collab.endsAt)}`,
    ],
    opens,
  };
}

/** An Ask and a collaboration are posts too, and look the same whichever type they are shared as. */
export function describePost(kind?: PostRow['kind']): DescribeItem {
  return async (ctx, id, viewerId) => {
    const [row] = await ctx.db
      .select({ post: posts, ask: asks, payRecord: askerRecords, collab: collabs, authorName: users.displayName })
      .from(posts)
      .leftJoin(users, eq(users.id, posts.authorId))
      .leftJoin(asks, eq(asks.id, posts.id))
      .leftJoin(askerRecords, eq(askerRecords.userId, asks.ownerId))
      .leftJoin(collabs, eq(collabs.id, posts.id))
      .where(and(eq(posts.id, id), kind && eq(posts.kind, kind), isPostVisibleTo(viewerId)));
    if (!row) return undefined;
    const { post, ask, payRecord, collab } = row;
    const author = row.authorName ?? ctx.settings.OPERATOR_NAME;
    const shown = { text: post.text, imagePath: post.kind === 'clip' ? undefined : post.media[0]?.url };
    if (ask) return { ...shown, ...describeAsk(ctx, { ...ask, payRecord }, author, post.text) };
    if (collab) return { ...shown, ...describeCollab(ctx, collab, author, post.text) };
    const heading = `${author} ${post.kind === 'clip' ? 'posted a clip' : 'posted'}`;
    return {
      ...shown,
      heading,
      title: post.text ? `${author}: ${excerptOf(post.text, TITLE_CHARACTERS)}` : heading,
      facts: post.isPaid ? ['Paid collaboration'] : [],
      opens: { type: 'post', id },
    };
  };
}
