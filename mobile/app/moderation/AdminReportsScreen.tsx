import type { ReportState } from '@vouch/contract/rules/moderation';
import { type ReactElement, useState } from 'react';
import { type Choice, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ReportCard } from '@/components/moderation/ReportCard';
import { useDecideReport } from '@/components/moderation/useDecideReport';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

const STATES: Choice<ReportState>[] = [
  { value: 'open', label: 'Open' },
  { value: 'actioned', label: 'Actioned' },
  { value: 'dismissed', label: 'Dismissed' },
];

export function AdminReportsScreen(): ReactElement {
  const [state, setState] = useState<ReportState>('open');
  const reports = usePaged('GET /admin/reports', { query: { state } });
  const decide = useDecideReport();
  return (
    <Screen title="Reports" scroll={false}>
      <PagedList
        list={reports}
        header={<ChoiceChips scroll label="State" options={STATES} value={state} onChange={setState} />}
        renderItem={(report) => <ReportCard report={report} onDecide={decide} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title={`No ${state} reports`}
            text="What people report arrives under Open, oldest first."
          />
        }
      />
    </Screen>
  );
}
