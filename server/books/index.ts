import type { SQL } from 'drizzle-orm';
import { checkBooks } from '../ledger/check-books';
import type { Feature } from '../platform/feature';

export function backingsOf(features: Feature[]): SQL[] {
  return features.flatMap((feature) => feature.backings ?? []);
}

export function books(features: Feature[]): Feature {
  return {
    name: 'books',
    routes: (routes) => routes.read('GET /admin/books', (ctx) => checkBooks(ctx, backingsOf(features))),
  };
}
