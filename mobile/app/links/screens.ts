import type { Screens } from '@/app/navigation/area';
import { SharedLinkScreen } from './SharedLinkScreen';
import type { LinkParams } from './routes';

export const linkScreens: Screens<LinkParams> = {
  SharedLink: () => SharedLinkScreen,
};
