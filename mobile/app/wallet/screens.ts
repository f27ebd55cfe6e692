import type { Screens } from '@/app/navigation/area';
import { AddCoinsScreen } from './AddCoinsScreen';
import { CashoutDetailScreen } from './CashoutDetailScreen';
import { CashOutScreen } from './CashOutScreen';
import { CashoutsScreen } from './CashoutsScreen';
import { EscrowScreen } from './EscrowScreen';
import { LinkBankScreen } from './LinkBankScreen';
import { PaymentScreen } from './PaymentScreen';
import type { WalletParams } from './routes';
import { SecurityScreen } from './SecurityScreen';
import { SendScreen } from './SendScreen';
import { SetPinScreen } from './SetPinScreen';
import { WalletScreen } from './WalletScreen';

export const walletScreens: Screens<WalletParams> = {
  Wallet: () => WalletScreen,
  Escrow: () => EscrowScreen,
  AddCoins: () => AddCoinsScreen,
  Payment: () => PaymentScreen,
  Send: () => SendScreen,
  LinkBank: () => LinkBankScreen,
  Security: () => SecurityScreen,
  SetPin: () => SetPinScreen,
  CashOut: () => CashOutScreen,
  Cashout: () => CashoutDetailScreen,
  Cashouts: () => CashoutsScreen,
};
