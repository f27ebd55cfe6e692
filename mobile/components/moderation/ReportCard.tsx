import type { QueuedReport } from '@vouch/contract/api/moderation';
import { REPORT_NOUNS, type ReportOutcome, type ReportTargetType } from '@vouch/contract/rules/moderation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, Strip } from '@/components/Card';
import { Chevron } from '@/components/Chevron';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { useMenu } from '@/hooks/useMenu';
import { formatAge } from '@/lib/dates';
import { ReportedMedia } from './ReportedMedia';

const OUTCOME_LABELS: Record<ReportOutcome, string> = {
  dismiss: 'Dismissed',
  remove: 'Removed',
  freeze: 'Owner frozen',
  removeAndFreeze: 'Removed, owner frozen',
};

const TARGET_SCREENS = {
  post: 'PostDetail',
  ask: 'AskDetail',
  user: 'UserProfile',
  group: 'Group',
  listing: 'Listing',
  comment: undefined,
  review: undefined,
} as const satisfies Record<ReportTargetType, string | undefined>;

interface ReportCardProps {
  report: QueuedReport;
  onDecide: (report: QueuedReport, outcome: ReportOutcome) => unknown;
}

function Decisions({ report, onDecide }: ReportCardProps): ReactElement {
  const openMenu = useMenu();
  const decide = (outcome: ReportOutcome) => (): unknown => onDecide(report, outcome);
  const chooseFreeze = (): void =>
    openMenu([
      { label: 'Freeze the owner', icon: 'snow-outline', onPress: decide('freeze') },
      { label: 'Remove it and freeze', icon: 'trash-outline', isDestructive: true, onPress: decide('removeAndFreeze') },
    ]);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button capsule variant="grey" label="Dismiss" className="grow" onPress={decide('dismiss')} />
      <Button
        capsule
        variant="outline"
        label="Freeze"
        className="grow"
        onPress={report.isRemovable ? chooseFreeze : decide('freeze')}
      />
      {report.isRemovable && <Button capsule label="Remove" className="grow" onPress={decide('remove')} />}
    </View>
  );
}

export function ReportCard({ report, onDecide }: ReportCardProps): ReactElement {
  const { owner, reporter, targetType, outcome } = report;
  const screen = TARGET_SCREENS[targetType];
  return (
    <Card testID="report">
      <PersonRow
        person={owner}
        onPress={() => openScreen('AdminUser', { id: owner.id })}
        right={owner.status === 'frozen' && <Badge tone="info" label="Frozen" />}
      />
      <Strip onPress={screen && (() => openScreen(screen, { id: report.targetId }))}>
        <View className="flex-1 gap-0.5">
          <Text variant="meta">Their {REPORT_NOUNS[targetType]}</Text>
          <Text numberOfLines={screen ? 6 : undefined}>{report.summary || 'No text'}</Text>
        </View>
        {screen && <Chevron />}
      </Strip>
      {!outcome && <ReportedMedia {...report} />}
      <View className="gap-1">
        <Text weight="semibold">“{report.reason}”</Text>
        <Text variant="meta">
          Reported by {reporter.displayName} · {formatAge(report.createdAt)}
        </Text>
        {report.isUnpaidContact && (
          <Badge tone="coin" icon="flag" label="Took this reporter’s contact and paid nobody" />
        )}
      </View>
      {outcome ? <Badge label={OUTCOME_LABELS[outcome]} /> : <Decisions report={report} onDecide={onDecide} />}
    </Card>
  );
}
