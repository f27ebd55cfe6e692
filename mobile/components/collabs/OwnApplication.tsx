import type { ReactElement } from 'react';
import { Button, MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tallies } from '@/components/Tallies';
import { Text } from '@/components/Text';
import { useShare } from '@/hooks/useShare';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { type ApplicationProps, ApplicationState } from './ApplicationState';

export function OwnApplication({ collab, application }: ApplicationProps): ReactElement {
  const share = useShare();
  const withdraw = useWrite('POST /applications/:id/withdraw');
  const { listingId, link } = collab;
  const hasLink = collab.model === 'conversion' && ['accepted', 'submitted', 'approved'].includes(application.status);

  async function askToWithdraw(): Promise<void> {
    const isSure = await confirm({
      title: 'Withdraw your application?',
      message: 'You give up any pay that is reserved for you, and cannot apply to this collaboration again.',
      confirmLabel: 'Yes, withdraw',
      isDestructive: true,
    });
    if (isSure) await withdraw.run({ params: { id: application.id } });
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        Your application
      </Text>
      <ApplicationState collab={collab} application={application} />
      {hasLink && link && <Tallies counts={{ Clicks: link.clicks, Orders: link.conversions }} />}
      {hasLink && listingId && collab.listingTitle !== null && (
        <Button
          capsule
          variant="outline"
          icon="link"
          label="Share your link"
          onPress={() => share('listing', listingId)}
        />
      )}
      {application.actions.includes('withdraw') && (
        <MoneyButton capsule variant="grey" label="Withdraw" isBusy={withdraw.isBusy} onPress={askToWithdraw} />
      )}
    </Card>
  );
}
