import type { ReplyOf, RequestOf } from '@vouch/contract/api';
import { setMe } from '@/stores/session';
import { useWrite, type Write } from './useWrite';

/** Changes the signed-in user's profile. The caller shows the error. */
export function useSaveProfile(onSaved?: () => void): Write<RequestOf<'PATCH /me'>, ReplyOf<'PATCH /me'>> {
  return useWrite('PATCH /me', {
    inline: true,
    onSuccess: async (me) => {
      await setMe(me);
      onSaved?.();
    },
  });
}
