import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReferralCard } from './ReferralCard';

interface ShortlistItemProps {
  referral: Referral;
  ask: AskSummary;
  /** The list as it is shown. */
  among: Referral[];
}

/** A card hangs under the one above it when both name the same person. */
export function ShortlistItem({ referral, ask, among }: ShortlistItemProps): ReactElement {
  const above = among[among.indexOf(referral) - 1];
  const isNested = !!referral.duplicate && referral.duplicate.groupId === above?.duplicate?.groupId;
  return (
    <View className={isNested ? 'ml-2 border-l-2 border-faint pl-2' : ''}>
      <ReferralCard referral={referral} ask={ask} />
    </View>
  );
}
