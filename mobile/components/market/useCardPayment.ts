import { openScreen } from '@/app/navigation/navigate';
import { useAction, type Write } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';

/** Takes an order's id, and opens the screen that leads to the gateway's page. */
export function useCardPayment(): Write<string, { id: string }> {
  return useAction<string, { id: string }>((orderId) => call('POST /payments', { body: { orderId, method: 'card' } }), {
    onSuccess: ({ id }) => openScreen('Payment', { id }),
  });
}
