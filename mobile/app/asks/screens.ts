import type { Screens } from '@/app/navigation/area';
import type { AskParams } from './routes';
import { AskDetailScreen } from './AskDetailScreen';
import { CloseAskScreen } from './CloseAskScreen';
import { EditAskScreen } from './EditAskScreen';
import { MyAsksScreen } from './MyAsksScreen';
import { MyReferralsScreen } from './MyReferralsScreen';
import { OpenAsksScreen } from './OpenAsksScreen';
import { ReferralScreen } from './ReferralScreen';
import { ShortlistScreen } from './ShortlistScreen';

export const askScreens: Screens<AskParams> = {
  AskDetail: () => AskDetailScreen,
  CloseAsk: () => CloseAskScreen,
  EditAsk: () => EditAskScreen,
  MyAsks: () => MyAsksScreen,
  MyReferrals: () => MyReferralsScreen,
  OpenAsks: () => OpenAsksScreen,
  Referral: () => ReferralScreen,
  Shortlist: () => ShortlistScreen,
};
