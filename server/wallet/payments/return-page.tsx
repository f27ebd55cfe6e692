import type { PaymentState } from '@vouch/contract/rules/wallet';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from '../../platform/http/routes';
import { addPage } from '../../platform/pages/add-page';
import { cardPage } from '../../platform/pages/page';
import { notFound } from '../../platform/refusal';
import { payments } from '../tables';
import { RETURN_PATH } from './gateway';

const HEADINGS: Record<PaymentState, string> = {
  pending: 'We are waiting to hear from your bank',
  mismatched: 'We are checking the amount that was charged',
  paid: 'Your payment arrived',
  declined: 'Your card was declined',
  cancelled: 'This payment was cancelled',
  reversed: 'This payment was reversed',
};

/** Where the gateway sends the browser afterwards. On a phone that browser is not signed in, so this leads back to the app. */
export function addReturnPage(routes: Routes): void {
  addPage(routes, `GET ${RETURN_PATH}/:id`, async (ctx, { params }) => {
    const { data: id } = z.guid().safeParse(params.id);
    const [payment] = id ? await ctx.db.select().from(payments).where(eq(payments.id, id)) : [];
    if (payment?.method !== 'card') throw notFound('payment');
    return cardPage(
      HEADINGS[payment.state],
      <>
        <p>You can close this page. The app shows the result by itself.</p>
        <a class="button" href={`vouch://payments/${id}`}>
          Open the app
        </a>
        <a class="button grey" href={`/app/payments/${id}`}>
          Continue in the browser
        </a>
      </>,
    );
  });
}
