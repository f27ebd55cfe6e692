import type { ReplyOf } from '@vouch/contract/api';
import { useAction, type Write } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { endSession, useSession } from '@/stores/session';
import { toast } from '@/stores/toast';

/**
 * A request that went through has revoked the token, so after a lost reply the next call is a 401. That would keep
 * the account's data for its return, so here it is taken as the answer.
 */
function wipeOnceSignedOut(): void {
  function wipe(): void {
    void endSession().then(() => toast('You are signed out. If the request arrived, we sent you its receipt.'));
  }
  const { token, hasExpired } = useSession.getState();
  if (hasExpired) return wipe();
  const stop = useSession.subscribe((session) => {
    if (session.token === token) return;
    stop();
    if (session.hasExpired) wipe();
  });
}

export function useDeleteAccount(): Write<string, ReplyOf<'DELETE /me'>> {
  return useAction((code: string) => call('DELETE /me', { body: { code } }), {
    inline: true,
    refresh: false,
    onSuccess: (receipt) => endSession(receipt),
    onError: (error) => void (error.isRefusal || wipeOnceSignedOut()),
  });
}
