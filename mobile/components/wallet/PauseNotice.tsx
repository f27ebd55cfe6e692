import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useRead } from '@/hooks/useRead';
import { formatDateTime } from '@/lib/dates';

export function PauseNotice(): ReactElement | null {
  const pausedUntil = useRead('GET /wallet/security').data?.pausedUntil;
  if (!pausedUntil) return null;
  const text = `Your PIN was reset, so no coins can leave your wallet until ${formatDateTime(pausedUntil)}.`;
  return <Notice tone="coin" icon="pause-circle-outline" text={text} />;
}
