import type { Payment } from '@vouch/contract/api/payments';
import { formatCurrencyUnits } from '@vouch/contract/rules/coins';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Group, Row } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';
import { toast } from '@/stores/toast';

function CopyRow({ name, shown, copied = shown }: { name: string; shown: string; copied?: string }): ReactElement {
  async function copy(): Promise<void> {
    toast((await setStringAsync(copied)) ? `${name} copied.` : 'That could not be copied.');
  }
  const button = <IconButton icon="copy-outline" label={`Copy the ${name.toLowerCase()}`} onPress={copy} />;
  return <Row label={shown} detail={name} right={button} />;
}

export function TransferInstructions({ coins, bankDetails, reference, expiresAt }: Payment): ReactElement {
  return (
    <Group
      title="Make this transfer from your bank"
      note={`Quote the reference, so that we can tell that the money is yours. We add what arrives, once we have seen it. Send it by ${formatDate(expiresAt)}.`}
    >
      <CopyRow name="Reference" shown={reference} />
      <CopyRow name="Amount" shown={useMoney().worth(coins)} copied={formatCurrencyUnits(coins)} />
      {!!bankDetails && <CopyRow name="Account" shown={bankDetails} />}
    </Group>
  );
}
