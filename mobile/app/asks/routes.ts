import type { Paths } from '@/app/navigation/area';

export type AskParams = {
  AskDetail: { id: string };
  Shortlist: { id: string };
  CloseAsk: { id: string; referralId?: string };
  EditAsk: { id: string };
  OpenAsks: undefined;
  MyAsks: undefined;
  MyReferrals: undefined;
  Referral: { id: string };
};

export const askPaths: Paths<AskParams> = {
  AskDetail: 'asks/:id',
  Shortlist: 'asks/:id/referrals',
  CloseAsk: 'asks/:id/close',
  EditAsk: 'asks/:id/edit',
  OpenAsks: 'asks',
  MyAsks: 'my-asks',
  MyReferrals: 'my-referrals',
  Referral: 'referrals/:id',
};
