import type { Paths } from '@/app/navigation/area';

export type AskParams = {
  AskDetail: { id: string };
  OpenAsks: undefined;
  MyAsks: undefined;
  MyReferrals: undefined;
  Referral: { id: string };
};

export const askPaths: Paths<AskParams> = {
  AskDetail: 'asks/:id',
  OpenAsks: 'asks',
  MyAsks: 'my-asks',
  MyReferrals: 'my-referrals',
  Referral: 'referrals/:id',
};
