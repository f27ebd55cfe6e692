import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Group';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';

export function WeekRow({ endsAt, coins, facts }: { endsAt: string; coins: number; facts: string[] }): ReactElement {
  return (
    <Card flush>
      <Row label={`Week to ${formatDate(endsAt)}`} detail={facts.join(' · ')} value={useMoney().coins(coins)} />
    </Card>
  );
}
