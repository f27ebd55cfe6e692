import { done, type Routes } from '../platform/http/routes';
import { listOwnCoupons, readCoupon, requireCouponFor } from './coupons/find-coupons';
import { createCoupon, deleteCoupon } from './coupons/manage-coupons';
import { requireListing } from './listings/find-listings';
import { changeListing, createListing, deleteOwnListing } from './listings/manage-listings';
import { listOnSale, listOwnListings, viewListing } from './listings/view-listings';
import { matchListings } from './offers/match-listings';
import { attachListing, listOffers } from './offers/referral-offers';
import { listReviews, viewOwnReview } from './reviews/view-reviews';
import { deleteOwnReview, writeReview } from './reviews/write-review';

export function shopRoutes(routes: Routes): void {
  routes.read('GET /listings', (ctx, { query }) => listOnSale(ctx, query));
  routes.read('GET /me/listings', (ctx, { query }) => listOwnListings(ctx, query.cursor));
  routes.read('GET /listings/:id', (ctx, { params }) => viewListing(ctx, params.id));
  routes.write('POST /listings', {
    act: (ctx, { body }) => createListing(ctx, body),
    reply: (ctx, _input, id) => viewListing(ctx, id),
  });
  routes.write('PATCH /listings/:id', {
    act: (ctx, { params, body }) => changeListing(ctx, params.id, body),
    reply: (ctx, { params }) => viewListing(ctx, params.id),
  });
  routes.write('DELETE /listings/:id', { act: (ctx, { params }) => deleteOwnListing(ctx, params.id), reply: done });

  routes.read('GET /listings/:id/coupon', async (ctx, { params, query }) =>
    requireCouponFor(ctx, await requireListing(ctx, params.id), query.couponCode),
  );
  routes.read('GET /coupons', (ctx, { query }) => listOwnCoupons(ctx, query.cursor));
  routes.write('POST /coupons', {
    act: (ctx, { body }) => createCoupon(ctx, body),
    reply: (ctx, _input, id) => readCoupon(ctx, id),
  });
  routes.write('DELETE /coupons/:id', { act: (ctx, { params }) => deleteCoupon(ctx, params.id), reply: done });

  routes.read('GET /reviews', (ctx, { query }) => listReviews(ctx, query));
  routes.write('POST /reviews', {
    act: (ctx, { body }) => writeReview(ctx, body),
    reply: (ctx, _input, id) => viewOwnReview(ctx, id),
  });
  routes.write('DELETE /reviews/:id', { act: (ctx, { params }) => deleteOwnReview(ctx, params.id), reply: done });

  routes.read('GET /asks/:id/matches', (ctx, { params }) => matchListings(ctx, params.id));
  routes.read('GET /asks/:id/offers', (ctx, { params }) => listOffers(ctx, params.id));
  routes.write('PUT /referrals/:id/listing', {
    act: (ctx, { params, body }) => attachListing(ctx, params.id, body.listingId),
    reply: done,
  });
}
