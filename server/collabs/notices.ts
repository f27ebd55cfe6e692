import type { ApplicationStep } from '@vouch/contract/rules/application-steps';
import { REVIEW_DAYS } from '@vouch/contract/rules/collabs';
import { type Change, tell } from './budget';
import type { ApplicationRow } from './tables';

/** Pay has its own notice, which names the amount. */
export function announceStep(change: Change, application: ApplicationRow, { action, from }: ApplicationStep): void {
  const { businessId } = change.collab;
  const toCreator = (text: string, messageSubject?: string): void =>
    tell(change, { userId: application.creatorId, actorId: businessId, text, messageSubject });
  const toBusiness = (text: string, messageSubject?: string): void =>
    tell(change, { userId: businessId, actorId: application.creatorId, text, messageSubject });

  switch (action) {
    case 'accept':
      return toCreator('{actor} accepted you for their collaboration. Your pay is reserved in escrow.');
    case 'submit':
      return toBusiness(
        `{actor} submitted a post for your collaboration. Unless you answer, it is approved in ${REVIEW_DAYS} days.`,
        'A post waits for your approval',
      );
    case 'approve':
      return toCreator('Your post for {actor} is approved.');
    case 'reject':
      return toCreator(`{actor} rejected your ${from === 'submitted' ? 'post' : 'application'}.`);
    case 'withdraw':
      return toBusiness('{actor} withdrew from your collaboration.');
    case 'lapse':
      return toCreator('The collaboration with {actor} has ended, and your application with it.');
    case 'void':
      return toCreator('Your post for {actor} was deleted before approval, so your application has ended.');
    case 'pay':
      if (application.paidCoins === 0) toCreator('Your collaboration with {actor} is over. It earned no coins.');
  }
}
