import type { Paths } from '@/app/navigation/area';

export type AdminParams = {
  Admin: undefined;
  AdminCashouts: undefined;
  AdminBatches: undefined;
  AdminPayments: undefined;
  AdminUsers: undefined;
  AdminUser: { id: string };
  AdminAudit: undefined;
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
