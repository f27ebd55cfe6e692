import { BACKUP_KEEP_DAYS } from '@vouch/contract/rules/privacy';
import { describeDay } from '@vouch/contract/rules/time';
import type { Holdings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import { sendMessages } from '../platform/messages/outbox';
import { worthOf } from '../wallet/worth';
import type { DeletionRow } from './tables';

async function send(ctx: Context, to: string, subject: string, sentences: (string | false)[]): Promise<void> {
  const text = `${ctx.settings.OPERATOR_NAME}: ${sentences.filter(Boolean).join(' ')}`;
  await sendMessages(ctx, [{ to, subject, text }]);
}

export function sendReceipt(ctx: Context, to: string, { receipt, purgeAt }: DeletionRow): Promise<void> {
  return send(ctx, to, 'Your account is being deleted', [
    `Your account is hidden, and its data will be erased on ${describeDay(purgeAt)}.`,
    `Your receipt is ${receipt}.`,
    purgeAt > ctx.now && 'To keep the account, sign in before then and choose Restore.',
  ]);
}

export function sendRestored(ctx: Context, to: string): Promise<void> {
  return send(ctx, to, 'Your account is restored', ['Your account is restored, and its data will not be erased.']);
}

function describeCoinsLeft(
  ctx: Context,
  { balance, pending, available }: Holdings,
  isFrozen: boolean,
): (string | false)[] {
  if (isFrozen) {
    const support = `${ctx.publicUrl()}/support`;
    return [balance > 0 && `We owe you ${worthOf(ctx, balance)}. As the account was frozen, ask for it at ${support}`];
  }
  return [
    pending > 0 && `A payout of ${worthOf(ctx, pending)} is waiting to go to your bank account.`,
    available > 0 && `We owe you ${worthOf(ctx, available)}. Claim it at ${ctx.publicUrl()}/claim`,
  ];
}

export function sendCompletion(
  ctx: Context,
  to: string,
  receipt: string,
  left: Holdings,
  isFrozen: boolean,
): Promise<void> {
  return send(ctx, to, 'Your data is erased', [
    `Your data is erased, and leaves our backups within ${BACKUP_KEEP_DAYS} days. Only financial records stay, with no profile.`,
    `Keep your receipt: ${receipt}.`,
    ...describeCoinsLeft(ctx, left, isFrozen),
  ]);
}
