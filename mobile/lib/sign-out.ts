import { call } from '@/lib/api/client';
import { endSession } from '@/stores/session';

/** Signs out at once, offline too. The token is revoked if the server can be reached. */
export async function signOut(): Promise<void> {
  call('POST /auth/sign-out', {}, { key: null }).catch(() => undefined);
  await endSession();
}
