import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { AnswerCard } from './AnswerCard';
import { MadeReferralCard } from './MadeReferralCard';
import { ShortlistCard } from './ShortlistCard';

const CARDS = { owner: ShortlistCard, referrer: MadeReferralCard, referee: AnswerCard };

/** The card for the caller's part in the referral. */
export function ReferralCard(props: { referral: Referral; ask: AskSummary }): ReactElement {
  const RoleCard = CARDS[props.referral.role];
  return <RoleCard {...props} />;
}
