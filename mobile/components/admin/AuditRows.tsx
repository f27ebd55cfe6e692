import type { AuditEntry } from '@vouch/contract/api/desk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import { AccountLink, TwoLines } from './Cells';
import type { Column } from './DeskList';

export function AuditCard({ entry: { action, reason, admin, user, createdAt } }: { entry: AuditEntry }): ReactElement {
  return (
    <Card>
      <View className="gap-0.5">
        <Text weight="bold">{action}</Text>
        {!!reason && (
          <Text variant="small" color="heading">
            {reason}
          </Text>
        )}
        <Text variant="meta">
          By {admin.displayName} · {formatDateTime(createdAt)}
        </Text>
      </View>
      {user && <AccountLink person={user} />}
    </Card>
  );
}

export const AUDIT_COLUMNS: Column<AuditEntry>[] = [
  {
    title: 'Who and when',
    layout: 'w-48',
    render: ({ admin, createdAt }) => <TwoLines first={admin.displayName} second={formatDateTime(createdAt)} />,
  },
  {
    title: 'What and why',
    layout: 'flex-1',
    render: ({ action, reason }) => <TwoLines first={action} second={reason} />,
  },
  { title: 'Account', layout: 'w-64', render: ({ user }) => user && <AccountLink person={user} /> },
];
