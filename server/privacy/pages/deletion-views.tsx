import { FATES, headingOf } from '@vouch/contract/rules/privacy';
import { countOf } from '@vouch/contract/rules/text';
import { describeDay } from '@vouch/contract/rules/time';
import type { VNode } from 'preact';
import type { Context } from '../../platform/context';
import { cardPage, type PageContent } from '../../platform/pages/page';
import { worthOf } from '../../wallet/worth';
import type { Preview } from '../preview';
import type { DeletionRow } from '../tables';
import type { Proof } from './code-gate';
import { Form } from './forms';

export const DELETION_PATH = '/delete-account';

function ForgetForm({ proof, isOnlyChoice }: { proof: Proof; isOnlyChoice?: boolean }): VNode {
  return (
    <Form action={`${DELETION_PATH}/forget`} carries={proof.carries}>
      <button class={isOnlyChoice ? 'danger' : 'grey'}>
        {isOnlyChoice ? 'Erase referrals that name me' : 'Only erase referrals that name me'}
      </button>
    </Form>
  );
}

function PreviewLines({ preview }: { preview: Preview }): VNode[] {
  return FATES.flatMap((fate) => {
    const lines = preview.lines.filter((line) => line.fate === fate);
    if (lines.length === 0) return [];
    return (
      <section class="card">
        <h2>{headingOf(fate, describeDay(preview.purgeAt))}</h2>
        <ul>
          {lines.map(({ title, detail }) => (
            <li>
              {title}
              {detail && <div class="meta">{detail}</div>}
            </li>
          ))}
        </ul>
      </section>
    );
  });
}

export function previewPage(proof: Proof, preview: Preview): PageContent {
  const { coinsNotice, canCashOut, purgeAt } = preview;
  return cardPage(
    'Before you delete your account',
    <>
      <p>
        If you go on, the account of <b>{proof.checked.contact}</b> is hidden at once, and erased on{' '}
        {describeDay(purgeAt)}. Until then you can sign in and restore it.
      </p>
      {coinsNotice && (
        <p class="notice">
          <b>{coinsNotice.title}.</b> {coinsNotice.text}
        </p>
      )}
      <a class="button grey" href="/app/delete-account">
        Sign in to download my data
      </a>
      {canCashOut && (
        <a class="button grey" href="/app/wallet/cash-out">
          Sign in to cash out first
        </a>
      )}
    </>,
    <>
      <PreviewLines preview={preview} />
      <section class="card">
        <Form action={`${DELETION_PATH}/confirm`} carries={proof.carries}>
          <button class="danger">Delete my account</button>
        </Form>
        <ForgetForm proof={proof} />
      </section>
    </>,
  );
}

export function receiptPage({ receipt, purgeAt }: DeletionRow): PageContent {
  return cardPage(
    'Your account is being deleted',
    <>
      <p>
        It is hidden now. Its data will be erased on {describeDay(purgeAt)}, and we will tell you when that is done.
      </p>
      <div class="strip">
        <div class="meta">Your receipt, which we also sent to you</div>
        <h2>{receipt}</h2>
      </div>
      <p>
        To keep the account, <a href="/app/">sign in</a> before then and choose Restore.
      </p>
    </>,
  );
}

export function noAccountPage(ctx: Context, proof: Proof, owedCoins: number): PageContent {
  return cardPage(
    'No account uses this contact',
    <>
      {owedCoins > 0 && (
        <p class="notice">
          We owe you {worthOf(ctx, owedCoins)} from an account that was erased. <a href="/claim">Claim it</a>.
        </p>
      )}
      <p>
        Members may have entered <b>{proof.checked.contact}</b> when they recommended you to someone. You can erase your
        name, your contact and their notes from those referrals now. This cannot be undone.
      </p>
      <ForgetForm proof={proof} isOnlyChoice />
    </>,
  );
}

export function forgottenPage(count: number): PageContent {
  return count === 0
    ? cardPage('Nothing to erase', <p>No referral holds this contact.</p>)
    : cardPage('Your details are erased', <p>We erased your details from {countOf(count, 'referral')}.</p>);
}
