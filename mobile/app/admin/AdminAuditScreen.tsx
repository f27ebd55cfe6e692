import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { AUDIT_COLUMNS, AuditCard } from '@/components/admin/AuditRows';
import { DeskList, useShowsTables } from '@/components/admin/DeskList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

export function AdminAuditScreen({ route }: ScreenProps<'AdminAudit'>): ReactElement {
  const userId = route.params?.userId;
  const entries = usePaged('GET /admin/audit', { query: { userId } });
  return (
    <Screen title={userId ? 'This user’s audit log' : 'Audit log'} scroll={false} wide={useShowsTables()}>
      <DeskList
        list={entries}
        columns={AUDIT_COLUMNS}
        renderItem={(entry) => <AuditCard entry={entry} />}
        empty={
          <EmptyState
            icon="list-outline"
            title="Nothing logged yet"
            text="Every admin action appears here, with who, when and why."
          />
        }
      />
    </Screen>
  );
}
