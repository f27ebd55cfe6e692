import type { Screens } from '@/app/navigation/area';
import type { AskParams } from './routes';

export const askScreens: Screens<AskParams> = {};
