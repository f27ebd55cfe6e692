import { APPLICATION_PROGRESS, type ApplicationStatus } from '@vouch/contract/rules/application-steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';

const NAMES = { applied: 'Applied', accepted: 'Accepted', submitted: 'Submitted', approved: 'Approved', paid: 'Paid' };

/** The five steps as a line. Each is as wide as its name, so that all fit a narrow phone. */
export function Progress({ status }: { status: ApplicationStatus }): ReactElement {
  if (status === 'rejected') return <Badge label="Ended" />;
  const reached = APPLICATION_PROGRESS.indexOf(status);
  const fill = status === 'paid' ? 'bg-success' : 'bg-ink';
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${APPLICATION_PROGRESS.length}: ${NAMES[status]}`}
      className="flex-row flex-wrap gap-1"
    >
      {APPLICATION_PROGRESS.map((step, index) => (
        <View key={step} className="grow gap-1">
          <View className={`h-1.5 rounded-full ${index <= reached ? fill : 'bg-line'}`} />
          <Text
            variant="meta"
            weight={index === reached ? 'bold' : 'regular'}
            color={index === reached ? 'heading' : 'muted'}
            className="text-center"
          >
            {NAMES[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}
