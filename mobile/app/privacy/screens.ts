import type { Screens } from '@/app/navigation/area';
import type { PrivacyGates, PrivacyParams } from './routes';

export const privacyScreens: Screens<PrivacyParams & PrivacyGates> = {};
