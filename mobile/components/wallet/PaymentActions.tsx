import { StackActions } from '@react-navigation/native';
import type { Payment } from '@vouch/contract/api/payments';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { goBack, navigationRef, replaceScreen } from '@/app/navigation/navigate';
import { Button, MoneyButton } from '@/components/Button';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';

export function PaymentActions({ id, state, method, coins, orderId, checkoutUrl }: Payment): ReactElement {
  const cancel = useWrite('POST /payments/:id/cancel');
  const again = useWrite('POST /payments', { onSuccess: (next) => replaceScreen('Payment', { id: next.id }) });

  async function askToCancel(): Promise<void> {
    const isSure = await confirm({
      title: 'Cancel this payment?',
      message: 'If you have already paid, the money is still added to your wallet when it arrives.',
      confirmLabel: 'Cancel payment',
      cancelLabel: 'Keep it',
    });
    if (isSure) await cancel.run({ params: { id } });
  }

  return (
    <>
      {!!checkoutUrl && (
        <MoneyButton icon="open-outline" label="Pay by card" onPress={() => Linking.openURL(checkoutUrl)} />
      )}
      {state === 'declined' && method === 'card' && (
        <MoneyButton
          label="Try another card"
          isBusy={again.isBusy}
          onPress={() => again.run({ body: { method, ...(orderId ? { orderId } : { coins }) } })}
        />
      )}
      {!!orderId && (
        <Button
          variant={state === 'paid' ? 'black' : 'grey'}
          label="View order"
          onPress={() => navigationRef.dispatch(StackActions.popTo('Order', { id: orderId }))}
        />
      )}
      {!orderId && !checkoutUrl && (
        <Button variant={state === 'declined' ? 'grey' : 'black'} label="Done" onPress={goBack} />
      )}
      {!orderId && state === 'pending' && (
        <MoneyButton variant="grey" label="Cancel this payment" isBusy={cancel.isBusy} onPress={askToCancel} />
      )}
    </>
  );
}
