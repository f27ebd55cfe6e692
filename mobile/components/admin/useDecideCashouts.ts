import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { countOf } from '@vouch/contract/rules/text';
import { useMoney } from '@/hooks/useConfig';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { askReason, confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import type { Selection } from './useSelection';

export type Decision = 'approve' | 'reject' | 'paid' | 'bounced' | 'already-paid';

export const REFERENCE_QUESTION = { label: 'Bank’s reference', maxCharacters: DESK_LIMITS.referenceCharacters };

const RESULTS: Record<Decision, string> = {
  approve: 'approved',
  reject: 'rejected',
  paid: 'marked paid',
  'already-paid': 'marked paid',
  bounced: 'marked bounced',
};

interface Order {
  decision: Decision;
  ids: string[];
  answer: string;
}

function send({ decision, ids, answer }: Order): Promise<unknown> {
  if (decision === 'approve') return call('POST /admin/cashouts/approve', { body: { ids } });
  return decision === 'reject' || decision === 'bounced'
    ? call(`POST /admin/cashouts/${decision}`, { body: { ids, reason: answer } })
    : call(`POST /admin/cashouts/${decision}`, { body: { ids, reference: answer } });
}

/** Gives the reason or reference, or undefined if the operator backs out. */
async function ask(decision: Decision, { items }: Selection, worth: string): Promise<string | undefined> {
  const cashouts = countOf(items.length, 'cashout');
  if (decision === 'approve') {
    const flaggedCount = items.filter(({ flags }) => flags?.length).length;
    const warning = flaggedCount > 0 ? ` You chose ${countOf(flaggedCount, 'flagged cashout')}.` : '';
    const message = `${worth} will wait for the next batch. Nothing is paid yet.${warning}`;
    return (await confirm({ title: `Approve ${cashouts}?`, message, confirmLabel: `Approve ${worth}` }))
      ? ''
      : undefined;
  }
  if (decision === 'reject') {
    return askReason({
      title: `Reject ${cashouts}?`,
      message: `${worth} goes back as coins. Each user sees your reason.`,
      suggestions: ['The name does not match the account', 'We need to check these coins'],
      confirmLabel: 'Reject and return coins',
      isDestructive: true,
    });
  }
  if (decision === 'bounced') {
    return askReason({
      title: `Mark ${cashouts} bounced?`,
      message: `${worth} goes back as coins. Do this only if your bank returned the money or never sent it.`,
      suggestions: ['The account is closed', 'The bank details are wrong'],
      confirmLabel: 'Return the coins',
      isDestructive: true,
    });
  }
  return askReason({
    ...REFERENCE_QUESTION,
    title: `Mark ${cashouts} paid?`,
    message: `Do this once your bank has sent ${worth}. Each user sees the reference.`,
    confirmLabel: 'Record the payment',
  });
}

export function useDecideCashouts(selection: Selection): {
  isBusy: boolean;
  decide: (decision: Decision) => Promise<void>;
} {
  const money = useMoney();
  const action = useAction(send, {
    onSuccess: (_reply, { decision, ids }) => {
      selection.clear();
      toast(`${countOf(ids.length, 'cashout')} ${RESULTS[decision]}.`);
    },
    // One of them has left this list, so it could never be unticked.
    onError: ({ code }) => code === 'wrong_cashout_state' && selection.clear(),
  });
  return {
    isBusy: action.isBusy,
    async decide(decision) {
      const answer = await ask(decision, selection, money.worth(selection.totalCoins));
      if (answer !== undefined) await action.run({ decision, answer, ids: selection.items.map(({ id }) => id) });
    },
  };
}
