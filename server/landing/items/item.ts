import type { ShareLink } from '@vouch/contract/api/links';
import type { Context } from '../../platform/context';

/** What a stranger may see of a shared item. */
export interface SharedItem {
  /** One line that stands alone, for the shared message and for a chat's preview of the link. */
  title: string;
  /** Over the text on the card: "Ana is asking for a referral". */
  heading: string;
  /** The preview's second line, where the offer and the text would only repeat its title. */
  summary?: string;
  text: string;
  /** The reward, price or discount. */
  offer?: string;
  facts: string[];
  imagePath?: string;
  opens: NonNullable<ShareLink['opens']>;
}

/** Undefined when the viewer may not see the item. A null viewer is a visitor who is not signed in. */
export type DescribeItem = (ctx: Context, id: string, viewerId: string | null) => Promise<SharedItem | undefined>;
