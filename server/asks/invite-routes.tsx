import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { loadPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import { transact } from '../platform/database/transact';
import type { Routes } from '../platform/http/routes';
import { addPage } from '../platform/pages/add-page';
import { invalid, notFound } from '../platform/refusal';
import { posts } from '../posts/tables';
import { answerInvite, INVITE_ANSWERS } from './answer-referral';
import { type Invite, InvitePage } from './invite-page';
import { hashInviteToken, invitePathOf } from './referee-contacts';
import { asks, referrals } from './tables';

const AnswerForm = z.object({ answer: z.enum(INVITE_ANSWERS) });

async function readInvite(ctx: Context, token: string): Promise<Invite> {
  const [row] = await ctx.db
    .select({ referral: referrals, ask: asks, text: posts.text, postStatus: posts.status })
    .from(referrals)
    .innerJoin(asks, eq(asks.id, referrals.askId))
    .leftJoin(posts, eq(posts.id, asks.id))
    .where(eq(referrals.inviteHash, hashInviteToken(ctx, token)));
  if (!row) throw notFound('invitation');
  const { ask, referral, text, postStatus } = row;
  const person = await loadPeople(ctx, [ask.ownerId, referral.referrerId]);
  const nameOf = (id: string): string | undefined =>
    person(id).status === 'deleted' ? undefined : person(id).displayName;
  const askerName = nameOf(ask.ownerId);
  const need = postStatus === 'published' && askerName ? text : null;
  return {
    ask,
    referral,
    need,
    askerName: askerName ?? 'The asker',
    referrerName: nameOf(referral.referrerId) ?? 'Someone',
  };
}

/** Chat apps fetch a link to preview it, so only the form's POST changes anything. */
export function inviteRoutes(routes: Routes): void {
  addPage(routes, 'GET /invite/:token', async (ctx, { params: { token = '' } }) => ({
    title: 'A recommendation',
    head: <meta name="robots" content="noindex" />,
    body: <InvitePage ctx={ctx} invite={await readInvite(ctx, token)} />,
  }));

  addPage(routes, 'POST /invite/:token', async (ctx, { params: { token = '' }, body }) => {
    const { referral } = await readInvite(ctx, token);
    const { data: form } = AnswerForm.safeParse(body);
    if (!form) throw invalid('unknown_answer', 'Go back and use one of the page’s buttons.');
    await transact(ctx, (inside) => answerInvite(inside, referral.id, form.answer));
    return { redirectTo: invitePathOf(token) };
  });
}
