import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { FirstSteps } from '@/components/privacy/FirstSteps';
import { PreviewLines } from '@/components/privacy/PreviewLines';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { formatDate } from '@/lib/dates';

export function DeleteAccountScreen(): ReactElement {
  const query = useRead('GET /me/deletion');
  const sendCode = useWrite('POST /me/code', { refresh: false, onSuccess: () => openScreen('ConfirmDeletion') });
  return (
    <Screen
      title="Delete account"
      pullToRefresh
      footer={
        <Button
          label="Continue"
          disabled={!query.data}
          isBusy={sendCode.isBusy}
          onPress={() => sendCode.run({ body: { purpose: 'delete' } })}
        />
      }
    >
      <Loaded query={query} skeleton={<RowSkeleton count={7} />}>
        {(preview) => (
          <>
            <Notice
              title={`You can change your mind until ${formatDate(preview.purgeAt)}`}
              text="Sign in before then to restore your account. Nothing happens before you confirm with a code."
            />
            {preview.coinsNotice && <Notice tone="coin" icon="wallet-outline" {...preview.coinsNotice} />}
            <FirstSteps preview={preview} />
            <PreviewLines preview={preview} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
