import { describePayRecord, type PayRecord as Counts } from '@vouch/contract/rules/asks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function PayRecord({ record }: { record: Counts }): ReactElement {
  const isClean = record.contactAsks > 0 && record.paidAsks === record.contactAsks;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={isClean ? 'shield-checkmark' : 'shield-outline'} size={18} color={isClean ? 'success' : 'muted'} />
      <Text variant="small" className="flex-1">
        {describePayRecord(record)}
      </Text>
    </View>
  );
}
