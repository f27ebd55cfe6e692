import type { AskSummary } from '@vouch/contract/api/ask-summary';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { serverNow } from '@/lib/clock';
import { formatDate } from '@/lib/dates';
import { describeAskState } from './ask-words';

function explainReward(ask: AskSummary, worth: string): string {
  if (ask.rewardCoins === 0) return 'A chosen referral still counts towards its referrer’s score.';
  if (ask.closedReferralId) return `${worth}, paid to the person whose referral was chosen.`;
  if (ask.status !== 'open') return `${worth}, returned to the asker.`;
  const winner = ask.isJob ? 'leads to a hire' : 'is chosen';
  return `${worth}, held in escrow until ${formatDate(ask.expiresAt)} for the referral that ${winner}.`;
}

export function RewardPanel({ ask }: { ask: AskSummary }): ReactElement {
  const money = useMoney();
  const isOpen = statusAt(ask, serverNow()) === 'open';
  const isFunded = isOpen && ask.rewardCoins > 0;
  const color = isFunded ? 'coin-deep' : undefined;
  return (
    <View className={`gap-1 rounded-strip p-3 ${isFunded ? 'bg-coin-tint' : 'bg-page'}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" weight="display" color={color}>
          {ask.rewardCoins > 0 ? money.coins(ask.rewardCoins) : 'No reward'}
        </Text>
        <Badge
          tone={isOpen ? 'black' : 'neutral'}
          icon={isOpen ? 'time-outline' : undefined}
          label={describeAskState(ask)}
        />
      </View>
      <Text variant="small" color={color}>
        {explainReward(ask, money.worth(ask.rewardCoins))}
      </Text>
      {ask.referralCount > 0 && (
        <Text variant="small" weight="semibold" color={color}>
          {countOf(ask.referralCount, 'referral')}
          {isOpen && ' so far'}
        </Text>
      )}
    </View>
  );
}
