import { BankFields } from '@vouch/contract/api/wallet';
import type { BankDetails } from '@vouch/contract/rules/bank';
import { totalCoins } from '@vouch/contract/rules/coins';
import { countOf } from '@vouch/contract/rules/text';
import { spendCode } from '../../accounts/codes';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/database/transact';
import type { Routes } from '../../platform/http/routes';
import type { PageRequest } from '../../platform/pages/add-page';
import { cardPage, type PageContent } from '../../platform/pages/page';
import type { Refusal } from '../../platform/refusal';
import { toBankDetails } from '../../wallet/bank/payee';
import { worthOf } from '../../wallet/worth';
import { claimOwed, findOwed, type Owed } from '../claims';
import { addCodeGate, type Proof, type ProvenStep } from './code-gate';
import { Field, Form, orBackTo, readField, typedIn } from './forms';

const NOTHING_OWED = cardPage(
  'Nothing is owed to this contact',
  <p>
    A payout that is on its way to your bank does not show here. If you expected something else, give your receipt to{' '}
    <a href="/support">support</a>.
  </p>,
);

const LABELS = {
  holderName: 'Account holder',
  iban: 'IBAN',
  routingNumber: 'Or a US routing number',
  accountNumber: 'And its account number',
};

function owedPage(ctx: Context, proof: Proof, owed: Owed[], request: PageRequest, problem?: Refusal): PageContent {
  if (owed.length === 0) return NOTHING_OWED;
  const frozen = owed.filter(({ isFrozen }) => isFrozen);
  const problemField = problem && (problem.reply.field ?? 'iban');
  return cardPage(
    `We owe you ${worthOf(ctx, totalCoins(owed))}`,
    <>
      <p>Your receipt: {owed.map(({ receipt }) => receipt).join(', ')}</p>
      {frozen.length > 0 && (
        <p class="notice">
          {worthOf(ctx, totalCoins(frozen))} is from an account that was frozen, so a person has to look at it. Give
          your receipt to <a href="/support">support</a>.
        </p>
      )}
      {frozen.length < owed.length && (
        <Form action="/claim/confirm" carries={proof.carries}>
          {Object.entries(LABELS).map(([name, label]) => (
            <Field
              name={name}
              label={label}
              value={typedIn(request, name)}
              problem={name === problemField ? problem?.message : undefined}
            />
          ))}
          <p class="meta">The account is kept, encrypted, as the record of the payout.</p>
          <button>Pay it to this account</button>
        </Form>
      )}
    </>,
  );
}

function readPayee(request: PageRequest): BankDetails {
  const readNumber = (name: 'iban' | 'routingNumber' | 'accountNumber'): string | undefined =>
    typedIn(request, name).trim() ? readField(request, name, BankFields.shape[name]) : undefined;
  return toBankDetails({
    holderName: readField(request, 'holderName', BankFields.shape.holderName),
    iban: readNumber('iban'),
    routingNumber: readNumber('routingNumber'),
    accountNumber: readNumber('accountNumber'),
  });
}

const review: ProvenStep = async (ctx, proof, request) =>
  owedPage(ctx, proof, await findOwed(ctx, proof.checked.contact), request);

const confirm: ProvenStep = async (ctx, proof, request) => {
  const { contact } = proof.checked;
  const owed = await findOwed(ctx, contact);
  return orBackTo(
    (problem) => owedPage(ctx, proof, owed, request, problem),
    async () => {
      const payee = readPayee(request);
      const coins = await transact(ctx, async (inside) => {
        await spendCode(inside, proof.checked);
        return claimOwed(inside, contact, payee);
      });
      if (coins === 0) return review(ctx, proof, request);
      return cardPage(
        'Your payout is requested',
        <p>
          {worthOf(ctx, coins)} will go to the account of {payee.holderName}, usually within{' '}
          {countOf(ctx.settings.PAYOUT_WAIT_DAYS, 'day')}. If the bank sends it back, you can claim it here again.
        </p>,
      );
    },
  );
};

export function addClaimPages(routes: Routes): void {
  addCodeGate(routes, {
    path: '/claim',
    purpose: 'claim',
    title: 'Claim what you are owed',
    intro: (
      <p>
        Coins that were left when your account was erased are still yours. Enter the contact that you signed in with.
      </p>
    ),
    steps: { review, confirm },
  });
}
