import type { Client, Demo } from '../testing/client';
import { cashOut, linkBank, setPin } from '../wallet/testing';

let accountsMade = 0;

/** A user with a bank account that nobody else has, so that no flag is raised. */
export async function signUpPayee(demo: Demo, { coins = 5_000, displayName = 'Sam Tester', bank = {} } = {}) {
  const user = await demo.signUp({ coins, displayName });
  await setPin(user);
  const accountNumber = String(70_000_000 + (accountsMade += 1));
  await linkBank(user, {
    holderName: displayName,
    ...('iban' in bank ? {} : { routingNumber: '021000021', accountNumber }),
    ...bank,
  });
  return user;
}

export function decide(admin: Client, verb: 'approve' | 'reject' | 'paid' | 'bounced', ...cashouts: { id: string }[]) {
  return admin.call(`POST /admin/cashouts/${verb}`, {
    body: { ids: cashouts.map(({ id }) => id), reason: 'Account closed', reference: 'BANK-1' },
  });
}

export async function approvedCashout(admin: Client, user: Client, coins: number) {
  const cashout = await cashOut(user, coins);
  await decide(admin, 'approve', cashout);
  return cashout;
}

export function setFrozen(admin: Client, user: Client, isFrozen: boolean) {
  return admin.call(`POST /admin/users/:id/${isFrozen ? 'freeze' : 'unfreeze'}`, {
    params: { id: user.id },
    body: { reason: isFrozen ? 'Under review' : 'Cleared' },
  });
}

export async function auditOf(admin: Client, user?: Client) {
  return (await admin.call('GET /admin/audit', { query: { userId: user?.id } })).items;
}
