export const POST_KINDS = ['post', 'clip', 'ask', 'collab'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const MAX_POST_CHARACTERS = 2000;
export const MAX_COMMENT_CHARACTERS = 500;
export const MAX_POST_IMAGES = 6;
export const MAX_POST_TOPICS = 3;
export const MAX_VIEWS_PER_CALL = 50;

export const REACTIONS = ['celebrate', 'thanks', 'insightful', 'funny', 'wow'] as const;
export type Reaction = (typeof REACTIONS)[number];

/** Why a post or a clip cannot be published as it stands, if anything stops it. */
export function findContentProblem(
  kind: 'post' | 'clip',
  text: string,
  mediaCount: number,
): { field: 'text' | 'mediaUrls'; message: string } | undefined {
  if (kind === 'clip') return mediaCount === 1 ? undefined : { field: 'mediaUrls', message: 'A clip has one video.' };
  if (mediaCount > MAX_POST_IMAGES) {
    return { field: 'mediaUrls', message: `A post can have at most ${MAX_POST_IMAGES} photos.` };
  }
  const isBlank = mediaCount === 0 && !/[^\s\p{Cf}\p{Cc}]/u.test(text);
  return isBlank ? { field: 'text', message: 'Write something or add a photo.' } : undefined;
}
