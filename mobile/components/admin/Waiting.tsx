import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';

export function formatWaiting(count: number): string {
  return `${formatCount(count)}${count >= DESK_LIMITS.counted ? '+' : ''}`;
}

/** How many wait in a queue. An empty queue shows nothing. */
export function Waiting({ count }: { count: number }): ReactElement | null {
  return count > 0 ? <Badge tone="black" label={formatWaiting(count)} /> : null;
}
