import type { Lead } from '@vouch/contract/api/dashboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card, Strip } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatAge } from '@/lib/dates';
import { type ReferrerProps, ReferrerRow } from './Referrers';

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

export function LeadCard({ lead, onReward }: { lead: Lead } & Pick<ReferrerProps, 'onReward'>): ReactElement {
  const open = openerOf(lead);
  const detail = `${formatAge(lead.createdAt)} · Referred ${lead.listingTitle || 'you'}`;
  return (
    <Card>
      <ReferrerRow person={lead.referrer} detail={detail} onReward={onReward} />
      <Strip onPress={open}>
        <View className="flex-1 gap-1.5">
          <Text numberOfLines={2} color={lead.ask ? 'heading' : 'muted'}>
            {lead.ask?.text ?? 'This Ask is no longer available.'}
          </Text>
          {lead.isConverted ? <Badge tone="success" label="Converted" /> : <Badge {...BADGES[lead.status]} />}
        </View>
        {open && <Icon name="chevron-forward" size={18} color="faint" />}
      </Strip>
    </Card>
  );
}
