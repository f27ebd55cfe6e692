import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { formatCoins } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { daysAfter } from '@vouch/contract/rules/time';
import { CoinsField } from '@/components/AmountFields';
import { DaysField } from '@/components/DaysField';
import { Notice } from '@/components/Notice';
import { Shortfall } from '@/components/Shortfall';
import { useConfig } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { serverNow } from '@/lib/clock';
import { explainHold } from './ask-words';
import { TermsFields } from './TermsFields';
import type { AskForm } from './useAskForm';

/** What Compose shows under the text of an Ask. */
export function AskFields({ form }: { form: AskForm }): ReactElement {
  const { currency } = useConfig();
  const availableCoins = useRead('GET /wallet').data?.available;
  const { rewardCoins, openDays, values } = form;
  return (
    <View className="gap-3">
      <TermsFields form={form}>
        <CoinsField
          label="Reward in coins"
          placeholder="0"
          hint={availableCoins === undefined ? undefined : `You have ${formatCoins(availableCoins)} available`}
          {...form.field('rewardCoins')}
        />
        <Shortfall neededCoins={rewardCoins ?? 0} availableCoins={availableCoins} />
        {rewardCoins !== undefined && openDays !== undefined && (
          <Notice
            tone={rewardCoins > 0 ? 'coin' : 'info'}
            icon={rewardCoins > 0 ? 'lock-closed-outline' : undefined}
            text={explainHold(rewardCoins, values.isJob, daysAfter(serverNow(), openDays), currency)}
          />
        )}
        <DaysField label="Days open" maxDays={ASK_LIMITS.maxOpenDays} {...form.field('openDays')} />
      </TermsFields>
    </View>
  );
}
