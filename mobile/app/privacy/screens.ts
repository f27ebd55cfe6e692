import type { Screens } from '@/app/navigation/area';
import { AdminDeletionsScreen } from './AdminDeletionsScreen';
import { ConfirmDeletionScreen } from './ConfirmDeletionScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeletionReceiptScreen } from './DeletionReceiptScreen';
import { RestoreAccountScreen } from './RestoreAccountScreen';
import type { PrivacyGates, PrivacyParams } from './routes';

export const privacyScreens: Screens<PrivacyParams & PrivacyGates> = {
  AdminDeletions: () => AdminDeletionsScreen,
  ConfirmDeletion: () => ConfirmDeletionScreen,
  DeleteAccount: () => DeleteAccountScreen,
  DeletionReceipt: () => DeletionReceiptScreen,
  RestoreAccount: () => RestoreAccountScreen,
};
