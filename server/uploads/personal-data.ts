import { countOf } from '@vouch/contract/rules/text';
import { and, eq } from 'drizzle-orm';
import { exportRows, type PersonalData } from '../platform/personal-data';
import { discardUploads } from './discard-uploads';
import { uploads } from './tables';

const exportUploads = exportRows(uploads.ownerId, uploads.id, {
  name: uploads.name,
  kind: uploads.kind,
  isServed: uploads.isServed,
  createdAt: uploads.createdAt,
});

export const uploadData: PersonalData = {
  erasedTables: [uploads],
  async preview(ctx, userId) {
    const count = await ctx.db.$count(uploads, and(eq(uploads.ownerId, userId), uploads.isServed));
    return [count > 0 && { fate: 'erased', title: countOf(count, 'uploaded file') }];
  },
  exports: { uploads: exportUploads },
  async *files(ctx, userId) {
    for await (const row of exportUploads(ctx, userId)) {
      const { name, isServed } = row as typeof uploads.$inferSelect;
      if (isServed) yield name;
    }
  },
  erase: (ctx, userId) => discardUploads(ctx, eq(uploads.ownerId, userId)),
};
