import type { ReactElement, ReactNode } from 'react';
import { MoneyButton } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Amount } from './Amount';

interface ConfirmAmountSheetProps {
  title: string;
  /** The sheet is open while there is an amount. */
  coins: number | undefined;
  /** Where the coins go. */
  children: ReactNode;
  note: string;
  confirmLabel: string;
  onConfirm: (coins: number) => unknown;
  onClose: () => void;
}

/** Shows an amount as it was read, and where it goes, before it leaves. */
export function ConfirmAmountSheet(props: ConfirmAmountSheetProps): ReactElement | null {
  const { title, coins, children, note, confirmLabel, onConfirm, onClose } = props;
  if (coins === undefined) return null;
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Amount coins={coins} />
      {children}
      <Text variant="small">{note}</Text>
      <MoneyButton
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm(coins);
        }}
      />
    </Sheet>
  );
}
