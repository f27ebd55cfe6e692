import { parseCoins } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { PayoutFields } from '@/components/PayoutFields';
import { Sheet } from '@/components/Sheet';
import { useConfirmedWrite } from '@/components/wallet/useConfirmedWrite';
import { useForm } from '@/hooks/useForm';

export function FundSheet({ onClose }: { onClose: () => void }): ReactElement {
  const fund = useConfirmedWrite('POST /admin/pool/fund', { inline: true, onSuccess: onClose });
  const form = useForm({ coins: parseCoins }, { write: fund });
  return (
    <Sheet isOpen title="Fund the pool" onClose={onClose} hasUnsaved={form.isUnsaved}>
      <PayoutFields
        form={form}
        write={fund}
        label="Add to the pool"
        onSend={(coins) => fund.run({ body: { coins } })}
      />
    </Sheet>
  );
}
