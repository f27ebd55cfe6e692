import type { Me } from '@vouch/contract/api/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Group, Row } from '@/components/Group';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const SHORTCUTS: { label: string; icon: IconName; open: () => void }[] = [
  { label: 'My Asks', icon: 'megaphone-outline', open: () => openScreen('MyAsks') },
  { label: 'My referrals', icon: 'git-network-outline', open: () => openScreen('MyReferrals') },
  { label: 'Groups', icon: 'people-outline', open: () => openScreen('Groups') },
  { label: 'Purchases', icon: 'bag-handle-outline', open: () => openScreen('Orders', { side: 'purchases' }) },
  { label: 'Sales', icon: 'receipt-outline', open: () => openScreen('Orders', { side: 'sales' }) },
  { label: 'Manage listings', icon: 'pricetags-outline', open: () => openScreen('ManageListings') },
  { label: 'Collaborations', icon: 'sparkles-outline', open: () => openScreen('Collabs') },
  { label: 'Creator earnings', icon: 'trending-up-outline', open: () => openScreen('CreatorEarnings') },
  { label: 'Drafts', icon: 'document-text-outline', open: () => openScreen('Drafts') },
];

/** Where the Profile tab leads, by role. */
export function Shortcuts({ type }: Pick<Me, 'type'>): ReactElement {
  return (
    <Group>
      {type === 'business' && (
        <Row
          icon="stats-chart-outline"
          label="Business dashboard"
          detail="Leads, conversions and referrers"
          onPress={() => openScreen('Dashboard')}
        />
      )}
      {type === 'admin' && (
        <Row
          icon="shield-checkmark-outline"
          label="Admin"
          detail="Cashouts, reports and accounts"
          onPress={() => openScreen('Admin')}
        />
      )}
      <View className="flex-row flex-wrap py-1">
        {SHORTCUTS.map(({ label, icon, open }) => (
          <Touchable key={label} onPress={open} className="min-h-16 min-w-[33%] grow items-center gap-1 px-0.5 py-2.5">
            <Icon name={icon} size={24} />
            <Text variant="meta" weight="semibold" color="heading" className="max-w-full text-center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Group>
  );
}
