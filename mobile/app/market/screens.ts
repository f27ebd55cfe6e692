import type { Screens } from '@/app/navigation/area';
import type { MarketParams } from './routes';

export const marketScreens: Screens<MarketParams> = {};
