import { and, eq, ne } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { removeListing } from './listings/manage-listings';
import { listings, reviews } from './tables';

export const reportable: Feature['reportable'] = {
  listing: {
    async describe(ctx, id) {
      const [listing] = await ctx.db
        .select({ ownerId: listings.sellerId, title: listings.title, description: listings.description })
        .from(listings)
        .where(and(eq(listings.id, id), ne(listings.status, 'deleted')));
      return listing && { ownerId: listing.ownerId, summary: `${listing.title}\n${listing.description}`.trim() };
    },
    remove: removeListing,
  },
  review: {
    async describe(ctx, id) {
      const [review] = await ctx.db.select().from(reviews).where(eq(reviews.id, id));
      return review && { ownerId: review.authorId, summary: `${review.rating} stars. ${review.text}`.trim() };
    },
    async remove(ctx, id) {
      await ctx.db.delete(reviews).where(eq(reviews.id, id));
    },
  },
};
