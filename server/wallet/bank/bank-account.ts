import type { Served } from '@vouch/contract/api/call';
import type { BankAccount } from '@vouch/contract/api/wallet';
import type { BankDetails } from '@vouch/contract/rules/bank';
import { eq, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { type Confirmation, requirePin } from '../pin/confirmation';
import { sendSecurityNotice } from '../pin/security-notice';
import { bankAccounts } from '../tables';
import { sealPayee, unsealPayee } from './payee';

export async function findBank(ctx: Context, userId: string): Promise<typeof bankAccounts.$inferSelect | undefined> {
  const [bank] = await ctx.db.select().from(bankAccounts).where(eq(bankAccounts.userId, userId));
  return bank;
}

export async function viewBank(ctx: Context, userId: string): Promise<Served<typeof BankAccount> | null> {
  const bank = await findBank(ctx, userId);
  if (!bank) return null;
  const details = unsealPayee(ctx, bank);
  const { lastFour, changedAt } = bank;
  return { holderName: details.holderName, kind: 'iban' in details ? 'iban' : 'us', lastFour, changedAt };
}

export async function linkBank(ctx: UserContext, details: BankDetails, confirmation: Confirmation): Promise<void> {
  requirePin(confirmation);
  const saved = { ...sealPayee(ctx, details), changedAt: ctx.now };
  await ctx.db
    .insert(bankAccounts)
    .values({ ...saved, userId: ctx.user.id })
    .onConflictDoUpdate({
      target: bankAccounts.userId,
      set: {
        ...saved,
        isReplacement: sql`${bankAccounts.isReplacement} or ${bankAccounts.accountHash} <> excluded.account_hash`,
      },
    });
  const news = `The bank account ending in ${saved.lastFour} was linked to your wallet.`;
  await sendSecurityNotice(ctx, ctx.user.id, 'A bank account was linked', news);
}
