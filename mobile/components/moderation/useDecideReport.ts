import type { QueuedReport } from '@vouch/contract/api/moderation';
import { REPORT_NOUNS, type ReportOutcome } from '@vouch/contract/rules/moderation';
import { useWrite } from '@/hooks/useWrite';
import { askReason } from '@/stores/dialog';
import { toast } from '@/stores/toast';

const OFFENCES = ['Spam', 'Scam or fraud', 'Harassment', 'Offensive content'];
const REMOVAL = 'It goes for good, and any coins held for it are returned.';
const FREEZE = 'The owner can then only browse, and their cashouts wait.';

function questionFor({ targetType, owner }: QueuedReport, outcome: ReportOutcome): Parameters<typeof askReason>[0] {
  const noun = REPORT_NOUNS[targetType];
  if (outcome === 'dismiss') {
    return {
      title: 'Dismiss this report?',
      suggestions: ['Breaks no rule', 'Already dealt with'],
      confirmLabel: 'Dismiss report',
    };
  }
  const [title, effect, confirmLabel] = {
    remove: [`Remove this ${noun}?`, REMOVAL, `Remove ${noun}`] as const,
    freeze: [`Freeze ${owner.displayName}?`, FREEZE, 'Freeze account'] as const,
    removeAndFreeze: [`Remove this ${noun} and freeze?`, `${REMOVAL} ${FREEZE}`, 'Remove and freeze'] as const,
  }[outcome];
  return {
    title,
    message: `${effect} They see your reason.`,
    confirmLabel,
    suggestions: OFFENCES,
    isDestructive: true,
  };
}

/** Asks for the reason, then decides. */
export function useDecideReport(): (report: QueuedReport, outcome: ReportOutcome) => Promise<void> {
  const decide = useWrite('POST /admin/reports/:id/decide', { onSuccess: () => toast('Report decided.') });
  return async (report, outcome) => {
    const reason = await askReason(questionFor(report, outcome));
    if (reason) await decide.run({ params: { id: report.id }, body: { outcome, reason } });
  };
}
