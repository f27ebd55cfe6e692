import type { Screens } from '@/app/navigation/area';
import { AdminScreen } from './AdminScreen';
import { AdminAuditScreen } from './AdminAuditScreen';
import { AdminBatchesScreen } from './AdminBatchesScreen';
import { AdminBooksScreen } from './AdminBooksScreen';
import { AdminCashoutsScreen } from './AdminCashoutsScreen';
import { AdminPaymentsScreen } from './AdminPaymentsScreen';
import { AdminUserScreen } from './AdminUserScreen';
import { AdminUsersScreen } from './AdminUsersScreen';
import type { AdminParams } from './routes';

export const adminScreens: Screens<AdminParams> = {
  Admin: () => AdminScreen,
  AdminAudit: () => AdminAuditScreen,
  AdminBatches: () => AdminBatchesScreen,
  AdminBooks: () => AdminBooksScreen,
  AdminCashouts: () => AdminCashoutsScreen,
  AdminPayments: () => AdminPaymentsScreen,
  AdminUser: () => AdminUserScreen,
  AdminUsers: () => AdminUsersScreen,
};
