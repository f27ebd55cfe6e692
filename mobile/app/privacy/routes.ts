import type { Paths } from '@/app/navigation/area';

export type PrivacyParams = {
  DeleteAccount: undefined;
  ConfirmDeletion: undefined;
  AdminDeletions: undefined;
};

export const privacyPaths: Paths<PrivacyParams> = {
  DeleteAccount: 'delete-account',
  ConfirmDeletion: 'delete-account/confirm',
  AdminDeletions: 'admin/deletions',
};

/** Shown outside the signed-in screens, so they have no path. */
export type PrivacyGates = { RestoreAccount: undefined; DeletionReceipt: undefined };
