import { REPORT_NOUNS, type ReportTargetType } from '@vouch/contract/rules/moderation';
import { askReason } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { useWrite } from './useWrite';

const COMMON_REASONS = ['Spam', 'Scam or fraud', 'Harassment', 'Offensive', 'Impersonation'];

/** Asks why, and sends the report. `reasons` takes the place of the common suggestions. */
export function useReport(): (targetType: ReportTargetType, targetId: string, reasons?: string[]) => Promise<void> {
  const send = useWrite('POST /reports', { refresh: false, onSuccess: () => toast('Report sent. Thank you.') });
  return async (targetType, targetId, reasons = COMMON_REASONS) => {
    const reason = await askReason({
      title: `Report this ${REPORT_NOUNS[targetType]}`,
      message: 'A moderator will look at it. Its owner is not told who reported it.',
      suggestions: reasons,
      confirmLabel: 'Send report',
    });
    if (reason) await send.run({ body: { targetType, targetId, reason } });
  };
}
