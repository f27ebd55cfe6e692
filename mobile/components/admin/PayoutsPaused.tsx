import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button, MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Checkbox } from '@/components/Toggles';
import { useWrite } from '@/hooks/useWrite';
import { formatDateTime } from '@/lib/dates';
import { toast } from '@/stores/toast';

export const PAUSE_LOOK = { tone: 'coin', icon: 'pause-circle-outline', title: 'Payouts are paused' } as const;

export function PausedNotice(): ReactElement {
  return (
    <Notice {...PAUSE_LOOK} text="A backup was restored. Mark what your bank has already paid, then resume payouts.">
      <Button capsule variant="outline" label="Go to the checklist" onPress={() => openScreen('Admin')} />
    </Notice>
  );
}

export function ResumePayouts({ pausedAt }: { pausedAt: string }): ReactElement {
  const [isBankChecked, setBankChecked] = useState(false);
  const [areDeletionsApplied, setDeletionsApplied] = useState(false);
  const resume = useWrite('POST /admin/payouts/resume', { onSuccess: () => toast('Payouts are running again.') });
  return (
    <Card>
      <Notice
        {...PAUSE_LOOK}
        text={`A backup was restored on ${formatDateTime(pausedAt)}. It can bring back cashouts that were paid, and accounts that were deleted, after it was made.`}
      />
      <Checkbox
        label="I checked the bank, and marked paid every cashout that it has paid"
        value={isBankChecked}
        onChange={setBankChecked}
      />
      <Checkbox label="I applied later deletions again" value={areDeletionsApplied} onChange={setDeletionsApplied} />
      <MoneyButton
        label="Resume payouts"
        disabled={!isBankChecked || !areDeletionsApplied}
        isBusy={resume.isBusy}
        onPress={() => resume.run({ body: { bankChecked: true, deletionsApplied: true } })}
      />
    </Card>
  );
}
