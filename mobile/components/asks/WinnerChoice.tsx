import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DuplicateBadge } from './DuplicateBadge';
import { refereeNameOf } from './referral-words';

/** The person whom the owner came for, or else accepted, through their earliest live referral. */
export function preselect(live: Referral[], wanted?: Referral): Referral | undefined {
  const likely = wanted ?? live.find(({ status }) => status === 'accepted') ?? live[0];
  const groupId = likely?.duplicate?.groupId;
  return (groupId && live.find(({ duplicate }) => duplicate?.groupId === groupId)) || likely;
}

interface WinnerChoiceProps {
  referral: Referral;
  isChosen: boolean;
  onChoose: () => void;
}

export function WinnerChoice({ referral, isChosen, onChoose }: WinnerChoiceProps): ReactElement {
  const facts = [
    `Referred by ${referral.referrer.displayName}`,
    referral.status === 'accepted' && 'Accepted',
    referral.answer && 'Interested',
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose()}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-white p-3 ${isChosen ? 'border-ink' : 'border-white'}`}
    >
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={24} color={isChosen ? 'ink' : 'muted'} />
      <View className="flex-1 gap-1">
        <Text weight="bold">{refereeNameOf(referral)}</Text>
        <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
        <DuplicateBadge referral={referral} />
      </View>
    </Touchable>
  );
}
