import type { Paths } from '@/app/navigation/area';

export type WalletParams = {
  Wallet: undefined;
  Escrow: { kind?: 'escrow' | 'hold' } | undefined;
  AddCoins: { coins?: number } | undefined;
  Payment: { id: string };
  Send: { userId?: string } | undefined;
  LinkBank: undefined;
  Security: undefined;
  SetPin: undefined;
  CashOut: undefined;
  Cashout: { id: string };
  Cashouts: undefined;
};

export const walletPaths: Paths<WalletParams> = {
  Wallet: 'wallet',
  Escrow: 'wallet/escrow',
  AddCoins: { path: 'wallet/add', parse: { coins: Number } },
  Payment: 'payments/:id',
  Send: 'wallet/send',
  LinkBank: 'wallet/bank',
  Security: 'wallet/security',
  SetPin: 'wallet/pin',
  CashOut: 'wallet/cash-out',
  Cashout: 'cashouts/:id',
  Cashouts: 'cashouts',
};
