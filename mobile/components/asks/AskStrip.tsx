import type { AskSummary } from '@vouch/contract/api/ask-summary';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { IconDisc } from '@/components/Badge';
import { Strip } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { serverNow } from '@/lib/clock';
import { useMe } from '@/stores/session';
import { describeAskState, describeEscrow } from './ask-words';

/** On a narrower screen, or with large text, the reward needs the icon's room. */
const ROOMY_WIDTH = 360;

interface AskStripProps {
  ask: AskSummary;
  /** False where the reader already has a part in the Ask. */
  offersRefer?: boolean;
}

/** The offer inside an Ask's card. It opens the Ask, so that nobody refers before seeing the asker's pay record. */
export function AskStrip({ ask, offersRefer = true }: AskStripProps): ReactElement {
  const isOpen = statusAt(ask, serverNow()) === 'open';
  const canRefer = ask.ownerId !== useMe().id && isOpen && offersRefer;
  const isFunded = isOpen && ask.rewardCoins > 0;
  const { reward, fate } = describeEscrow(ask, useConfig().currency);
  const facts = `${describeAskState(ask)} · ${countOf(ask.referralCount, 'referral')}`;
  const { width, fontScale } = useWindowDimensions();
  return (
    <Strip
      aria-label={`${canRefer ? 'Refer' : 'Open Ask'}: ${[reward, fate, facts].filter(Boolean).join(', ')}`}
      onPress={() => openScreen('AskDetail', { id: ask.id })}
    >
      {width / fontScale >= ROOMY_WIDTH && (
        <IconDisc icon={ask.isJob ? 'briefcase-outline' : 'megaphone-outline'} tone={isFunded ? 'coin' : 'neutral'} />
      )}
      <View className="flex-1">
        <Text weight="bold" color={isFunded ? 'coin' : 'heading'}>
          {reward}
        </Text>
        {!!fate && <Text variant="meta">{fate}</Text>}
        <Text variant="meta">{facts}</Text>
      </View>
      {canRefer ? (
        <View className="rounded-full bg-ink px-4 py-2">
          <Text variant="small" weight="semibold" color="white">
            Refer
          </Text>
        </View>
      ) : (
        <Chevron />
      )}
    </Strip>
  );
}
