import { totalCoins } from '@vouch/contract/rules/coins';
import { ERASURE_WAIT_DAYS } from '@vouch/contract/rules/privacy';
import { spendCode } from '../../accounts/codes';
import { findUserId } from '../../accounts/sign-in';
import { transact } from '../../platform/database/transact';
import type { Routes } from '../../platform/http/routes';
import type { PersonalData } from '../../platform/personal-data';
import { findOwed } from '../claims';
import { forgetContact } from '../erase-accounts';
import { findDeletion } from '../find-deletion';
import { previewDeletion } from '../preview';
import { requestDeletion } from '../request-deletion';
import { addCodeGate, type ProvenStep } from './code-gate';
import { DELETION_PATH, forgottenPage, noAccountPage, previewPage, receiptPage } from './deletion-views';

const INTRO = (
  <>
    <p>
      Delete your account, or erase the referrals in which someone gave your details. You do not need the app, and
      nothing that you have open stands in the way.
    </p>
    <ul>
      <li>We send a code, to be sure that it is you.</li>
      <li>You see what will happen before you decide.</li>
      <li>An account is hidden at once and erased after {ERASURE_WAIT_DAYS} days. Only financial records stay.</li>
      <li>
        You lose no coins. If you have already left, <a href="/claim">claim what you are owed</a>.
      </li>
    </ul>
  </>
);

export function addDeletionPages(routes: Routes, parts: PersonalData[]): void {
  const review: ProvenStep = async (ctx, proof) => {
    const { contact } = proof.checked;
    const userId = await findUserId(ctx, contact);
    if (!userId) return noAccountPage(ctx, proof, totalCoins(await findOwed(ctx, contact)));
    const deletion = await findDeletion(ctx, userId);
    return deletion ? receiptPage(deletion) : previewPage(proof, await previewDeletion(ctx, parts, userId));
  };

  const confirm: ProvenStep = (outside, proof, request) =>
    transact(outside, async (ctx) => {
      const userId = await findUserId(ctx, proof.checked.contact);
      if (!userId) return review(ctx, proof, request);
      await spendCode(ctx, proof.checked);
      return receiptPage(await requestDeletion(ctx, parts, userId));
    });

  const forget: ProvenStep = (outside, { checked }) =>
    transact(outside, async (ctx) => {
      await spendCode(ctx, checked);
      return forgottenPage(await forgetContact(ctx, parts, checked.contact));
    });

  addCodeGate(routes, {
    path: DELETION_PATH,
    purpose: 'delete',
    title: 'Delete your data',
    intro: INTRO,
    steps: { review, confirm, forget },
  });
}
