import { describePayRecord, type PayRecord as Counts } from '@vouch/contract/rules/asks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Color } from '@/constants/tokens';

function lookOf({ contactAsks, paidAsks }: Counts): { name: IconName; color: Color } {
  if (paidAsks * 2 < contactAsks) return { name: 'warning', color: 'danger' };
  const isClean = contactAsks > 0 && paidAsks === contactAsks;
  return isClean ? { name: 'shield-checkmark', color: 'success' } : { name: 'shield-outline', color: 'muted' };
}

export function PayRecord({ record }: { record: Counts }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon size={18} {...lookOf(record)} />
      <Text variant="small" className="flex-1">
        {describePayRecord(record)}
      </Text>
    </View>
  );
}
