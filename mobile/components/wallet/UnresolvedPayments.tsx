import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, MoneyButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useMoney } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { retryWrite, type WriteName } from '@/lib/api/client';
import { forgetWrite, type UnresolvedWrite, useUnresolvedWrites } from '@/lib/api/unresolved-writes';
import { formatDateTime } from '@/lib/dates';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { withConfirmation } from './confirmation';

const VERBS: Partial<Record<WriteName, string>> = {
  'POST /wallet/send': 'Sending',
  'POST /cashouts': 'Cashing out',
  'POST /dashboard/rewards': 'Rewarding a referrer with',
  'POST /admin/pool/fund': 'Funding the creator pool with',
  'POST /demo/coins': 'Adding',
};

async function dismiss({ key }: UnresolvedWrite): Promise<void> {
  const isSure = await confirm({
    title: 'Dismiss without finding out?',
    message: 'It may have gone through. Look at your transactions before you do it again, or it could happen twice.',
    confirmLabel: 'Dismiss',
  });
  if (isSure) await forgetWrite(key);
}

function Unresolved({ write, onRetry }: { write: UnresolvedWrite; onRetry: () => unknown }): ReactElement {
  const { coins, toUserId: id = '' } = write.request.body as { coins: number; toUserId?: string };
  const recipient = useRead('GET /users/:id', { params: { id } }, { enabled: id !== '' }).data;
  const action = `${VERBS[write.name]} ${useMoney().withWorth(coins)}${recipient ? ` to ${recipient.displayName}` : ''}`;
  return (
    <Notice
      tone="coin"
      icon="help-circle-outline"
      title={action}
      text={`We could not confirm the result on ${formatDateTime(write.sentAtMs)}. Retry is safe: it will not happen twice.`}
    >
      <View className="flex-row gap-2">
        <MoneyButton capsule className="flex-1" icon="refresh" label="Retry" onPress={onRetry} />
        <Button capsule className="flex-1" variant="outline" label="Dismiss" onPress={() => dismiss(write)} />
      </View>
    </Notice>
  );
}

/** Moves of coins whose answer never came, also from before a restart. */
export function UnresolvedPayments(): ReactElement[] {
  const retry = useAction((write: UnresolvedWrite) => withConfirmation((proof) => retryWrite(write, { ...proof })), {
    onSuccess: (reply) => reply && toast('Confirmed. It happened once.'),
  });
  return useUnresolvedWrites()
    .filter(({ name }) => name in VERBS)
    .map((write) => <Unresolved key={write.key} write={write} onRetry={() => retry.run(write)} />);
}
