import { formatCoins, parseCoins } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import type { Form } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import type { WriteState } from '@/hooks/useWrite';
import { CoinsField } from './AmountFields';
import { MoneyButton } from './Button';
import { Problem } from './Notice';
import { Shortfall } from './Shortfall';
import { Text } from './Text';

interface PayoutFieldsProps {
  form: Form<{ coins: typeof parseCoins }>;
  write: WriteState;
  /** The button's. */
  label: string;
  onSend: (coins: number) => unknown;
}

/** An amount that leaves one's wallet for good, and the button that sends it. */
export function PayoutFields({ form, write, label, onSend }: PayoutFieldsProps): ReactElement {
  const availableCoins = useRead('GET /wallet').data?.available;
  return (
    <>
      <CoinsField
        label="Amount in coins"
        hint={availableCoins === undefined ? undefined : `You have ${formatCoins(availableCoins)} available`}
        {...form.field('coins')}
      />
      <Shortfall neededCoins={parseCoins(form.values.coins).value ?? 0} availableCoins={availableCoins} />
      <Text variant="small">The coins leave your own wallet at once, and cannot be taken back.</Text>
      <Problem error={form.error} onRetry={write.retry} />
      <MoneyButton label={label} isBusy={write.isBusy} onPress={form.submit(({ coins }) => onSend(coins))} />
    </>
  );
}
