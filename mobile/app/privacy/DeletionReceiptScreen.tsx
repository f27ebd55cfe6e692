import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Strip } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { GatePage } from '@/components/privacy/GatePage';
import { Text } from '@/components/Text';
import { Timeline } from '@/components/Timeline';
import { formatDate } from '@/lib/dates';
import { dismissDeletionReceipt, useSession } from '@/stores/session';
import { toast } from '@/stores/toast';

export function DeletionReceiptScreen(): ReactElement | null {
  const deletion = useSession((session) => session.deletionReceipt);
  if (!deletion) return null;
  const { receipt, purgeAt } = deletion;
  return (
    <GatePage
      icon="checkmark"
      title="Your account is being deleted"
      text="We sent you this receipt too. Keep it, in case you need to ask us anything."
      footer={<Button label="Done" onPress={dismissDeletionReceipt} />}
    >
      <Strip>
        <View className="flex-1">
          <Text variant="meta">Receipt</Text>
          <Text selectable variant="heading" weight="bold">
            {receipt}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label="Copy the receipt"
          onPress={async () => (await setStringAsync(receipt)) && toast('Receipt copied')}
        />
      </Strip>
      <Timeline
        steps={[
          { state: 'done', title: 'Hidden and signed out', detail: 'This device is wiped.' },
          { state: 'current', title: 'You can still restore it', detail: 'Sign in, and choose Restore.' },
          { state: 'upcoming', title: `Erased on ${formatDate(purgeAt)}`, detail: 'We will tell you when it is done.' },
        ]}
      />
    </GatePage>
  );
}
