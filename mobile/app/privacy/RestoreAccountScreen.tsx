import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice, Problem } from '@/components/Notice';
import { GatePage } from '@/components/privacy/GatePage';
import { useDownloadMyData } from '@/components/privacy/useDownloadMyData';
import { useWrite } from '@/hooks/useWrite';
import { formatDateTime } from '@/lib/dates';
import { signOut } from '@/lib/sign-out';
import { setMe, useSession } from '@/stores/session';

export function RestoreAccountScreen(): ReactElement | null {
  const purgeAt = useSession((session) => session.me?.purgeAt);
  const restore = useWrite('POST /me/restore', { inline: true, onSuccess: setMe });
  const download = useDownloadMyData();
  if (!purgeAt) return null;
  return (
    <GatePage
      icon="hourglass-outline"
      title="Your account is waiting to be erased"
      text={`It stays hidden, and is erased on ${formatDateTime(purgeAt)}, unless you restore it.`}
      footer={
        <>
          <Button label="Restore my account" isBusy={restore.isBusy} onPress={() => restore.run({})} />
          <Button variant="grey" label="Keep deleting, and sign out" onPress={signOut} />
        </>
      }
    >
      <Notice text="Restoring brings back your profile, posts and coins. Asks, orders, listings and whatever else ended do not come back." />
      <Problem error={restore.error} onRetry={restore.retry} />
      <Button
        capsule
        variant="plain"
        icon="download-outline"
        label="Download my data"
        isBusy={download.isBusy}
        onPress={() => download.run()}
      />
    </GatePage>
  );
}
