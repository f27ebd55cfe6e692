import type { CashoutState } from '@vouch/contract/rules/cashouts';
import type { PaymentState } from '@vouch/contract/rules/wallet';
import type { Paths } from '@/app/navigation/area';

export type AdminParams = {
  Admin: undefined;
  AdminCashouts: { state?: CashoutState; userId?: string; batchId?: string } | undefined;
  AdminBatches: undefined;
  AdminPayments: { userId?: string; state?: PaymentState } | undefined;
  AdminUsers: undefined;
  AdminUser: { id: string };
  AdminAudit: { userId?: string } | undefined;
  AdminBooks: undefined;
};

export const adminPaths: Paths<AdminParams> = {
  Admin: 'admin',
  AdminCashouts: 'admin/cashouts',
  AdminBatches: 'admin/batches',
  AdminPayments: 'admin/payments',
  AdminUsers: 'admin/users',
  AdminUser: 'admin/users/:id',
  AdminAudit: 'admin/audit',
  AdminBooks: 'admin/books',
};
