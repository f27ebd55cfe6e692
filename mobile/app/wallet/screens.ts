import type { Screens } from '@/app/navigation/area';
import type { WalletParams } from './routes';

export const walletScreens: Screens<WalletParams> = {};
