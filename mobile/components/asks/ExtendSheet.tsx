import type { Ask } from '@vouch/contract/api/asks';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { DAY_SECONDS, daysAfter, parseDays, secondsBetween } from '@vouch/contract/rules/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { DaysField } from '@/components/DaysField';
import { Notice, Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { serverNow } from '@/lib/clock';
import { formatDate } from '@/lib/dates';

export function ExtendSheet({ ask, onClose }: { ask: Ask; onClose: () => void }): ReactElement {
  const expiresAt = new Date(ask.expiresAt);
  const maxDays = ASK_LIMITS.maxOpenDays - Math.ceil(secondsBetween(serverNow(), expiresAt) / DAY_SECONDS);
  const extend = useWrite('PATCH /asks/:id', { inline: true, onSuccess: onClose });
  const initial = { days: String(Math.min(ASK_LIMITS.defaultOpenDays, maxDays)) };
  const form = useForm({ days: (typed) => parseDays(typed, maxDays) }, { initial, write: extend });
  const addedDays = parseDays(form.values.days, maxDays).value;
  const send = form.submit(({ days }) =>
    extend.run({ params: { id: ask.id }, body: { expiresAt: daysAfter(expiresAt, days).toISOString() } }),
  );
  return (
    <Sheet isOpen title="Extend this Ask" onClose={onClose}>
      {maxDays < 1 ? (
        <Notice
          text={`It already runs until ${formatDate(expiresAt)}. An Ask can end at most ${ASK_LIMITS.maxOpenDays} days ahead.`}
        />
      ) : (
        <>
          <DaysField label="Days to add" maxDays={maxDays} {...form.field('days')} />
          {addedDays !== undefined && (
            <Notice
              text={`It will end on ${formatDate(daysAfter(expiresAt, addedDays))} instead of ${formatDate(expiresAt)}. It cannot be shortened again, but you can close it at any time.`}
            />
          )}
          <Problem error={form.error} onRetry={extend.retry} />
          <Button label="Extend Ask" isBusy={extend.isBusy} onPress={send} />
        </>
      )}
    </Sheet>
  );
}
