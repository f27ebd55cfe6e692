import type { DeskUserDetail } from '@vouch/contract/api/desk';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Group, Row } from '@/components/Group';
import { SwitchRow } from '@/components/Toggles';
import { useWrite } from '@/hooks/useWrite';
import { askReason } from '@/stores/dialog';

export function AccountActions({ account }: { account: DeskUserDetail }): ReactElement {
  const { id, displayName, business, frozenReason } = account;
  const params = { id };
  const isFrozen = frozenReason !== null;
  const freeze = useWrite('POST /admin/users/:id/freeze');
  const unfreeze = useWrite('POST /admin/users/:id/unfreeze');
  const verify = useWrite('PUT /admin/users/:id/verified');

  async function setFrozen(wanted: boolean): Promise<void> {
    const reason = await askReason(
      wanted
        ? {
            title: `Freeze ${displayName}?`,
            message: 'They can then only browse, and their cashouts wait. They see your reason.',
            confirmLabel: 'Freeze account',
            isDestructive: true,
          }
        : {
            title: `Unfreeze ${displayName}?`,
            message: 'The reason goes in the audit log.',
            confirmLabel: 'Unfreeze account',
          },
    );
    if (reason) await (wanted ? freeze : unfreeze).run({ params, body: { reason } });
  }

  async function setVerified(verified: boolean): Promise<void> {
    const reason = await askReason({
      title: verified ? `Verify ${business?.name}?` : 'Take the verified mark away?',
      message: 'The reason goes in the audit log.',
      suggestions: verified ? ['Checked its registration'] : undefined,
      confirmLabel: verified ? 'Mark verified' : 'Take it away',
    });
    if (reason) await verify.run({ params, body: { verified, reason } });
  }

  return (
    <Group>
      <SwitchRow
        icon="snow-outline"
        label="Frozen"
        detail={frozenReason ?? undefined}
        value={isFrozen}
        disabled={freeze.isBusy || unfreeze.isBusy}
        onChange={setFrozen}
      />
      {business && (
        <SwitchRow
          icon="shield-checkmark-outline"
          label="Verified business"
          detail={business.name}
          value={business.verified}
          disabled={verify.isBusy}
          onChange={setVerified}
        />
      )}
      <Row icon="cash-outline" label="Cashouts" onPress={() => openScreen('AdminCashouts', { userId: id })} />
      <Row icon="card-outline" label="Payments" onPress={() => openScreen('AdminPayments', { userId: id })} />
      <Row icon="list-outline" label="Audit log" onPress={() => openScreen('AdminAudit', { userId: id })} />
    </Group>
  );
}
