import { describeScore } from '@vouch/contract/rules/people';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { useConfirmedWrite } from '@/components/wallet/useConfirmedWrite';
import { useMoney } from '@/hooks/useConfig';
import { useWrite } from '@/hooks/useWrite';
import { askReason, confirm } from '@/stores/dialog';
import { type ApplicationProps, ApplicationState } from './ApplicationState';

/** An application as its business sees it. The server says which buttons apply. */
export function ApplicantCard({ collab, application }: ApplicationProps): ReactElement {
  const money = useMoney();
  const { creator, actions, status } = application;
  const name = creator.displayName;
  const params = { id: application.id };
  const accept = useConfirmedWrite('POST /applications/:id/accept');
  const approve = useWrite('POST /applications/:id/approve');
  const reject = useWrite('POST /applications/:id/reject');

  async function askToAccept(): Promise<void> {
    const message = `This reserves ${money.withWorth(collab.capCoins)} of the budget for them. What they do not earn is freed again.`;
    if (await confirm({ title: `Accept ${name}?`, message, confirmLabel: 'Accept and reserve' })) {
      await accept.run({ params });
    }
  }

  async function askToApprove(): Promise<void> {
    const isFixed = collab.model === 'fixed';
    const pay = isFixed
      ? `is paid ${money.withWorth(collab.rate)} now`
      : `can earn up to ${money.withWorth(collab.capCoins)}`;
    const question = { title: 'Approve this post?', message: `${name} ${pay}. This cannot be undone.` };
    if (await confirm({ ...question, confirmLabel: isFixed ? 'Approve and pay' : 'Approve post' })) {
      await approve.run({ params });
    }
  }

  async function askToReject(): Promise<void> {
    const reason = await askReason({
      title: `Reject ${name}?`,
      message: 'They see your reason, and cannot apply to this collaboration again.',
      suggestions: [status === 'submitted' ? 'The post does not follow the brief' : 'Not the right fit this time'],
      confirmLabel: 'Reject creator',
      isDestructive: true,
    });
    if (reason) await reject.run({ params, body: { reason } });
  }

  const buttons = [
    { action: 'accept', label: 'Accept', variant: 'black', isBusy: accept.isBusy, onPress: askToAccept },
    { action: 'approve', label: 'Approve', variant: 'black', isBusy: approve.isBusy, onPress: askToApprove },
    { action: 'reject', label: 'Reject', variant: 'grey', isBusy: reject.isBusy, onPress: askToReject },
  ] as const;

  return (
    <Card>
      <PersonRow
        person={creator}
        detail={describeScore(creator)}
        onPress={() => openScreen('UserProfile', { id: creator.id })}
        right={<Badge tone="mint" label={`Score ${creator.conversionScore}`} />}
      />
      {status !== 'applied' && <ApplicationState collab={collab} application={application} />}
      {actions.length > 0 && (
        <View className="flex-row gap-2">
          {buttons
            .filter(({ action }) => actions.includes(action))
            .map(({ action, ...button }) => (
              <MoneyButton key={action} capsule className="flex-1" aria-label={`${button.label} ${name}`} {...button} />
            ))}
        </View>
      )}
    </Card>
  );
}
