import type { Ask } from '@vouch/contract/api/asks';
import { formatCoins, parseCoins } from '@vouch/contract/rules/coins';
import type { Parsed } from '@vouch/contract/rules/parsed';
import type { ReactElement } from 'react';
import { CoinsField } from '@/components/AmountFields';
import { MoneyButton } from '@/components/Button';
import { Notice, Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Shortfall } from '@/components/Shortfall';
import { useMoney } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';

function parseRaise(typed: string, currentCoins: number): Parsed<number> {
  const parsed = parseCoins(typed);
  return parsed.value !== undefined && parsed.value <= currentCoins
    ? { problem: `Enter more than ${formatCoins(currentCoins)}.` }
    : parsed;
}

export function RaiseSheet({ ask, onClose }: { ask: Ask; onClose: () => void }): ReactElement {
  const money = useMoney();
  const availableCoins = useRead('GET /wallet').data?.available;
  const raise = useWrite('PATCH /asks/:id', { inline: true, onSuccess: onClose });
  const form = useForm({ rewardCoins: (typed) => parseRaise(typed, ask.rewardCoins) }, { write: raise });
  const addedCoins = (parseRaise(form.values.rewardCoins, ask.rewardCoins).value ?? ask.rewardCoins) - ask.rewardCoins;
  const send = form.submit((body) => raise.run({ params: { id: ask.id }, body }));
  return (
    <Sheet
      isOpen
      title={ask.rewardCoins > 0 ? 'Raise the reward' : 'Add a reward'}
      onClose={onClose}
      hasUnsaved={form.isUnsaved}
    >
      <CoinsField
        label="New reward in coins"
        hint={ask.rewardCoins > 0 ? `The whole reward, which is ${money.coins(ask.rewardCoins)} now` : undefined}
        {...form.field('rewardCoins')}
      />
      {addedCoins > 0 && (
        <Notice
          tone="coin"
          icon="lock-closed-outline"
          text={`This moves ${money.withWorth(addedCoins)} from your wallet to escrow now. A reward cannot be lowered again.`}
        />
      )}
      <Shortfall neededCoins={addedCoins} availableCoins={availableCoins} />
      <Problem error={form.error} onRetry={raise.retry} />
      <MoneyButton label="Raise reward" isBusy={raise.isBusy} onPress={send} />
    </Sheet>
  );
}
