import { accept, closeAsk, postAsk, refer } from '../../asks/testing';
import { buy, list, step } from '../../market/testing';
import { about } from '../../testing/client';
import { cashOut, finishCheckout, linkBank, setPin, TEST_IBAN } from '../../wallet/testing';
import { type Cast, LEAVER_PHONE, mark, pin, secret, stays } from './cast';

export async function useWallet({ leaver, admin, ben }: Cast) {
  await setPin(leaver);
  await linkBank(leaver, { holderName: mark('holder'), iban: TEST_IBAN });
  const enrol = () =>
    leaver.call('POST /wallet/devices', {
      body: { name: mark('device'), deviceSecret: mark('secret').repeat(3), pin },
    });
  await leaver.call('DELETE /wallet/devices/:id', about(await enrol()));
  await enrol();
  await leaver.call('POST /wallet/send', { body: { toUserId: ben.id, coins: 10, pin } });
  await ben.call('POST /wallet/send', { body: { toUserId: leaver.id, coins: 20 } });

  const topUp = (method: string) => leaver.call('POST /payments', { body: { method, coins: 700 } });
  await finishCheckout((await topUp('card')).checkoutUrl, 'approve');
  await leaver.call('POST /payments/:id/cancel', about(await topUp('bank')));
  const reversed = await topUp('bank');
  await admin.call('POST /admin/payments/:id/confirm', about(reversed, { receivedCoins: 700 }));
  await admin.call('POST /admin/payments/:id/reverse', about(reversed, { reason: mark('reversal') }));
  await admin.call('POST /admin/users/:id/unfreeze', about(leaver, { reason: mark('unfreeze') }));
  await topUp('bank');

  const request = async () => [(await cashOut(leaver, 500)).id];
  await leaver.call('POST /cashouts/:id/cancel', about(await cashOut(leaver, 500)));
  await admin.call('POST /admin/cashouts/reject', { body: { ids: await request(), reason: mark('rejection') } });
  const ids = await request();
  await admin.call('POST /admin/cashouts/approve', { body: { ids } });
  await admin.call('POST /admin/cashouts/paid', { body: { ids, reference: 'BANK-1' } });
  await admin.call('POST /admin/cashouts/bounced', { body: { ids, reason: mark('bounce') } });
  await admin.call('POST /admin/cashouts/approve', { body: { ids: await request() } });
  const batch = await admin.call('POST /admin/payout-batches');
  await admin.call('GET /admin/payout-batches/:id/file', about(batch));
  await admin.call('POST /admin/payout-batches/:id/paid', about(batch, { reference: 'BANK-2' }));
  await request();
}

export async function ask({ leaver, ben, cat, uploadImage }: Cast) {
  const own = async () => postAsk(leaver, { text: mark('ask'), area: mark('area'), mediaUrls: [await uploadImage()] });
  const outsider = () => ({
    refereeName: secret('referee'),
    refereeContact: `${secret('referee')}@example.com`,
    note: secret('note'),
  });
  const [paid, open, removed] = [await own(), await own(), await own()];
  await leaver.call('PATCH /asks/:id', about(open, { text: mark('ask'), rewardCoins: 250 }));
  await leaver.call('DELETE /asks/:id', about(removed));
  await leaver.call(
    'POST /referrals/:id/reject',
    about(await refer(cat, paid, outsider()), { reason: mark('rejection') }),
  );
  const chosen = await refer(ben, paid, outsider());
  await accept(leaver, chosen);
  await closeAsk(leaver, paid, { referralId: chosen.id, pin });
  await refer(cat, open, outsider());

  // They stay open long after the erasure, so that their own expiry neither moves coins nor erases anything.
  const others = () => postAsk(ben, { text: stays('ask'), openDays: 100 });
  const typed = () => ({
    refereeName: mark('referee'),
    refereeContact: `${mark('referee')}@example.com`,
    note: mark('note'),
  });
  const [won, live] = [await others(), await others()];
  await closeAsk(ben, won, { referralId: (await refer(leaver, won, typed())).id });
  await leaver.call('POST /referrals/:id/withdraw', about(await refer(leaver, live, typed())));
  await ben.call('POST /referrals/:id/reject', about(await refer(leaver, live, typed()), { reason: mark('rejected') }));
  const carrying = await refer(leaver, live, typed());
  await leaver.call(
    'PUT /referrals/:id/listing',
    about(carrying, { listingId: (await list(cat, { title: stays('listing') })).id }),
  );

  const naming = (target: { id: string }) =>
    cat.call('POST /asks/:id/referrals', about(target, { refereeUserId: leaver.id, note: mark('about') }));
  await leaver.call('POST /referrals/:id/interested', about(await naming(live), { contact: LEAVER_PHONE }));
  await leaver.call('POST /referrals/:id/decline', about(await naming(await others())));
  await refer(cat, await others(), { refereeName: mark('about'), refereeContact: leaver.contact, note: mark('about') });
}

export async function trade({ leaver, admin, ben, cat, uploadImage }: Cast) {
  const offer = async () =>
    list(leaver, { title: mark('listing'), description: mark('listing'), imageUrls: [await uploadImage()] });
  const coupon = () => leaver.call('POST /coupons', { body: { code: mark('c'), percentOff: 10 } });
  const own = await offer();
  await leaver.call('PATCH /listings/:id', about(own, { title: mark('listing') }));
  await leaver.call('DELETE /listings/:id', about(await offer()));
  await leaver.call('DELETE /coupons/:id', about(await coupon()));
  await cat.call('POST /share-links', { body: { itemType: 'coupon', itemId: (await coupon()).id } });

  const sell = () => buy(cat, own, { deliveryDetails: secret('address') });
  await sell();
  await step(leaver, await sell(), 'refund');
  await step(leaver, await sell(), 'send');

  const bens = await list(ben, { title: stays('listing') });
  const link = await leaver.call('POST /share-links', { body: { itemType: 'listing', itemId: bens.id } });
  await step(ben, await buy(cat, bens, { shareLinkId: link.id }), 'send');
  const purchase = () => buy(leaver, bens, { deliveryDetails: mark('address'), pin });
  const sent = async () => step(ben, await purchase(), 'send');
  await purchase();
  await step(leaver, await purchase(), 'cancel');
  await step(leaver, await sent(), 'confirm');
  for (const decision of ['refund', 'release'] as const) {
    const order = await leaver.call('POST /orders/:id/report', about(await sent(), { reason: mark('problem') }));
    await admin.call(`POST /admin/orders/:id/${decision}`, about(order, { reason: mark('decision') }));
  }

  const review = (author: Cast['ben'], targetType: string, { id }: { id: string }, text: string) =>
    author.call('POST /reviews', { body: { targetType, targetId: id, rating: 4, text } });
  await review(leaver, 'listing', bens, mark('review'));
  await leaver.call('DELETE /reviews/:id', about(await review(leaver, 'business', ben, mark('review'))));
  await review(cat, 'listing', bens, stays('review'));
  await review(cat, 'listing', own, stays('review'));
  await review(cat, 'user', leaver, stays('review'));
  return bens;
}
