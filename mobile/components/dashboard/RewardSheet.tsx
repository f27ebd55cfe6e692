import type { Person } from '@vouch/contract/api/accounts';
import { parseCoins } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/PersonRow';
import { PayoutFields } from '@/components/PayoutFields';
import { Sheet } from '@/components/Sheet';
import { useConfirmedWrite } from '@/components/wallet/useConfirmedWrite';
import { useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/stores/toast';

export function RewardSheet({ referrer, onClose }: { referrer: Person; onClose: () => void }): ReactElement {
  const money = useMoney();
  const reward = useConfirmedWrite('POST /dashboard/rewards', {
    inline: true,
    onSuccess({ coins }) {
      toast(`You gave ${referrer.displayName} ${money.withWorth(coins)}.`);
      onClose();
    },
  });
  const form = useForm({ coins: parseCoins }, { write: reward });
  return (
    <Sheet isOpen title="Reward a referrer" onClose={onClose} hasUnsaved={form.isUnsaved}>
      <PersonRow person={referrer} />
      <PayoutFields
        form={form}
        write={reward}
        label="Give reward"
        onSend={(coins) => reward.run({ body: { referrerId: referrer.id, coins } })}
      />
    </Sheet>
  );
}
