import type { Screens } from '@/app/navigation/area';
import type { LinkParams } from './routes';

export const linkScreens: Screens<LinkParams> = {};
