import { TOKEN_IDLE_SECONDS } from '@vouch/contract/rules/accounts';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { CASHOUT_LIMITS } from '@vouch/contract/rules/cashouts';
import { formatMoney } from '@vouch/contract/rules/coins';
import { BACKUP_KEEP_DAYS, ERASURE_WAIT_DAYS } from '@vouch/contract/rules/privacy';
import { countOf } from '@vouch/contract/rules/text';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import type { ComponentChildren, VNode } from 'preact';
import type { Context } from '../../platform/context';
import type { Routes } from '../../platform/http/routes';
import { addPage } from '../../platform/pages/add-page';
import { cardPage, type PageContent } from '../../platform/pages/page';
import { worthOf } from '../../wallet/worth';

function Operator({ ctx: { settings } }: { ctx: Context }): VNode {
  const { OPERATOR_NAME: name, OPERATOR_ADDRESS: address, SUPPORT_CONTACT: contact } = settings;
  const link =
    contact && (/^https?:/.test(contact) ? contact : `${contact.includes('@') ? 'mailto' : 'tel'}:${contact}`);
  return (
    <p>
      This service is run by {[name, address].filter(Boolean).join(', ')}.{' '}
      {link ? (
        <>
          Reach us at <a href={link}>{contact}</a>.
        </>
      ) : (
        'No support contact is published.'
      )}
    </p>
  );
}

function legalPage(ctx: Context, title: string, sections: Record<string, ComponentChildren>): PageContent {
  const cards = Object.entries(sections).map(([heading, text]) => (
    <section class="card">
      <h2>{heading}</h2>
      <p>{text}</p>
    </section>
  ));
  return cardPage(title, <Operator ctx={ctx} />, cards);
}

const LEAVING = (
  <>
    Download your data, or delete your account, from your profile or <a href="/delete-account">on the web</a>. The
    account is hidden at once and erased after {ERASURE_WAIT_DAYS} days. It leaves our backups within {BACKUP_KEEP_DAYS}{' '}
    days more. Coins that are left are paid to your bank account, or stay yours to <a href="/claim">claim</a>.
  </>
);

async function terms(ctx: Context): Promise<PageContent> {
  const { CURRENCY, PAYOUT_WAIT_DAYS } = ctx.settings;
  return legalPage(ctx, 'Terms', {
    'Your account':
      'Keep your codes and your PIN to yourself. What you post stays yours, and you let us show it to others and on the pages of shared links. Post nothing unlawful, abusive or misleading.',
    Coins: `One coin is worth ${formatMoney(1, CURRENCY)}. We charge no fees and pay no interest. If a payment for coins is taken back, we take those coins back and freeze the account.`,
    'Asks and referrals':
      'A reward is held in escrow. It goes to the referral that the asker chooses, or back to the asker if they choose none or the Ask expires, so a referral may earn nothing. Give someone’s contact only if they agree.',
    'Cashing out': `You can cash out from ${worthOf(ctx, CASHOUT_LIMITS.minimumCoins)}, up to ${worthOf(ctx, CASHOUT_LIMITS.dailyCoins)} in 24 hours. We check each request, and usually pay within ${countOf(PAYOUT_WAIT_DAYS, 'day')}. A rejected request returns its coins.`,
    'Buying, selling and collaborations':
      'A deal is between its two sides. We hold the payment in escrow until the order is received or the work is approved, and can refund an order that has a problem.',
    Moderation:
      'We may remove content and freeze accounts that break these terms. A frozen account keeps its coins and can browse, download its data and be deleted. Its cashouts wait.',
    Leaving: LEAVING,
  });
}

async function privacyNotice(ctx: Context): Promise<PageContent> {
  return legalPage(ctx, 'Privacy', {
    'What we store, and why': `Your phone number or email address, to sign you in and send notices. Your profile, and what you post, like, view, follow, review, buy and sell, to run the service. Your bank account, encrypted, to pay you. Card numbers never reach us, and we remove the location from photos and clips. A sign-in lapses after ${TOKEN_IDLE_SECONDS / DAY_SECONDS} days without use.`,
    'Who sees it':
      'Members see your profile and what you publish, and anyone with a shared link sees that item. No member sees your sign-in contact. A seller sees the delivery details that you give. Our mail, text, card and bank providers get what they need to deliver or pay. The service has no advertising and no trackers.',
    'If someone referred you': (
      <>
        We hold the name, contact and note that they typed, and send you nothing. The asker sees your contact only on
        accepting the referral. All of it is erased {ASK_LIMITS.keepDetailsDays} days after the Ask ends, or{' '}
        <a href="/delete-account">when you say so</a>.
      </>
    ),
    'Your data is yours': LEAVING,
    'What stays after erasure':
      'Financial records, as the law requires: ledger entries, the amounts of orders, and the bank account that each cashout went to. They are under an id with no profile. We keep a keyed hash of your contact while we may owe you money, and if the account was frozen.',
  });
}

async function support(ctx: Context): Promise<PageContent> {
  return legalPage(ctx, 'Support', {
    'A cashout is late': `We usually pay within ${countOf(ctx.settings.PAYOUT_WAIT_DAYS, 'day')}. Open the cashout in your wallet to see how far it is, and the bank’s reference.`,
    'Something is wrong with a post, a person or an order':
      'Choose Report in its menu, or Report a problem on the order. A person reads every report.',
    'You want to leave': LEAVING,
    'You have left already':
      'Quote the receipt that we sent you. It starts with DEL. We never ask for a code or a PIN.',
  });
}

export function addLegalPages(routes: Routes): void {
  addPage(routes, 'GET /terms', terms);
  addPage(routes, 'GET /privacy', privacyNotice);
  addPage(routes, 'GET /support', support);
}
