import type { Lead } from '@vouch/contract/api/dashboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card, Strip } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { formatAge } from '@/lib/dates';
import { RewardButton, type RewardProps } from './Referrers';

const BADGES = {
  pending: { label: 'Waiting for the asker', tone: 'neutral' },
  accepted: { label: 'Accepted by the asker', tone: 'info' },
  converted: { label: 'Chosen, not ordered yet', tone: 'neutral' },
  rejected: { label: 'Not chosen', tone: 'neutral' },
} as const;

function openerOf({ id, ask, namesYou }: Lead): (() => void) | undefined {
  if (namesYou) return () => openScreen('Referral', { id });
  return ask ? () => openScreen('AskDetail', { id: ask.id }) : undefined;
}

export function LeadCard({ lead, onReward }: { lead: Lead } & RewardProps): ReactElement {
  const { referrer } = lead;
  const open = openerOf(lead);
  const detail = `${formatAge(lead.createdAt)} · Referred ${lead.listingTitle || 'you'}`;
  return (
    <Card>
      <PersonRow person={referrer} detail={detail} onPress={() => openScreen('UserProfile', { id: referrer.id })} />
      <Strip onPress={open}>
        <Text numberOfLines={2} color={lead.ask ? 'heading' : 'muted'} className="flex-1">
          {lead.ask?.text ?? 'This Ask is no longer available.'}
        </Text>
        {open && <Chevron />}
      </Strip>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {lead.isConverted ? <Badge tone="success" label="Converted" /> : <Badge {...BADGES[lead.status]} />}
        </View>
        <RewardButton person={referrer} onReward={onReward} />
      </View>
    </Card>
  );
}
