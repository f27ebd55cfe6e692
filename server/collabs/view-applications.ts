import type { Served } from '@vouch/contract/api/call';
import type { CollabApplication } from '@vouch/contract/api/collabs';
import { applicationStepsOpenTo } from '@vouch/contract/rules/application-steps';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { newerThan, type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { posts } from '../posts/tables';
import { type ApplicationRow, applications, collabs } from './tables';

type ServedApplication = Served<typeof CollabApplication>;

interface Found {
  application: ApplicationRow;
  businessId: string;
  post: ServedApplication['post'];
}

/** Only those that the caller made or received. */
export function selectApplications(ctx: UserContext, condition: SQL | undefined): Promise<Found[]> {
  return ctx.db
    .select({
      application: applications,
      businessId: collabs.businessId,
      post: { text: posts.text, viewCount: posts.viewCount },
    })
    .from(applications)
    .innerJoin(collabs, eq(collabs.id, applications.collabId))
    .leftJoin(posts, and(eq(posts.id, applications.postId), eq(posts.status, 'published')))
    .where(and(condition, or(eq(applications.creatorId, ctx.user.id), eq(collabs.businessId, ctx.user.id))))
    .orderBy(applications.id)
    .limit(PAGE_FETCH);
}

export async function requireApplication(ctx: UserContext, id: string): Promise<Found> {
  const [found] = await selectApplications(ctx, eq(applications.id, id));
  if (!found) throw notFound('application');
  return found;
}

export async function viewApplications(ctx: UserContext, rows: Found[]): Promise<ServedApplication[]> {
  const person = await loadPeople(
    ctx,
    rows.flatMap(({ application, businessId }) => [application.creatorId, businessId]),
  );
  return rows.map(({ application, businessId, post }) => {
    const creator = person(application.creatorId);
    const steps = applicationStepsOpenTo(businessId === ctx.user.id ? 'business' : 'creator', application.status);
    return {
      ...application,
      creator,
      post: creator.status === 'deleted' ? null : post,
      reason: creator.status === 'deleted' || person(businessId).status === 'deleted' ? '' : application.reason,
      actions: ctx.user.status === 'active' ? steps.map(({ action }) => action) : [],
    };
  });
}

export async function viewApplication(ctx: UserContext, id: string): Promise<ServedApplication> {
  return onlyRow(await viewApplications(ctx, [await requireApplication(ctx, id)]));
}

export async function listApplicants(ctx: UserContext, id: string, cursor?: string): Promise<Page<ServedApplication>> {
  if ((await ctx.db.$count(collabs, and(eq(collabs.id, id), eq(collabs.businessId, ctx.user.id)))) === 0) {
    throw notFound('collaboration');
  }
  const rows = await selectApplications(ctx, and(eq(applications.collabId, id), newerThan(applications.id, cursor)));
  return toPage(await viewApplications(ctx, rows));
}
