import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { formatMoney } from '@vouch/contract/rules/coins';
import { channelOf } from '@vouch/contract/rules/channels';
import { daysAfter, describeDay } from '@vouch/contract/rules/time';
import type { VNode } from 'preact';
import type { Context } from '../platform/context';
import type { InviteAnswer } from './answer-referral';
import type { AskRow, ReferralRow } from './tables';
import { referralActionsOf } from './transitions';

export interface Invite {
  ask: AskRow;
  referral: ReferralRow;
  /** Null once the Ask is taken down. */
  need: string | null;
  askerName: string;
  referrerName: string;
}

interface Props {
  ctx: Context;
  invite: Invite;
}

function AnswerButton({ answer, label, look }: { answer: InviteAnswer; label: string; look?: string }): VNode {
  return (
    <form method="post">
      <button name="answer" value={answer} class={look}>
        {label}
      </button>
    </form>
  );
}

function Need({ ctx, invite: { ask, need, askerName } }: Props): VNode {
  if (need === null) return <p class="strip">This request has been taken down.</p>;
  const budget = ask.budgetCents !== null && `Budget ${formatMoney(ask.budgetCents, ctx.settings.CURRENCY)}`;
  return (
    <div class="strip">
      <h2>{ask.isJob ? `${askerName} is hiring` : `${askerName} is asking`}</h2>
      <p class="quote">{need}</p>
      <p class="meta">{[ask.category, ask.area, budget].filter(Boolean).join(' · ')}</p>
    </div>
  );
}

function Answer({ ctx, invite: { ask, referral, askerName } }: Props): VNode {
  if (referral.status === 'converted') return <p class="good">{askerName} chose you.</p>;
  if (referral.answer === 'declined')
    return <p role="status">You said that you are not interested, and they have been told.</p>;
  if (!referralActionsOf(ctx, ask, referral, 'referee').includes('decline')) {
    return <p>This recommendation has ended, so it needs no answer.</p>;
  }
  return (
    <>
      {referral.answer ? (
        <p role="status" class="good">
          You said that you are interested. {askerName} has been told, and may get in touch.
        </p>
      ) : (
        <AnswerButton answer="showInterest" label="Interested" />
      )}
      <AnswerButton answer="decline" label="Not interested" look="grey" />
    </>
  );
}

function StoredDetails({ invite: { ask, referral, askerName } }: Props): VNode {
  const contact = channelOf(referral.refereeContact ?? '') === 'email' ? 'email address' : 'phone number';
  const days = ASK_LIMITS.keepDetailsDays;
  const eraseDate = describeDay(ask.eraseAt ?? daysAfter(ask.expiresAt, days));
  const wasRevealed = referral.acceptedAt !== null || referral.status === 'converted';
  return (
    <section class="card">
      <h2>What we store about you</h2>
      <ul>
        <li>
          Your name and {contact}
          {referral.note && ', and a note about you'}, from the person who recommended you.
        </li>
        <li>
          {wasRevealed
            ? `${askerName} has seen your ${contact}.`
            : `${askerName} sees your ${contact} only by choosing to contact you.`}{' '}
          Nobody else is shown it, and we do not write to you.
        </li>
        <li>
          {ask.endedAt
            ? `They are erased on ${eraseDate}.`
            : `They are erased ${days} days after the request ends: by ${eraseDate}, unless it is extended.`}
        </li>
      </ul>
      <AnswerButton answer="removeDetails" label="Remove my details" look="grey" />
      <p class="meta" style="margin-top:8px">
        This erases them at once and ends the recommendation.
      </p>
    </section>
  );
}

/** It names neither the person nor their contact, because a link can be forwarded. */
export function InvitePage({ ctx, invite }: Props): VNode {
  const { ask, referral, referrerName } = invite;
  if (referral.erasedAt) {
    return (
      <section class="card">
        <h1>Your details are removed</h1>
        <p>This recommendation no longer holds your name, your contact or a note about you.</p>
        <p class="meta">
          If anyone else may have recommended you,{' '}
          <a href="/delete-account">erase everything stored for your contact</a>.
        </p>
      </section>
    );
  }
  return (
    <>
      <section class="card">
        <h1>{referrerName} recommended you</h1>
        <Need ctx={ctx} invite={invite} />
        {referral.status !== 'rejected' && (
          <p class="meta">
            {referrerName} may be rewarded if you are {ask.isJob ? 'hired' : 'chosen'}. It costs you nothing, and you
            need no account or app.
          </p>
        )}
        <Answer ctx={ctx} invite={invite} />
      </section>
      <StoredDetails ctx={ctx} invite={invite} />
    </>
  );
}
